import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { fakeBiometrics } from '../../../../test/screens/fakes/biometrics';
import { ADA, launchApp } from '../../../../test/screens/launchApp';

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
  expect(screen.getByLabelText('Biometric unlock')).toBeDisabled();
  expect(screen.queryByText('Moderation')).toBeNull();
});

it('locks after time in the background, but never for being inactive', async () => {
  const biometrics = fakeBiometrics('passed', 'cancelled');
  await launchApp('/settings', { member: { ...ADA, role: 'moderator' }, services: { biometrics } });

  const toggle = await screen.findByLabelText('Biometric unlock');
  await waitFor(() => expect(toggle).toBeEnabled());
  fireEvent(toggle, 'valueChange', true);
  await waitFor(() => expect(toggle).toBeChecked());

  spendTenMinutes('inactive');
  expect(await screen.findByText('Moderation')).toBeOnTheScreen();

  spendTenMinutes('background');
  const retry = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Moderation')).toBeNull();

  fireEvent.press(retry);
  expect(await screen.findByText('Moderation')).toBeOnTheScreen();
});
