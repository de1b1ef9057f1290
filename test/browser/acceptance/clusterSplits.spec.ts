import { expect, test } from '../support/fixtures';
import { discs, routesInView, tapDisc } from '../support/map';

test.use({ basemap: true });

test('a cluster on the map of Italy splits into markers that add up to it', async ({
  newPhone,
}) => {
  // With location refused, the map opens on all of Italy.
  const phone = await newPhone({ permissions: ['clipboard-read'] });
  await phone.open();

  // Sardinia.
  await tapDisc(phone, '5 routes');
  await expect(discs(phone, /Cabirol/)).toBeVisible();
  expect(await routesInView(phone)).toBe(5);

  await tapDisc(phone, '2 routes');
  await expect(discs(phone)).toHaveCount(2);
  await expect(discs(phone, /^K\d /)).toHaveCount(2);
});
