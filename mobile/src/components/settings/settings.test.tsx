import { conditionApi } from '@cengia/core/conditions';
import { FakeApi } from '@test/screens/fakeApi';
import { fakeBiometrics } from '@test/screens/fakes/biometrics';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { memoryDatabases, memorySecrets, switchableConnection } from '@test/support/memoryDevice';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';
import { AppState, type AppStateStatus, Switch, type SwitchProps } from 'react-native';

import { routePack } from '@/src/lib/packs/sources';
import { ANYONE } from '@/src/lib/packs/tables';

/** Read from the component, since each platform's native switch names its props differently. */
function lockSwitch(): SwitchProps | undefined {
  const switches = screen.UNSAFE_getAllByType(Switch).map(({ props }) => props as SwitchProps);

  return switches.find((props) => props.accessibilityLabel === 'Biometric unlock');
}

function setAppState(state: AppStateStatus): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;

  act(() => calls.forEach(([, listener]) => listener(state)));
}

function spendTenMinutes(state: AppStateStatus): void {
  setAppState(state);

  const later = Date.now() + 600_000;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
  setAppState('active');
  clock.mockRestore();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('greys out biometric unlock where no finger is enrolled, and says why', async () => {
  const biometrics = { ...fakeBiometrics(), availability: async () => 'not_enrolled' as const };
  await launchApp('/settings', { member: ADA, services: { biometrics } });

  expect(await screen.findByText(/^First add a face or fingerprint/)).toBeOnTheScreen();
  expect(lockSwitch()).toMatchObject({ disabled: true, value: false });
  expect(screen.queryByText('Moderation')).toBeNull();
});

it('locks after time in the background, but never for being inactive', async () => {
  const biometrics = fakeBiometrics('passed', 'cancelled');
  await launchApp('/settings', { member: { ...ADA, role: 'moderator' }, services: { biometrics } });

  const toggle = await screen.findByLabelText('Biometric unlock');
  await waitFor(() => expect(lockSwitch()?.disabled).toBeFalsy());
  fireEvent(toggle, 'valueChange', true);
  await waitFor(() => expect(lockSwitch()?.value).toBe(true));

  spendTenMinutes('inactive');
  expect(await screen.findByText('Moderation')).toBeOnTheScreen();

  spendTenMinutes('background');
  const retry = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Moderation')).toBeNull();

  fireEvent.press(retry);
  expect(await screen.findByText('Moderation')).toBeOnTheScreen();
});

it('warns of unsent work at a sign-out just after launch, while the queue still loads', async () => {
  const connection = switchableConnection();
  const services = { connection, databases: memoryDatabases(), secrets: memorySecrets() };
  connection.setOnline(false);

  const earlier = await launchApp('/settings', { member: ADA, services });
  await act(() =>
    earlier.session.account?.write({ kind: 'editMe', payload: { displayName: 'Ada Rossi' } }),
  );
  await screen.unmountAsync();

  const { session } = await launchApp('/settings', { services });
  const disk = new Mutex();
  const release = await disk.acquire();
  void session.account?.store.read(() => disk.waitForUnlock());

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(screen.queryByText(/^1 change/)).toBeNull();
  release();

  expect(await screen.findByText(/^1 change has not been sent/)).toBeOnTheScreen();
});

it('does not call the offline data up to date while a saved route is not', async () => {
  const api = new FakeApi().refuse(conditionApi.ofRoute, 400, 'unheard_of', 'No conditions today');
  const { packs } = await launchApp('/settings', { api });
  await act(() => packs.store.putPack({ ...routePack(TRIDENTINA), ownerId: ANYONE }));

  fireEvent.press(await screen.findByRole('button', { name: 'Refresh now' }));

  expect(await screen.findByText('No conditions today')).toBeOnTheScreen();
});
