import { createInstance } from 'i18next';
import { afterEach, expect, it, vi } from 'vitest';

import { providePluralRules } from './pluralRules';
import { LANGUAGES } from './text/define';

const BuiltIn = Intl.PluralRules;
const COUNTS = [0, 0.5, 1, 1.5, 2, 11, 21, 101, 1000, 1001];

afterEach(() => vi.unstubAllGlobals());

it.each(LANGUAGES)('picks the right form in %s on an engine with no rules', async (lng) => {
  vi.stubGlobal('Intl', {});
  providePluralRules();

  const translation = { form_one: 'one', form_other: 'other' };
  const t = await createInstance().init({ lng, resources: { [lng]: { translation } } });

  expect(Intl.PluralRules).toBeDefined();
  expect(COUNTS.map((count) => t('form', { count }))).toEqual(
    COUNTS.map((count) => new BuiltIn(lng).select(count)),
  );
});

it('leaves the rules of an engine that has them', () => {
  providePluralRules();

  expect(Intl.PluralRules).toBe(BuiltIn);
});
