import { palettes } from '../../mobile/src/theme/tokens';
import { expect, test } from './support/fixtures';

const SWITCHES = ['dark', 'light', 'dark', 'light'] as const;

/** Just past the pause for which a search waits. */
const ROWS_BEGIN_MS = 160;

test('icons follow the theme, also if it changes while rows are drawn', async ({ phone }) => {
  const { page } = phone;
  const icon = phone.tab('Lists').locator('svg').last();
  await phone.open();

  for (const colorScheme of SWITCHES) {
    await page.getByRole('searchbox').fill(colorScheme === 'dark' ? 'brenta' : 'monte');
    await page.waitForTimeout(ROWS_BEGIN_MS);
    await page.emulateMedia({ colorScheme });

    await expect(icon).toHaveAttribute('stroke', palettes[colorScheme].faint);
  }
});
