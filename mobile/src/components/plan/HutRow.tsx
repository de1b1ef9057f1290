import { planSchema, withHut } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import BedDouble from 'lucide-react-native/icons/bed-double';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Planning } from './StageRow';
import { ValueRow } from './ValueRow';

const ICONS = { fromHut: House, toHut: BedDouble };

const typedHut = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(planSchema.shape.fromHut.unwrap());

function hutsOf({ dayFrom, hut, landmarks }: Route): (string | null)[] {
  const mapped = [dayFrom, ...landmarks].filter((place) => place?.kind === 'hut');

  return [...mapped.map((place) => place?.name ?? null), hut];
}

interface Props extends Planning {
  end: keyof typeof ICONS;
}

export function HutRow({ timetable: { plan, routes }, end, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  const huts = [...new Set(routes.flatMap(hutsOf))].filter((name) => name !== null);
  const none = plan[end] === null ? [] : [{ label: t('plan.noHut'), value: null }];

  return (
    <ValueRow
      icon={ICONS[end]}
      title={t(`plan.${end}`)}
      detail={plan[end] ?? undefined}
      fieldLabel={t('plan.hut')}
      hint={t('plan.hutHint')}
      text={plan[end] ?? ''}
      schema={typedHut}
      wantsWords
      choices={[...huts.map((value) => ({ value, label: value })), ...none]}
      onAnswer={(hut) => onChange(withHut(plan, end, hut))}
    />
  );
}
