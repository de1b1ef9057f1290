import { dayOf, daysBetween } from '@cengia/core/days';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/src/hooks/ui/useFormat';

import { useToday } from './useToday';

const COUNTED_DAYS = 30;

/** Puts a day or an instant into words: "Today", "3 days ago", and the date after a month. */
export function useAge(): (dayOrInstant: string) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return (dayOrInstant) => {
    const day = dayOrInstant.includes('T') ? dayOf(dayOrInstant) : dayOrInstant;
    const count = daysBetween(day, today);

    if (count <= 0) return t('common.today');
    if (count === 1) return t('common.yesterday');

    return count <= COUNTED_DAYS ? t('common.daysAgo', { count }) : format.day(day);
  };
}
