import { bundledRoutes } from '@cengia/core/catalogue';

import { ROUTE_COUNT } from '../../support/catalogue';
import { expect, test } from '../support/fixtures';
import { readResults } from '../support/map';

const MATCHING = bundledRoutes.filter(
  ({ difficulty, gainM }) => difficulty >= 5 && gainM !== null && gainM <= 800,
);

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

  const rows = new Set<string>();

  async function readAndScroll(): Promise<number> {
    for (const row of await readResults(phone, { scrollOn: true })) rows.add(row);

    return rows.size;
  }

  await expect.poll(readAndScroll, { intervals: [100], timeout: 60_000 }).toBe(MATCHING.length);

  for (const row of rows) {
    expect(row).toMatch(/^K[56]/);
    expect(Number(row.match(/^Ferrata alone: \+([\d,]+)\sm/m)?.[1])).toBeLessThanOrEqual(800);
  }

  await phone.button('Filters').click();
  await phone.button('Clear').click();
  await phone.button(`Show ${ROUTE_COUNT} routes`).click();
  await expect(phone.text(`${ROUTE_COUNT} routes · by name`)).toBeVisible();
});
