import { type ClimbDate, climbDate, EARLIEST_CLIMB, knownDate } from '@cengia/core/checkins';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Chip } from '@/src/components/ui/Chip';
import { RadioSheet } from '@/src/components/ui/RadioSheet';
import { Text } from '@/src/components/ui/Text';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';

const MONTHS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

function yearsBackFrom(today: string): string[] {
  const [latest, earliest] = [parseInt(today, 10), parseInt(EARLIEST_CLIMB, 10)];

  return Array.from({ length: latest - earliest + 1 }, (_, back) => String(latest - back));
}

interface Props {
  value: ClimbDate;
  onChange: (value: ClimbDate) => void;
}

/** A year if it is known, and then a month if that is. */
export function RoughDate({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [choosing, setChoosing] = useState<'year' | 'month'>();

  const year = knownDate(value).slice(0, 4) || null;
  const month = value.datePrecision === 'month' ? value.date : null;
  const months = year ? MONTHS.map((each) => `${year}-${each}-01`) : [];
  const monthName = (first: string): string => format.day(first, 'monthLong');

  function chooseYear(chosen: string | null): void {
    if (chosen) onChange(climbDate(chosen + value.date.slice(4), month ? 'month' : 'year'));
    else onChange(climbDate(today, 'unknown'));
  }

  return (
    <Card className="gap-2">
      <Text variant="small" tone="faint">
        {t(year ? 'checkInForm.roughDate' : 'checkInForm.noDate')}
      </Text>

      <View className="flex-row flex-wrap gap-1.5">
        <Chip
          role="button"
          label={year ?? t('checkInForm.year')}
          selected={year !== null}
          endIcon={ChevronDown}
          onPress={() => setChoosing('year')}
        />
        {year && (
          <Chip
            role="button"
            label={month ? monthName(month) : t('checkInForm.month')}
            selected={month !== null}
            endIcon={ChevronDown}
            onPress={() => setChoosing('month')}
          />
        )}
      </View>

      <RadioSheet
        open={choosing === 'year'}
        title={t('checkInForm.year')}
        options={[null, ...yearsBackFrom(today)]}
        labelOf={(option) => option ?? t('common.notRecorded')}
        value={year}
        onChange={chooseYear}
        onClose={() => setChoosing(undefined)}
      />
      <RadioSheet
        open={choosing === 'month'}
        title={t('checkInForm.month')}
        options={[null, ...months.filter((first) => first <= today)]}
        labelOf={(option) => (option ? monthName(option) : t('common.notRecorded'))}
        value={month}
        onChange={(first) => onChange(climbDate(first ?? value.date, first ? 'month' : 'year'))}
        onClose={() => setChoosing(undefined)}
      />
    </Card>
  );
}
