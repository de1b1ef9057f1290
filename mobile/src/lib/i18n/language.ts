import { type Language, LANGUAGES, USUAL_LOCALES } from '@cengia/core/languages';
import { getLocales } from 'expo-localization';
import { z } from 'zod';

import type { Preference } from '@/src/lib/db/preferences';

/** Null follows the phone. */
export const chosenLanguage: Preference<Language | null> = {
  key: 'language',
  scope: 'device',
  schema: z.enum(LANGUAGES),
  initial: null,
};

/** The locale for words, numbers and dates: the phone's own wherever it is in that language. */
export function localeFor(chosen: Language | null): string {
  const wanted: readonly (string | null)[] = chosen ? [chosen] : LANGUAGES;
  const own = getLocales().find(({ languageCode }) => wanted.includes(languageCode));

  return own?.languageTag ?? USUAL_LOCALES[chosen ?? 'en'];
}
