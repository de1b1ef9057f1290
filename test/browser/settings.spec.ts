import { buffer } from 'node:stream/consumers';

import { checkInApi } from '@cengia/core/checkins';
import { strFromU8, unzipSync } from 'fflate';

import { TRIDENTINA_FACTS } from '../support/catalogue';
import { aCheckIn, TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

async function rename(phone: Phone, name: string): Promise<void> {
  await phone.button('Change your name').click();
  await phone.page.getByLabel('Display name').fill(name);
  await phone.button('Save').click();
}

async function exported(phone: Phone, button: RegExp): Promise<Buffer> {
  const download = phone.page.waitForEvent('download');
  await phone.button(button).click();

  return buffer(await (await download).createReadStream());
}

test('a guest refreshes the routes, and chooses a language that stays', async ({ phone }) => {
  await phone.open('/settings');
  await phone.button('Refresh now').click();
  await phone.expectToast('Your offline data is up to date');

  await phone.button(/^Language/).click();
  await phone.page.getByRole('radio', { name: 'Italiano' }).click();
  await expect(phone.text('Impostazioni')).toBeVisible();

  await phone.open('/settings');
  await phone.button('Informazioni su Cengia').click();
  await expect(phone.text(/^Versione \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(phone.text('© OpenStreetMap contributors (ODbL)')).toBeVisible();
});

test('a member exports their data with no signal, unsent changes too', async ({
  phone,
  server,
}) => {
  const body = aCheckIn({
    date: '2025-08-01',
    note: '=2+2\nwindy',
    rating: 4,
    conditions: ['dry'],
  });
  await server.member('Ada').call(checkInApi.create, { body });

  await phone.signIn('Ada', '/settings');
  await expect(phone.figure('Check-ins')).toHaveText(/1$/);
  await phone.setOffline(true);
  await rename(phone, ' Ada Rossi ');

  const [headings, climb] = strFromU8(await exported(phone, /^Logbook as CSV/)).split('\r\n');
  expect(headings).toMatch(/^Date,Route,.*,Note,Imported,/);
  expect(climb).toContain(`2025-08-01,${TRIDENTINA.name},`);
  expect(climb).toContain(
    `,IT,K4,${TRIDENTINA_FACTS.gainM},${TRIDENTINA_FACTS.altMaxM},4,Dry,"'=2+2\nwindy",No`,
  );

  await phone.button(/^Everything as ZIP/).click();
  await expect(phone.text('This copy may not be complete')).toBeVisible();
  const archive = unzipSync(await exported(phone, /^Export anyway/));
  expect(JSON.parse(strFromU8(archive['data.json']))).toMatchObject({
    records: {
      me: [{ displayName: 'Ada Rossi' }],
      checkIn: [{ ...body, routeName: TRIDENTINA.name }],
    },
    unsent: [{ kind: 'editMe', payload: { displayName: 'Ada Rossi' } }],
  });
});
