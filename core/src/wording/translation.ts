import type { i18n as Translator } from 'i18next';

import { type Graded, type GradeScale, gradeText } from '../grades';
import { type Language, LANGUAGES } from '../languages';

type Areas = Record<string, Record<Language, object>>;

/** What i18next needs in order to check each key. */
export interface KeysOf<Text extends Areas> {
  translation: { [Area in keyof Text]: Text[Area]['en'] };
}

interface Settings {
  areas: Areas;
  locale: string;
  /** The scale that `{{name, grade}}` writes beside K. */
  secondScale?: () => GradeScale | null;
}

/** Gives a translator its words. A key is its area and its path there, as in `route.legend.title`. */
export function loadWords(translator: Translator, settings: Settings): Translator {
  const { areas, locale, secondScale } = settings;

  function textIn(language: Language): object {
    return Object.fromEntries(Object.entries(areas).map(([area, text]) => [area, text[language]]));
  }

  void translator.init({
    lng: locale,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: textIn(language) }]),
    ),
    // React Native draws text as text, and the server's templates escape it themselves.
    interpolation: { escapeValue: false },
  });

  translator.services.formatter?.add('grade', (graded: Graded) =>
    gradeText(graded, secondScale?.() ?? null),
  );

  return translator;
}
