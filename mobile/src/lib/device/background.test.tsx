import { favouriteApi } from '@cengia/core/favourites';
import { routeApi } from '@cengia/core/routes';
import { refresh as checkConnection } from '@react-native-community/netinfo';
import { native } from '@test/native';
import { FakeApi } from '@test/screens/fakeApi';
import { fakeServices } from '@test/screens/fakeServices';
import { ADA } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { switchableConnection } from '@test/support/memoryDevice';
import { BackgroundTaskResult } from 'expo-background-task';

import { launcherOf } from '@/src/lib/launcher';
import type { Runtime } from '@/src/lib/runtime';
import type { Services } from '@/src/lib/services';

import { syncInBackground } from './background';
import { biometrics } from './biometrics';
import { secrets } from './secrets';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));

const FAVOURITE = { routeId: TRIDENTINA.id };

let api: FakeApi;
let services: Services;

function app(): Promise<Runtime> {
  return launcherOf(services).launch();
}

/** The system ends the app. What it starts next has only the databases and the keychain. */
async function endApp(): Promise<void> {
  await (await app()).session.account?.close();
  services = { ...services };
  syncInBackground(services);
}

// A member with the lock on saves something with no signal, and puts the phone away.
beforeEach(async () => {
  const connection = switchableConnection();
  connection.setOnline(false);
  (checkConnection as jest.Mock).mockImplementation(async () => connection.setOnline(true));

  api = new FakeApi();
  api.reply(favouriteApi.add, { ...FAVOURITE, userId: ADA.id, createdAt: ADA.createdAt });
  services = { ...fakeServices(await api.start()), biometrics, connection, secrets };
  syncInBackground(services);

  const { session } = await app();
  await session.signIn({ token: 'token', user: ADA });
  await session.setLockEnabled(true);
  await session.account?.write({ kind: 'addFavourite', payload: FAVOURITE });
  native.ExpoSecureStore.phoneLocked = true;
});

afterEach(async () => {
  const { session, queries } = await app();
  await session.account?.close();
  queries.clear();
  api.stop();
});

it('sends and fetches through the living app, and opens no database again', async () => {
  const open = jest.spyOn(services.databases, 'open');

  expect(await native.ExpoTaskManager.wake()).toBe(BackgroundTaskResult.Success);

  expect(api.sentTo(favouriteApi.add)).toEqual([FAVOURITE]);
  expect(api.sentTo(routeApi.changed)).not.toEqual([]);
  expect(open).not.toHaveBeenCalled();
});

it('sends for an app that was ended, with no prompt, and leaves it locked', async () => {
  await endApp();
  await native.ExpoTaskManager.wake();

  expect(api.sentTo(favouriteApi.add)).toEqual([FAVOURITE]);
  expect(native.ExpoLocalAuthentication.prompts).toBe(0);
  expect((await app()).session.state.getState().lock).toBe('shut');
});

it('sends what had used up its retries on one bar', async () => {
  const queue = await services.databases.open(`member-${ADA.id}.db`);
  const error = JSON.stringify({ code: 'unreachable', message: '' });
  await queue.query("UPDATE pending_writes SET state = 'failed', attempts = 6, error = ?", [error]);

  await endApp();
  await native.ExpoTaskManager.wake();

  expect(api.sentTo(favouriteApi.add)).toEqual([FAVOURITE]);
});

it('never opens the account to a guest who has the app', async () => {
  const { session } = await app();
  await session.continueAsGuest();

  await native.ExpoTaskManager.wake();

  expect(session.state.getState()).toMatchObject({ account: null, lock: 'aside' });
});
