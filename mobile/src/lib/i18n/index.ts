// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Preferences } from '@/src/lib/db/preferences';

import { chosenLanguage, localeFor } from './language';
import { areas } from './text';
import { type Language, LANGUAGES } from './text/define';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

function textIn(language: Language): object {
  return Object.fromEntries(Object.entries(areas).map(([area, text]) => [area, text[language]]));
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: localeFor(null),
  fallbackLng: 'en',
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: textIn(language) }]),
  ),
  // React Native draws text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

/** Keeps the interface in the chosen language, from now on. */
export function followLanguage(preferences: Preferences): void {
  function update(): void {
    const locale = localeFor(preferences.get(chosenLanguage));
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  }

  update();
  preferences.values.subscribe(update);
}
