import { checkInApi } from '@cengia/core/checkins';

import { aCheckIn, TRIDENTINA } from '../support/factories';
import { makeList } from '../support/lists';
import { expect, test } from './support/fixtures';

test('a member sees a massif in Austrian grades, shares it, and adds a neighbour to a list', async ({
  phone,
  server,
}) => {
  const { page } = phone;
  const ada = server.member('Ada');
  await ada.call(checkInApi.create, { body: aCheckIn() });
  await makeList(ada, 'Summer', [TRIDENTINA.id]);

  await phone.signIn('Ada');
  await phone.button('Settings').click();
  await phone.button(/^Show grades as/).click();
  await page.getByRole('radio', { name: /Austrian/ }).click();
  await phone.button('Back').click();

  await phone.tab('Massifs').click();
  await phone.button(/^Sella/).click();
  await expect(phone.text(/^1 of \d+ climbed$/)).toBeVisible();

  await page.getByRole('checkbox', { name: /^K5\s\(≈D\/E–E\)/ }).click();
  await expect(phone.button(/^K5 ≈D\/E–E Ferrata Cesare Piazzetta/)).toBeVisible();
  await expect(phone.button(/^K4 /)).toHaveCount(0);

  await phone.button('Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/\/massif\/sella$/);
  await phone.button('Save for offline').click();
  await expect(phone.text('Ready with no signal')).toBeVisible();
  await phone.button('Back').click();

  await phone.tab('Lists').click();
  await phone.button(/^Summer/).click();
  await phone.button('Add routes').click();

  const nearest = page.getByRole('checkbox').first();
  await expect(nearest).toContainText(/Sella · .* away/);
  await nearest.click();
  await expect(phone.text('Summer · 2 routes')).toBeVisible();
  await expect(nearest).toBeChecked();
});

test('an empty ranking leads a guest to a first ferrata, and to what to know first', async ({
  phone,
}) => {
  await phone.open('/rankings');
  await phone.button(/^A first ferrata/).click();
  await phone.button('New to ferratas?').click();
  await expect(phone.text('This page is no substitute for instruction')).toBeVisible();

  await phone.button('Find a first ferrata').click();
  await expect(phone.button(/^K[12] /).first()).toBeVisible();
});
