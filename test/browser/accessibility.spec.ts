import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { ROUNDS } from './support/screens';
import { tour } from './support/tour';

test.use({ demoData: 'all' });

async function seriousFaults(page: Page, runOnly?: string[]): Promise<string[]> {
  // The app has no frames, so axe can do without the extra page that it opens for them.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ['violations'], preload: false })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ nodes }) => nodes.map(({ html, failureSummary }) => `${failureSummary}\n${html}`));
}

async function changeTheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const text = page.locator('.text-ink:not(input, textarea)').first();
  const before = await text.evaluate((element) => getComputedStyle(element).color);

  await page.emulateMedia({ colorScheme });
  await expect(text).not.toHaveCSS('color', before);
}

for (const { who, start, stops } of ROUNDS) {
  test(`axe finds nothing serious on the screens of ${who}, in either theme`, async ({ phone }) => {
    test.slow();

    const { page } = phone;
    let theme: 'light' | 'dark' = 'light';

    await start(phone);

    await tour(phone, stops, async (name) => {
      expect.soft(await seriousFaults(page), `${name}, ${theme}`).toEqual([]);

      // Only colours differ between the themes. The next screen begins where this one ends.
      theme = theme === 'light' ? 'dark' : 'light';
      await changeTheme(page, theme);

      expect.soft(await seriousFaults(page, ['color-contrast']), `${name}, ${theme}`).toEqual([]);
    });
  });
}
