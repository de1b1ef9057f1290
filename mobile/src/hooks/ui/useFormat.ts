import { Format } from '@cengia/core/wording';
import { useTranslation } from 'react-i18next';

const formats = new Map<string, Format>();

function formatFor(locale: string): Format {
  const format = formats.get(locale) ?? new Format(locale);
  formats.set(locale, format);

  return format;
}

export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language);
}
