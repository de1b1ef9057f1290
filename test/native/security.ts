import { createHash, randomFillSync } from 'node:crypto';

import { codedError } from './module';

interface PromptOptions {
  disableDeviceFallback: boolean;
}

/** LocalAuthenticationModule.swift and .kt. */
export class FakeAuthentication {
  /** What the person does at each prompt, in turn. After that they touch the sensor. */
  gestures: ('touch' | 'cancel' | 'passcode')[] = [];
  /** After too many wrong fingers. */
  lockedOut = false;
  prompts = 0;

  async hasHardwareAsync(): Promise<boolean> {
    return true;
  }

  async isEnrolledAsync(): Promise<boolean> {
    return true;
  }

  async authenticateAsync({ disableDeviceFallback }: PromptOptions): Promise<object> {
    this.prompts += 1;
    if (this.lockedOut && disableDeviceFallback) return { success: false, error: 'lockout' };

    const gesture = this.gestures.shift() ?? 'touch';
    if (gesture === 'cancel') return { success: false, error: 'user_cancel' };

    const success = gesture === 'touch' || !disableDeviceFallback;

    return { success, error: success ? null : 'user_fallback' };
  }
}

/** SecureStoreModule.swift and .kt. */
export class FakeKeychain {
  readonly AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

  readonly items = new Map<string, { value: string; keychainAccessible?: number }>();
  phoneLocked = false;

  async setValueWithKeyAsync(value: string, key: string, options: object): Promise<void> {
    this.items.set(key, { value, ...options });
  }

  async getValueWithKeyAsync(key: string): Promise<string | null> {
    const item = this.items.get(key);
    const needsUnlock = item?.keychainAccessible !== this.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

    if (item && needsUnlock && this.phoneLocked) {
      throw codedError('ERR_KEY_CHAIN', 'User interaction is not allowed.');
    }

    return item?.value ?? null;
  }

  async deleteValueWithKeyAsync(key: string): Promise<void> {
    this.items.delete(key);
  }
}

export const fakeCrypto = {
  getRandomValues: (array: Uint8Array): unknown => randomFillSync(array),
  digestStringAsync: async (algorithm: string, text: string, as: { encoding: 'hex' | 'base64' }) =>
    createHash(algorithm).update(text).digest(as.encoding),
};
