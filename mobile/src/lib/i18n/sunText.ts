import { PARTS_OF_DAY, type WallSun, writeClockTime } from '@cengia/core/daylight';
import type { TFunction } from 'i18next';

export function sunText(t: TFunction, sun: WallSun): string {
  const when = sun.fine
    ? sun.spells.map(({ from, until }) => `${writeClockTime(from)}–${writeClockTime(until)}`)
    : sun.parts.map((part) => t(`guide.sun.when.${part}`));
  const joined = when.join(t('guide.sun.and'));

  if (when.length === 0) return t('guide.sun.none');
  if (sun.fine) return t('guide.sun.about', { times: joined });

  return when.length === PARTS_OF_DAY.length
    ? t('guide.sun.allDay')
    : t('guide.sun.during', { parts: joined });
}
