import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics, PromptOutcome } from '@/src/lib/services/biometrics';

/** Any other code is a failure. The native side sends more of them than the library's type names. */
const MILD_ERRORS = new Map<string, PromptOutcome>([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'interrupted'],
  ['app_cancel', 'interrupted'],
  ['timeout', 'interrupted'],
]);

export const biometrics: Biometrics = {
  async availability() {
    try {
      // iOS answers the same when the person has refused this app the use of Face ID.
      if (!(await hasHardwareAsync())) return 'no_hardware';

      return (await isEnrolledAsync()) ? 'ready' : 'not_enrolled';
    } catch {
      return 'no_hardware';
    }
  },

  async prompt({ title, cancelLabel, allowPasscode }) {
    try {
      const result = await authenticateAsync({
        promptMessage: title,
        cancelLabel,
        disableDeviceFallback: !allowPasscode,
        // An empty label hides iOS's passcode button, which would lead nowhere.
        ...(!allowPasscode && { fallbackLabel: '' }),
      });

      return result.success ? 'passed' : (MILD_ERRORS.get(result.error) ?? 'failed');
    } catch {
      return 'failed';
    }
  },
};
