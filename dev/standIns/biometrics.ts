import type { Biometrics } from '@cengia/mobile/src/lib/services/biometrics';

export const biometrics: Biometrics = { availability: () => Promise.resolve('ready') };
