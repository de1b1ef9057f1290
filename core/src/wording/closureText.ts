import type { TFunction } from 'i18next';

import { type Closure, inLeapYear } from '../routes';
import { closureReason } from './closureReasons';
import type { Format } from './format';

/** When a route is closed, and why. */
export function closureText(
  t: TFunction,
  format: Format,
  closure: Closure,
): { title: string; message: string } {
  const [language] = format.locale.split('-');
  const [from, until] = [closure.from, closure.until].map(
    (dayOfYear) => dayOfYear && format.day(inLeapYear(dayOfYear), 'dayAndMonth'),
  );

  return {
    title: from && until ? t('route.closure.yearly', { from, until }) : t('route.closure.closed'),
    message: t('route.closure.reason', {
      reason: closureReason(closure.reason, language),
      day: format.day(closure.checkedOn),
    }),
  };
}
