import { type Closure, isClosedOn } from '@cengia/core/routes';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { closureReason } from '../../lib/i18n/closureReasons';
import { Banner } from '../ui/Banner';
import { Note } from '../ui/Note';

/** Any year with a 29 February will do for naming a day of the year. */
const LEAP_YEAR = 2024;

/** One line for a row or a card, while the closure is in force. */
export function ClosureNote({ closure }: { closure: Closure }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!isClosedOn(closure, useToday())) return null;

  const text = t('route.closure.short', { day: format.day(closure.checkedOn) });

  return <Note icon={TriangleAlert} tone="alarm" text={text} />;
}

/** The whole closure. A yearly one shows out of season too, for those who plan ahead. */
export function ClosureBanner({ closure }: { closure: Closure }): ReactNode {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const closed = isClosedOn(closure, useToday());

  const [from, until] = [closure.from, closure.until].map(
    (dayOfYear) => dayOfYear && format.day(`${LEAP_YEAR}-${dayOfYear}`, 'dayAndMonth'),
  );

  return (
    <Banner
      icon={closed ? TriangleAlert : CalendarX}
      tone={closed ? 'alarm' : 'ink'}
      title={from && until ? t('route.closure.yearly', { from, until }) : t('route.closure.closed')}
      message={t('route.closure.reason', {
        reason: closureReason(closure.reason, i18n.resolvedLanguage),
        day: format.day(closure.checkedOn),
      })}
    />
  );
}
