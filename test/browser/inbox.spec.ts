import { favouriteApi } from '@cengia/core/favourites';
import type { Notice } from '@cengia/core/inbox';

import { PUSH_CHANNEL } from '../../dev/standIns/push';
import { editRoute } from '../../server/src/features/routes/facts';
import { TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';

const LIKE: Notice = {
  id: 'like',
  news: { kind: 'photo_liked', photoId: 'photo', routeId: TRIDENTINA.id },
  actorName: 'Bea',
  read: false,
  createdAt: '2026-07-09T10:00:00.000Z',
};

const LIKED = `Bea likes your photo of ${TRIDENTINA.name}`;

function push(phone: Phone, ...notices: unknown[]): Promise<void> {
  return phone.page.evaluate(
    ({ name, messages }) => {
      const channel = new BroadcastChannel(name);
      for (const message of messages) channel.postMessage(message);
    },
    { name: PUSH_CHANNEL, messages: notices },
  );
}

test('the closure of a favourite is announced, and read with no signal', async ({
  phone,
  server,
}) => {
  await server.member('Ada').call(favouriteApi.add, { body: { routeId: TRIDENTINA.id } });
  editRoute(server.ctx, TRIDENTINA.id, { closure: { reason: 'Works', checkedOn: '2026-07-09' } });

  await phone.signIn('Ada');
  await phone.button('Inbox, 1 unread').click();
  await phone.setOffline(true);
  await phone.text(`A closure has been announced for ${TRIDENTINA.name}`).click();
  await expect(phone.page.getByRole('heading', { name: TRIDENTINA.name })).toBeVisible();

  const told = phone.page.waitForResponse('**/notices/read');
  await phone.setOffline(false);
  expect((await told).ok()).toBe(true);

  await phone.open('/profile');
  await expect(phone.button('Inbox')).toBeVisible();
});

test('a pushed message lands in the inbox once, stays read, and goes with its switch', async ({
  phone,
}) => {
  await phone.signIn('Ada');
  await push(phone, 'nonsense', LIKE, LIKE, { ...LIKE, id: 'another', actorName: 'Cleo' });

  await phone.button('Inbox, 2 unread').click();
  await phone.button('Mark all as read').click();
  await expect(phone.button('Mark all as read')).toBeHidden();

  await phone.open('/inbox');
  await expect(phone.text(LIKED)).toBeVisible();
  await expect(phone.button('Mark all as read')).toBeHidden();

  await phone.button('Choose what appears').click();
  await phone.page.getByRole('switch', { name: 'Likes on my photos' }).click();
  await phone.button('Close').click();
  await expect(phone.text('Nothing new')).toBeVisible();

  await push(phone, { ...LIKE, id: 'a third' });
  await phone.follow('/profile');
  await expect(phone.button('Inbox')).toBeVisible();
});
