// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { GradeScale } from '@cengia/core/grades';
import { type KeysOf, loadWords } from '@cengia/core/wording';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Preferences } from '@/src/lib/db/preferences';

import { chosenScale } from './gradeScale';
import { chosenLanguage, localeFor } from './language';
import { areas } from './text';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: KeysOf<typeof areas>;
  }
}

let shownScale: GradeScale | null = null;

const i18n = loadWords(createInstance().use(initReactI18next), {
  areas,
  locale: localeFor(null),
  secondScale: () => shownScale,
});

/** Keeps the interface in the chosen language, and its grades on the chosen scale, from now on. */
export function followLanguage(preferences: Preferences): void {
  function update(): void {
    const locale = localeFor(preferences.get(chosenLanguage));
    const scale = preferences.get(chosenScale);
    if (locale === i18n.language && scale === shownScale) return;

    shownScale = scale;
    // This has every screen word itself anew, in the same language too.
    void i18n.changeLanguage(locale);
  }

  update();
  preferences.values.subscribe(update);
}
