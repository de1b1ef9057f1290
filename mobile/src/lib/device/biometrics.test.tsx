import {
  authenticateAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  type LocalAuthenticationResult,
} from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const REQUEST = { title: 'Unlock Cengia', cancelLabel: 'Cancel', allowPasscode: false };

it.each([
  [true, true, 'ready'],
  [true, false, 'not_enrolled'],
  [false, false, 'no_hardware'],
])('reads hardware %s and enrolment %s as %s', async (hardware, enrolled, availability) => {
  jest.mocked(hasHardwareAsync).mockResolvedValue(hardware);
  jest.mocked(isEnrolledAsync).mockResolvedValue(enrolled);

  expect(await biometrics.availability()).toBe(availability);
});

// Every code in the library's Swift and Kotlin sources.
it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'interrupted'],
  ['app_cancel', 'interrupted'],
  ['timeout', 'interrupted'],
  ['authentication_failed', 'failed'],
  ['invalid_context', 'failed'],
  ['lockout', 'failed'],
  ['missing_usage_description', 'failed'],
  ['no_space', 'failed'],
  ['not_available', 'failed'],
  ['not_enrolled', 'failed'],
  ['passcode_not_set', 'failed'],
  ['unable_to_process', 'failed'],
  ['user_fallback', 'failed'],
  ['unknown', 'failed'],
  ['unknown: -1004, User interaction is required.', 'failed'],
  [null, 'failed'],
])('reads the error %j as %s', async (error, outcome) => {
  const result = { success: false, error } as LocalAuthenticationResult;
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await biometrics.prompt(REQUEST)).toBe(outcome);
});

it.each([
  [false, { disableDeviceFallback: true, fallbackLabel: '' }],
  [true, { disableDeviceFallback: false }],
])('passes the owner, with the passcode allowed: %s', async (allowPasscode, options) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await biometrics.prompt({ ...REQUEST, allowPasscode })).toBe('passed');
  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock Cengia',
    cancelLabel: 'Cancel',
    ...options,
  });
});

it('lets nobody in when the native side throws', async () => {
  jest.mocked(hasHardwareAsync).mockRejectedValue(new Error('The React context was lost'));
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('There is no activity'));

  expect(await biometrics.availability()).toBe('no_hardware');
  expect(await biometrics.prompt(REQUEST)).toBe('failed');
});
