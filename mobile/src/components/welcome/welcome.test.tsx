import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { syncApi } from '@cengia/core/sync';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { act, fireEvent, screen } from '@testing-library/react-native';

const LINK = `/route/${TRIDENTINA.id}`;

it('keeps the screen that a link opened behind the welcome', async () => {
  await launchApp(LINK, { firstLaunch: true });

  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  expect(screen.queryByText(TRIDENTINA.name)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Continue as a guest' }));

  expect(await screen.findByText(TRIDENTINA.name)).toBeOnTheScreen();
});

it('imports a ticked route, and tells the member when the server refuses it', async () => {
  const api = new FakeApi().reply(meApi.edit, ADA).refuse(checkInApi.create, 422, 'new', 'Not now');
  await launchApp(LINK, { member: { ...ADA, onboarded: false }, api });

  fireEvent.changeText(await screen.findByRole('searchbox'), 'tridentina');
  fireEvent.press(await screen.findByText(TRIDENTINA.name));

  // As the server would from here on. Without it, the next pull brings the welcome back.
  const welcomed = { seq: 1, type: 'me', id: ADA.id, record: ADA };
  api.reply(syncApi.pull, { items: [welcomed], next: null, epoch: 0 });

  fireEvent.press(screen.getByText('Add 1 route'));
  fireEvent.press(await screen.findByText('1 change was not sent'));

  expect(await screen.findByText('Not now')).toBeOnTheScreen();
  expect(api.sentTo(checkInApi.create)).toMatchObject([{ routeId: TRIDENTINA.id, imported: true }]);
});

it('keeps both of two ticks that come before the rows are redrawn', async () => {
  await launchApp(LINK, { member: { ...ADA, onboarded: false } });

  fireEvent.changeText(await screen.findByRole('searchbox'), 'bocchette');
  const rows = [await screen.findByText(/Bocchette Alte/), screen.getByText(/Bocchette Centrali/)];
  act(() => rows.forEach((row) => fireEvent.press(row)));

  expect(await screen.findByText('Add 2 routes')).toBeOnTheScreen();
});
