import { BENINI } from '../../support/factories';
import { letTimePass } from '../support/clock';
import { expect, test } from '../support/fixtures';
import { searchFor } from '../support/map';

test('a fresh install with no signal finds the Brenta within a second', async ({
  phone,
  server,
}) => {
  const { page } = phone;
  await page.route(`${server.url}/**`, (request) => request.abort());
  await page.context().route('**/basemap/**', (request) => request.abort());
  await page.clock.install({ time: '2026-07-01T08:00:00Z' });

  await phone.open();
  await expect(phone.text('Map unavailable offline')).toBeVisible();

  // The app gets one second on its own clock, however busy this machine is.
  await page.clock.pauseAt('2026-07-01T09:00:00Z');
  await searchFor(phone, 'Brenta');
  await letTimePass(page, 1000);

  await expect(phone.text('20 routes · by name')).toBeVisible();
  await expect(phone.text(BENINI.name)).toBeVisible();
  await expect(phone.text('Ferrata Bruno Dallagiacoma')).toBeVisible();
});
