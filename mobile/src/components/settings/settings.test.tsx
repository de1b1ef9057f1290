import { fakeBiometrics } from '@test/screens/fakes/biometrics';
import { ADA, launchApp } from '@test/screens/launchApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Switch, type SwitchProps } from 'react-native';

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
