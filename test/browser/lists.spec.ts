import { checkInApi } from '@cengia/core/checkins';
import { listApi, listItemApi } from '@cengia/core/lists';
import type { Page } from '@playwright/test';

import { aCheckIn, BENINI, TRIDENTINA } from '../support/factories';
import { listsOf, makeList, routesOn } from '../support/lists';
import { expect, test } from './support/fixtures';
import { diskAtRest } from './support/probes';

const SOSAT = 'it-sosat';

/** The other rows, once one is picked up. */
const DIMMED = '[style*="opacity: 0.8;"]';

/** A row can be picked up only once the list has measured itself. */
async function pickUpFirstOfThree(page: Page): Promise<void> {
  await expect(async () => {
    await page.mouse.up();
    await page.getByTestId('drag-handle').first().hover();
    await page.mouse.down();
    await expect(page.locator(DIMMED)).toHaveCount(2, { timeout: 4000 });
  }).toPass({ timeout: 30_000 });
}

test('a guest marks a favourite, and starts a list from the route', async ({ phone, server }) => {
  await server.member('Ada').call(checkInApi.create, { body: aCheckIn() });

  await phone.open(`/route/${TRIDENTINA.id}`);
  await phone.button('Favourite').click();
  await phone.chooseAccount('Ada');
  await expect(phone.button('Remove from Favourites')).toBeVisible();

  await phone.button('Add to list').click();
  await phone.button('New list').click();
  await phone.page.getByLabel('List name').fill('Sella');
  await phone.button('Create list').click();
  await phone.button('Add to list').click();
  await expect(phone.page.getByRole('checkbox', { name: 'Sella' })).toBeChecked();

  await phone.follow('/lists');
  await expect(phone.button(/^Sella/)).toContainText('1 of 1 climbed');
  await phone.button(/^Favourites/).click();
  await phone.button('Remove from Favourites').click();
  await expect(phone.text('No favourites yet')).toBeVisible();
});

test('a member renames a list, notes and removes a route, then deletes it', async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  const list = await makeList(ada, 'Summer', [TRIDENTINA.id, BENINI.id]);
  await phone.signIn('Ada');
  await phone.tab('Lists').click();
  await phone.button(/^Summer/).click();

  await phone.button('More').click();
  await phone.button('Edit name and note').click();
  await phone.page.getByLabel('List name').fill('August');
  await phone.button('Save').click();

  await phone.button(`More: ${BENINI.name}`).click();
  await phone.button('Add a note').click();
  await phone.page.getByRole('textbox', { name: 'Note' }).fill('First lift');
  await phone.button('Save').click();
  await expect
    .poll(() => ada.call(listApi.get, { params: list }))
    .toMatchObject({ name: 'August', items: [{ note: null }, { note: 'First lift' }] });

  await phone.button(`More: ${BENINI.name}`).click();
  await phone.button('Remove from list').click();
  await expect(phone.text('Its notes on this list go with it.')).toBeVisible();
  await phone.button('Remove').click();
  await expect(phone.text('0 of 1 climbed')).toBeVisible();

  await phone.button('More').click();
  await phone.button('Delete list').click();
  await phone.button('Delete').click();
  await expect(phone.text('No lists yet')).toBeVisible();
  await expect.poll(() => listsOf(ada)).toEqual([]);
});

test('lists are reordered with the arrows, and routes by dragging', async ({ phone, server }) => {
  const ada = server.member('Ada');
  const list = await makeList(ada, 'Summer', [TRIDENTINA.id, BENINI.id, SOSAT]);
  await makeList(ada, 'Autumn');
  await phone.signIn('Ada');
  await phone.tab('Lists').click();

  await phone.button('Reorder lists').click();
  await phone.button('Move up: Autumn').click();
  await phone.button('Save order').click();
  await expect.poll(() => listsOf(ada)).toMatchObject([{ name: 'Autumn' }, { name: 'Summer' }]);

  await phone.button(/^Summer/).click();
  await phone.button('More').click();
  await phone.button('Reorder routes').click();

  const { mouse } = phone.page;
  const handles = phone.page.getByTestId('drag-handle');
  const topOf = async (row: number): Promise<number> =>
    Number((await handles.nth(row).boundingBox())?.y);

  await pickUpFirstOfThree(phone.page);

  const lastTop = await topOf(2);
  await mouse.move(40, lastTop + 60, { steps: 20 });
  await expect.poll(() => topOf(2)).toBeLessThan(lastTop - 40);
  await mouse.up();

  await phone.button('Save order').click();
  await expect.poll(() => routesOn(ada, list)).toEqual([BENINI.id, SOSAT, TRIDENTINA.id]);
});

test('a held row stays, though a sync has removed its route', async ({ phone, server }) => {
  const { page } = phone;
  const ada = server.member('Ada');
  const list = await makeList(ada, 'Summer', [TRIDENTINA.id, BENINI.id, SOSAT]);
  await phone.signIn('Ada');
  await phone.tab('Lists').click();
  await phone.button(/^Summer/).click();
  await phone.button('More').click();
  await phone.button('Reorder routes').click();

  await pickUpFirstOfThree(page);

  await phone.setOffline(true);
  await ada.call(listItemApi.remove, { params: { id: list.id, routeId: TRIDENTINA.id } });
  const [pull] = await Promise.all([page.waitForResponse(/\/sync/), phone.setOffline(false)]);
  await pull.finished();
  await diskAtRest(page);
  await expect(page.getByTestId('drag-handle')).toHaveCount(3);

  await page.mouse.up();
  await expect(page.getByTestId('drag-handle')).toHaveCount(2);
  await expect(page.locator(DIMMED)).toHaveCount(0);
});

test('a list is private until it is shared, and a copy outlives that', async ({
  newPhone,
  server,
}) => {
  const params = await makeList(server.member('Ada'), 'Summer');
  const body = { routeId: BENINI.id, note: 'First lift' };
  const link = `/list/${params.id}`;
  await server.member('Ada').call(listItemApi.add, { params, body });

  const ada = await newPhone({ permissions: ['clipboard-write'] });
  await ada.signIn('Ada', link);
  await ada.button('Share').click();
  await expect(ada.text(/will see this list, your name and all its notes/)).toBeVisible();

  await ada.setOffline(true);
  await expect(ada.text('Changing who can see a list needs a connection.')).toBeVisible();
  await expect(ada.button('Share link')).toBeDisabled();
  await ada.setOffline(false);
  await ada.button('Share link').click();
  await expect(ada.text('Shared by link')).toBeVisible();

  const bea = await newPhone();
  await bea.signIn('Bea', link);
  await expect(bea.text(BENINI.name)).toBeVisible();
  await expect(bea.button(/^More/)).toHaveCount(0);
  await bea.button('Save a copy').click();
  await expect(bea.button('Add routes')).toBeVisible();

  await ada.button('Share').click();
  await ada.button('Make private').click();
  await ada.expectToast('The list is private again');

  await bea.launch(link);
  await expect(bea.text('This list is private')).toBeVisible();
  await bea.follow('/lists');
  await bea.button(/^Summer/).click();
  await expect(bea.text('First lift')).toBeVisible();
});
