/**
 * As much of `Intl.PluralRules` as i18next calls. Below a million, English, Italian and German
 * have one form for 1 and another for the rest. A language with more would need a whole polyfill.
 */
class OneOrOther {
  select(count: number): Intl.LDMLPluralRule {
    return Math.abs(count) === 1 ? 'one' : 'other';
  }

  resolvedOptions(): { pluralCategories: Intl.LDMLPluralRule[] } {
    return { pluralCategories: ['one', 'other'] };
  }
}

/** Hermes has none of its own. */
export function providePluralRules(): void {
  if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules: OneOrOther });
}
