import { checkInApi } from '@cengia/core/checkins';

import { ROUTE_COUNT, TRIDENTINA_FACTS } from '../support/catalogue';
import { aCheckIn, TRIDENTINA } from '../support/factories';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { discs, readResults, routesInView, searchFor, switchToMap, tapDisc } from './support/map';

const PISCIADU_CAR_PARK = {
  latitude: TRIDENTINA_FACTS.parkingLat,
  longitude: TRIDENTINA_FACTS.parkingLng,
};

test.use({ basemap: true });

test('a mistyped name leads to its marker, its card and its page', async ({ phone }) => {
  await phone.open();
  await searchFor(phone, 'tridnetina');
  await expect(phone.text('1 route · by name')).toBeVisible();

  await switchToMap(phone);
  await tapDisc(phone, `K4 ${TRIDENTINA.name}`);
  await expect(phone.text('Sella · Difficult')).toBeVisible();
  await expect(phone.figure('Whole day')).toContainText(/\dh\s\d\d/);
  await expect(phone.button('Open route')).toBeInViewport();
  await expectAccessible(phone, 'marker card');

  await phone.button('Open route').click();
  await expect(phone.page.getByRole('heading', { name: TRIDENTINA.name })).toBeVisible();

  await phone.button('Back').click();
  await expect(phone.button('Open route')).toBeInViewport();
});

test('a tap offers both routes that start on one spot', async ({ phone }) => {
  await phone.open();
  await searchFor(phone, 'alta marmolada giovanni');
  await expect(phone.text('2 routes · by name')).toBeVisible();

  await switchToMap(phone);
  await expect.poll(() => routesInView(phone)).toBe(2);
  await tapDisc(phone, '2 routes');

  await expect(phone.text('Ferrata Bepi Zac')).toBeVisible();
  await phone.text('Ferrata Bruno Federspiel').click();
  await expect(phone.page).toHaveURL(/route\/it-bruno-federspiel/);
});

test('a member finds the nearest route that is still to climb', async ({ newPhone, server }) => {
  await server.member('Ada').call(checkInApi.create, { body: aCheckIn() });
  const phone = await newPhone({ geolocation: PISCIADU_CAR_PARK, permissions: ['geolocation'] });
  await phone.signIn('Ada');
  await phone.tab('Map').click();

  await phone.button('Locate me').click();
  await expect(discs(phone, 'K5 Ferrata Gianni Costantini')).toBeVisible();

  await phone.button(`List of ${ROUTE_COUNT} routes`).click();
  await phone.text(`${ROUTE_COUNT} routes · by name`).click();
  await phone.page.getByRole('radio', { name: 'Distance, nearest first' }).click();
  await expect.poll(async () => (await readResults(phone))[0]).toContain(TRIDENTINA.name);

  await phone.button('My climbs').click();
  await phone.page.getByRole('checkbox', { name: 'Not yet climbed' }).click();
  await phone.button(`Show ${ROUTE_COUNT - 1} routes`).click();
  await expect(phone.text(`${ROUTE_COUNT - 1} routes · nearest first`)).toBeVisible();
  await expect(phone.text(TRIDENTINA.name)).toBeHidden();
});

test('a place gives its routes and ideas, and the map reopens there', async ({ phone }) => {
  await phone.open();
  await searchFor(phone, 'Kolfuschg');
  await phone.button(/^Kolfuschg.*Village/).click();
  await expect(phone.text(/^\d+ routes · nearest first$/)).toBeVisible();

  await phone.button(/^Kolfuschg · 15/).click();
  await phone.page.getByRole('radio', { name: /^5\skm/ }).click();
  await phone.button(/^Half days/).click();
  await expect(phone.text(/^Up to 4 hours/)).toBeVisible();

  await switchToMap(phone);
  await expect(discs(phone, /Les Cordes/)).toBeVisible();

  await phone.launch();
  await expect(discs(phone, /Les Cordes/)).toBeVisible();
  await expect(phone.button(/^Sella/)).toBeVisible();
});

test('with location refused, the map says so and a fruitless search can be cleared', async ({
  newPhone,
}) => {
  // Chromium refuses whatever is not in this list.
  const phone = await newPhone({ permissions: ['clipboard-read'] });
  await phone.open();

  await expect(phone.text('Location is off')).toBeVisible();
  await expect(phone.button('Locate me')).toBeDisabled();

  await searchFor(phone, 'kilimanjaro');
  await expect(phone.text('No routes match; clear filters')).toBeVisible();

  await phone.button('In season').click();
  await expect(phone.button(/^In season ·/)).toBeVisible();
  await phone.button('Clear filters').click();
  await expect(phone.button(/^In season ·/)).toBeHidden();
  await expect(phone.page.getByRole('searchbox')).toHaveValue('kilimanjaro');

  await phone.button('Clear filters').click();
  await expect(phone.text(`${ROUTE_COUNT} routes · by name`)).toBeVisible();
});

test('a map that does not load gives way to the list until the signal returns', async ({
  phone,
}) => {
  await phone.open('/profile');
  await phone.setOffline(true);
  await phone.tab('Map').click();

  await expect(phone.text('Map unavailable offline')).toBeVisible();
  await expect(phone.text(`${ROUTE_COUNT} routes · by name`)).toBeVisible();

  await phone.button('Show map anyway').click();
  await phone.setOffline(false);

  await expect(discs(phone).first()).toBeVisible();
  await expect(phone.text('Map unavailable offline')).toBeHidden();
});
