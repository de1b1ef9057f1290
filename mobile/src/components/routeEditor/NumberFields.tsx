import { type Route, timeOnRoute } from '@cengia/core/routes';
import { readMetres, readMinutes } from '@cengia/core/typed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/hooks/ui/useFormat';
import { readAs } from '@/src/lib/routeForm/readAs';
import type { FactInMetres, FactInMinutes } from '@/src/lib/routeForm/values';

import { FieldPairs, TypedField } from './FactField';

interface Props<Name> {
  name: Name;
  /** Its estimate, if it has one, shows in the empty field. */
  route?: Route;
}

function estimateOf(name: FactInMetres | FactInMinutes, route?: Route): number | null {
  if (!route) return null;
  if (name !== 'durationMin') return route.estimated.includes(name) ? route[name] : null;

  const time = timeOnRoute(route);

  return time?.estimated ? time.minutes : null;
}

export function MinutesField({ name, route }: Props<FactInMinutes>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const estimate = estimateOf(name, route);

  return (
    <TypedField
      name={name}
      label={t(`facts.${name}`)}
      autoCapitalize="none"
      placeholder={
        estimate ? format.marked(format.minutes(estimate), true) : t('routeForm.hint.minutes')
      }
      remark={readAs(t, readMinutes, (minutes) => format.minutes(minutes))}
    />
  );
}

function InMetres(props: {
  name: FactInMetres | `${'dayFrom' | 'dayTop'}.altM`;
  label: string;
  placeholder?: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <TypedField
      {...props}
      inputMode="decimal"
      remark={readAs(t, readMetres, (metres) => format.metres(metres))}
    />
  );
}

export function MetresField({
  name,
  route,
  label,
}: Props<FactInMetres> & { label?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const estimate = estimateOf(name, route);

  return (
    <InMetres
      name={name}
      label={`${label ?? t(`facts.${name}`)} (m)`}
      placeholder={estimate ? format.marked(String(estimate), true) : undefined}
    />
  );
}

/** A place of the day, by its name and height. */
export function NamedHeightFields({ name }: { name: 'dayFrom' | 'dayTop' }): ReactNode {
  const { t } = useTranslation();

  return (
    <FieldPairs>
      <TypedField name={`${name}.name`} label={t('facts.name')} />
      <InMetres name={`${name}.altM`} label={`${t('routeForm.height')} (m)`} />
    </FieldPairs>
  );
}
