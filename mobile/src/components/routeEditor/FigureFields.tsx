import { GRADES, readMetres, readMinutes, ROUTE_FEATURES } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { readAs } from '../../lib/routeForm/readAs';
import type { RouteFormValues } from '../../lib/routeForm/values';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/FieldError';
import { RadioChips } from '../ui/RadioChips';
import { Section } from '../ui/Section';
import { FactField, FieldPairs, TypedField } from './FactField';

const IN_METRES = ['gainM', 'altMinM', 'altMaxM', 'lengthM'] as const;

function GradeField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<RouteFormValues, 'difficulty'>({
    name: 'difficulty',
  });

  return (
    <Section title={t('facts.difficulty')}>
      <RadioChips
        label={t('facts.difficulty')}
        options={GRADES}
        labelOf={(grade) => `K${grade}`}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}

function FeaturesField(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController<RouteFormValues, 'features'>({
    name: 'features',
  }).field;

  function toggle(tapped: string): void {
    onChange(ROUTE_FEATURES.filter((feature) => value.includes(feature) !== (feature === tapped)));
  }

  return (
    <Section title={t('facts.features')}>
      <View className="flex-row flex-wrap gap-1.5">
        {ROUTE_FEATURES.map((feature) => (
          <Chip
            key={feature}
            label={t(`route.feature.${feature}`)}
            selected={value.includes(feature)}
            onPress={() => toggle(feature)}
          />
        ))}
      </View>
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
