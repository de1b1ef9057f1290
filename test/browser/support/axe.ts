import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

const EMPTY_SCRIPT = 'void 0';

async function seriousFaults(page: Page, runOnly?: string[]): Promise<string[]> {
  // Left alone, the builder sends all of axe to the page again for each check.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? EMPTY_SCRIPT : undefined;

  // The app has no frames, so axe can do without the extra page that it opens for them.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ runOnly, resultTypes: ['violations'], preload: false })
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ nodes }) => nodes.map(({ html, failureSummary }) => `${failureSummary}\n${html}`));
}

async function changeTheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  const text = page.locator('.text-ink:not(input, textarea, [style*=color])').first();
  const before = await text.evaluate((element) => getComputedStyle(element).color);

  await page.emulateMedia({ colorScheme });
  await expect(text).not.toHaveCSS('color', before);
}

/** Checks what is showing in both themes. Only colours differ, and it stays in the second. */
export async function expectAccessible({ page }: Phone, name: string): Promise<void> {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

  expect.soft(await seriousFaults(page), name).toEqual([]);
  await changeTheme(page, isDark ? 'light' : 'dark');
  expect.soft(await seriousFaults(page, ['color-contrast']), `${name}, other theme`).toEqual([]);
}
