import { bundledRoutes } from '@cengia/core/catalogue';

import { ROUTE_COUNT } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';
import { readResults } from '../support/map';

const MATCHING = bundledRoutes.filter(
  ({ difficulty, gainM }) => difficulty >= 5 && gainM !== null && gainM <= 800,
);

const TALLEST_ROW = 160;

function meetsBoth(row: string): boolean {
  return /^K[56]/.test(row) && Number(row.match(/^Ferrata alone: \+([\d,]+)\sm/m)?.[1]) <= 800;
}

test('every result meets both filters, and clearing them brings all routes back', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open();
  await phone.button(`List of ${ROUTE_COUNT} routes`).click();

  await phone.button('Filters').click();
  await page.getByRole('checkbox', { name: 'K5' }).click();
  await page.getByRole('checkbox', { name: 'K6' }).click();
  await page.getByLabel('Gain: At most').fill('800');
  await phone.button(`Show ${MATCHING.length} routes`).click();

  await expect(phone.button(`Show ${MATCHING.length} routes`)).toBeHidden();
  await expect(phone.text(/^\d+ routes left out: figure not recorded$/)).toBeVisible();

  // Only the rows in view are drawn, so all of them are brought into view.
  await page.setViewportSize({ width: 390, height: MATCHING.length * TALLEST_ROW });
  await expect
    .poll(async () => (await readResults(phone)).map((row) => meetsBoth(row) || row))
    .toEqual(MATCHING.map(() => true));
  await page.setViewportSize({ width: 390, height: 844 });

  await phone.button('Filters').click();
  await phone.button('Clear').click();
  await phone.button(`Show ${ROUTE_COUNT} routes`).click();
  await expect(phone.text(`${ROUTE_COUNT} routes · by name`)).toBeVisible();
});
