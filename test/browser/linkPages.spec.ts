import AxeBuilder from '@axe-core/playwright';

import { BENINI } from '../support/factories';
import { expect, test } from './support/fixtures';

const PAPER = { light: 'rgb(237, 229, 216)', dark: 'rgb(26, 24, 22)' };

test("a link's page is styled and readable by day and by night", async ({
  phone: { page },
  server,
}) => {
  await page.goto(`${server.url}/route/${BENINI.id}`);
  await expect(page.getByRole('link', { name: 'Open in Cengia' })).toBeInViewport();

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });

    await expect(page.locator('body')).toHaveCSS('background-color', PAPER[colorScheme]);
    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  }
});
