import { DEMO_ROUTES } from '../../dev/demo/routes';
import { DEMO_ACCOUNTS } from '../../dev/server/accounts';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { differencesOnAPhone } from './support/yoga';

const ROUTE_PAGE = `/route/${DEMO_ROUTES.tower.id}`;

test.use({ demoData: 'all' });

/** Waits for a text that shows the screen has loaded, and compares the two layouts. */
async function expectSameOnAPhone(phone: Phone, text: string | RegExp): Promise<void> {
  await phone.text(text).first().waitFor();

  expect.soft(await differencesOnAPhone(phone.page), `Screen with ${text}`).toEqual([]);
}

test('a guest’s screens are laid out on a phone as they are here', async ({ phone }) => {
  await phone.launch();
  await expectSameOnAPhone(phone, 'Skip');

  await phone.open();
  await phone.page.getByRole('searchbox').fill('demo');
  await expectSameOnAPhone(phone, DEMO_ROUTES.tower.name);
  await phone.button('Filters').click();
  await expectSameOnAPhone(phone, /^Show \d+ routes$/);

  await phone.launch(ROUTE_PAGE);
  await phone
    .button(/^Photo by/)
    .first()
    .waitFor();
  await expectSameOnAPhone(phone, 'Height profile');
  await phone.tab('Reviews').click();
  await expectSameOnAPhone(phone, /\d+ ratings/);

  await phone.launch(`${ROUTE_PAGE}/daylight`);
  await expectSameOnAPhone(phone, 'Set off by');
  await phone.launch('/emergency');
  await expectSameOnAPhone(phone, 'Call 112');
});

test('a member’s screens are laid out on a phone as they are here', async ({ phone }) => {
  await phone.signIn(DEMO_ACCOUNTS.seasoned.name);
  await expectSameOnAPhone(phone, /^K\d·\d+$/);
  await phone.tab('Logbook').click();
  await expectSameOnAPhone(phone, /^\d+ \w+ \d{4}$/);
  await phone.tab('Rankings').click();
  await expectSameOnAPhone(phone, 'Most climbed');

  await phone.tab('Groups').click();
  await expectSameOnAPhone(phone, 'Demo Rope Team');
  await phone.text('Demo Rope Team').click();
  await expectSameOnAPhone(phone, 'Show on map');

  await phone.launch('/list/new');
  await phone.page.getByRole('textbox', { name: 'Name' }).fill('Summer');
  await phone.button(/^Create/).click();
  await expectSameOnAPhone(phone, 'This list is empty');

  await phone.launch('/settings');
  await expectSameOnAPhone(phone, 'Sign out');

  await phone.launch(`${ROUTE_PAGE}/check-in`);
  await phone.page.getByRole('radio', { name: '4 stars' }).click();
  await phone.button('Close').click();
  await expectSameOnAPhone(phone, 'Keep editing');
});
