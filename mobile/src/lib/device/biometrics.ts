import { hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '../services/biometrics';

export const biometrics: Biometrics = {
  async availability() {
    if (!(await hasHardwareAsync())) return 'no_hardware';

    return (await isEnrolledAsync()) ? 'ready' : 'not_enrolled';
  },
};
