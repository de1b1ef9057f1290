import { letTimePass } from './support/clock';
import { expect, test } from './support/fixtures';
import { searchFor } from './support/map';

test('a flick straight after a search goes past the first screen, and finds routes there', async ({
  phone,
}) => {
  const { page } = phone;
  const firstScreen = page.locator('[aria-busy="false"]', { hasText: /K\d/ });
  await page.context().route('**/basemap/**', (request) => request.abort());
  await page.clock.install({ time: '2026-07-01T08:00:00Z' });

  await phone.open();
  await searchFor(phone, 'tridentina');
  await expect(phone.text('1 route · by name')).toBeVisible();

  // The clock stops before the app adds any row under the first screen.
  await page.clock.pauseAt('2026-07-01T09:00:00Z');
  await searchFor(phone, 'ferrata');
  await letTimePass(page, 500);
  await expect(firstScreen).toBeInViewport();

  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 1200);
  await expect(firstScreen).not.toBeInViewport();

  await page.clock.resume();
  await expect(async () => {
    await page.mouse.wheel(0, 20);
    await page.mouse.click(200, 500);
    await expect(page).toHaveURL(/\/route\//, { timeout: 2000 });
  }).toPass();
});
