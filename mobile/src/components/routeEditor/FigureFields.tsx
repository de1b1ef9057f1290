import { readMetres, readMinutes, ROUTE_FEATURES } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxChips } from '@/src/components/ui/CheckboxChips';
import { Section } from '@/src/components/ui/Section';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { readAs } from '@/src/lib/routeForm/readAs';
import type { RouteFormValues } from '@/src/lib/routeForm/values';

import { FactField, FieldPairs, TypedField } from './FactField';
import { GradeField } from './GradeField';

const IN_METRES = ['gainM', 'altMinM', 'altMaxM', 'lengthM'] as const;

function FeaturesField(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<RouteFormValues, 'features'>({
    name: 'features',
  }).field;

  return (
    <Section title={t('facts.features')}>
      <CheckboxChips
        options={ROUTE_FEATURES}
        labelOf={(feature) => t(`route.feature.${feature}`)}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}

export function FigureFields(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <FieldPairs>
        <FactField
          name="durationMin"
          autoCapitalize="none"
          placeholder={t('routeForm.hint.minutes')}
          remark={readAs(t, readMinutes, (minutes) => format.minutes(minutes))}
        />
        {IN_METRES.map((name) => (
          <TypedField
            key={name}
            name={name}
            inputMode="decimal"
            label={`${t(`facts.${name}`)} (m)`}
            remark={readAs(t, readMetres, (metres) => format.metres(metres))}
          />
        ))}
      </FieldPairs>
      <GradeField />
      <FeaturesField />
    </>
  );
}
