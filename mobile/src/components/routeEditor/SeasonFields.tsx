import { ASPECTS, CAUTIONS, type Route } from '@cengia/core/routes';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { FieldError } from '@/src/components/ui/FieldError';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { Section } from '@/src/components/ui/Section';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { RouteFormValues } from '@/src/lib/routeForm/values';

import { AnyOfField, OneOfField } from './ChoiceFields';

const NO_MONTH = 0;
const MONTHS = [...Array.from({ length: 12 }, (_, index) => index + 1), NO_MONTH];

interface MonthProps {
  label: string;
  value: number | null;
  onChange: (month: number | null) => void;
}

function MonthChip({ label, value, onChange }: MonthProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);

  function choose(month: number): void {
    setOpen(false);
    onChange(month === NO_MONTH ? null : month);
  }

  return (
    <>
      <Chip
        role="button"
        label={value ? `${label}: ${format.month(value)}` : label}
        endIcon={ChevronDown}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <RadioChips
          label={label}
          options={MONTHS}
          labelOf={(month) => (month === NO_MONTH ? t('routeForm.unknown') : format.month(month))}
          value={value ?? NO_MONTH}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}

function MonthsField(): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<RouteFormValues, 'season'>({ name: 'season' });
  const { value: season, onChange } = field;

  return (
    <Section title={t('facts.season')}>
      <View className="flex-row flex-wrap gap-1.5">
        <MonthChip
          label={t('routeForm.firstMonth')}
          value={season.from}
          onChange={(from) => onChange({ ...season, from })}
        />
        <MonthChip
          label={t('routeForm.lastMonth')}
          value={season.until}
          onChange={(until) => onChange({ ...season, until })}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}

export function SeasonFields({ route }: { route?: Route }): ReactNode {
  const { t } = useTranslation();
  const estimate = route?.estimated.includes('aspect') && route.aspect;

  return (
    <>
      <MonthsField />
      <AnyOfField
        name="cautions"
        title={t('facts.cautions')}
        options={CAUTIONS}
        labelOf={(caution) => t(`guide.caution.${caution}`)}
      />
      <OneOfField
        name="aspect"
        title={t('facts.aspect')}
        options={ASPECTS}
        labelOf={(aspect) => t(`guide.aspect.${aspect}`)}
      />
      {estimate && (
        <Text variant="caption" tone="faint">
          {t('routeForm.hint.estimate', { value: t(`guide.aspect.${estimate}`) })}
        </Text>
      )}
    </>
  );
}
