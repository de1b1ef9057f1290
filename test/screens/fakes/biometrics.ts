import type { Biometrics } from '../../../mobile/src/lib/services/biometrics';

export function fakeBiometrics(): Biometrics {
  return { availability: async () => 'ready' };
}
