import { type Language, USUAL_LOCALES } from '@cengia/core/languages';
import { Format, loadWords, routeAreas } from '@cengia/core/wording';
import { createInstance, type TFunction } from 'i18next';

import { WORDS, type Words } from './words';

/** How to write for someone who reads one language. */
export interface Reader {
  language: Language;
  /** What only web pages say. */
  words: Words;
  /** What the app says of routes. */
  t: TFunction;
  format: Format;
}

function readerOf(language: Language): Reader {
  const locale = USUAL_LOCALES[language];
  const t = loadWords(createInstance(), { areas: routeAreas, locale }).getFixedT(locale);

  return { language, words: WORDS[language], t, format: new Format(locale) };
}

export const READERS = { en: readerOf('en'), it: readerOf('it'), de: readerOf('de') };
