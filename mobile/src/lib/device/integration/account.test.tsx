import { authApi } from '@cengia/core/auth';
import { native } from '@test/native';
import { moveApp } from '@test/native/app';
import { putInCache } from '@test/native/documents';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { memoryDatabases } from '@test/support/memoryDevice';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

import { biometrics } from '@/src/lib/device/biometrics';
import { files } from '@/src/lib/device/files';
import { secrets } from '@/src/lib/device/secrets';

const signInReturnUrl = 'cengia://signed-in';

async function press(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, busy: false }));
}

it('shows no error for a closed browser, and signs in when Google redirects', async () => {
  const api = new FakeApi()
    .reply(authApi.exchange, { idToken: 'id' })
    .reply(authApi.signIn, { token: 'a-token', user: ADA });
  await launchApp('/settings', { api, services: { secrets, signInReturnUrl } });

  native.ExpoWebBrowser.answer = null;
  await press('Sign in with Google');
  await screen.findByRole('button', { name: 'Sign in with Google', busy: false });
  expect(screen.queryByText(/did not confirm/)).toBeNull();

  native.ExpoWebBrowser.answer = { code: '4/0A+b' };
  await press('Sign in with Google');

  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  expect(api.sentTo(authApi.exchange)).toMatchObject([{ code: '4/0A+b' }]);
  expect(native.ExpoSecureStore.items.get('credentials')?.value).toContain('a-token');
});

describe('with the lock on', () => {
  async function relaunchLocked(meanwhile: () => void): Promise<void> {
    const services = { biometrics, secrets, databases: memoryDatabases() };
    await launchApp('/settings', { member: ADA, services });

    await fireEvent(await screen.findByLabelText('Biometric unlock'), 'valueChange', true);
    await waitFor(() => expect(native.ExpoLocalAuthentication.prompts).toBe(1));
    await screen.unmountAsync();

    meanwhile();
    await launchApp('/settings', { services });
  }

  it('offers Google after two cancellations, and opens with the passcode', async () => {
    await relaunchLocked(() => {
      native.ExpoLocalAuthentication.gestures = ['cancel', 'cancel', 'passcode'];
    });

    await press('Try again');
    expect(await screen.findByText('Sign in with Google')).toBeOnTheScreen();

    await press('Use the phone’s passcode');
    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  });

  it('goes straight to the other ways in when the sensor is locked out', async () => {
    await relaunchLocked(() => (native.ExpoLocalAuthentication.lockedOut = true));

    expect(await screen.findByText('Use the phone’s passcode')).toBeOnTheScreen();
    expect(screen.queryByText('Sign out')).toBeNull();
  });

  it('prompts only once an app that was started in the background comes to the front', async () => {
    await relaunchLocked(() => moveApp('background'));
    await screen.findByText('Your logbook is locked');
    expect(native.ExpoLocalAuthentication.prompts).toBe(1);

    moveApp('active');
    expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  });
});

it('leaves no token, photo or export behind at sign-out', async () => {
  const api = new FakeApi().reply(authApi.signOut, {});
  await launchApp('/settings', { member: ADA, api, services: { files, secrets } });

  const folder = files.folder(`member-${ADA.id}`);
  await folder.keep(putInCache('photo', 'a picture'), 'photo-1.jpg');
  const cached = ['shared/logbook.csv', 'ImagePicker/1.heic'].map((path) => putInCache(path, '.'));

  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByText('You are signed out');

  await waitFor(() => expect(native.ExpoSecureStore.items.size).toBe(0));
  expect(await folder.names()).toEqual([]);
  expect(cached.filter((uri) => new File(uri).exists)).toEqual([]);
});
