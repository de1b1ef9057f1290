import { expect, test } from '../support/fixtures';
import { readResults } from '../support/map';

test('every result meets both filters, and clearing them brings all routes back', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.open();
  await phone.button('List of 753 routes').click();

  await page.getByRole('checkbox', { name: 'K5' }).click();
  await page.getByRole('checkbox', { name: 'K6' }).click();
  await phone.button('Gain').click();
  await page.getByLabel('Gain: At most').fill('800');
  await phone.button('Show 39 routes').click();

  await expect(phone.button('Show 39 routes')).toBeHidden();
  await expect(phone.text(/^\d+ routes left out: figure not recorded$/)).toBeVisible();

  const rows = new Set<string>();

  async function readAndScroll(): Promise<number> {
    for (const row of await readResults(phone, { scrollOn: true })) rows.add(row);

    return rows.size;
  }

  await expect.poll(readAndScroll, { intervals: [100] }).toBe(39);

  for (const row of rows) {
    expect(row).toMatch(/^K[56]/);
    expect(Number(row.match(/^([\d,]+)\sm$/m)?.[1])).toBeLessThanOrEqual(800);
  }

  await phone.button('Filters').click();
  await phone.button('Clear').click();
  await phone.button('Show 753 routes').click();
  await expect(phone.text('753 routes · by name')).toBeVisible();
});
