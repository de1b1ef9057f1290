import { type KnownDate, type Source, storedDate } from '@cengia/core/importing';
import type { Format } from '@cengia/core/wording';
import type { TFunction } from 'i18next';

/** Where a climb was found, and what it says there. */
export function sourceText(
  t: TFunction,
  format: Format,
  { file, sheet, row, day, text }: Source,
): string {
  const place = row ? t('importReview.row', { row }) : file.replace(/^.*\//, '');

  return [
    day && knownDateText(format, day),
    sheet,
    place,
    text && t('importReview.quoted', { text }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function knownDateText(format: Format, date: KnownDate): string | null {
  return format.climbDate(storedDate(date, ''));
}

export function filesText(t: TFunction, [name = '', ...others]: string[]): string {
  return others.length > 0 ? t('importing.andMore', { name, count: others.length }) : name;
}
