import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { Secrets } from '@/src/lib/services/secrets';

/** iOS can start the app while the phone is locked, and no backup may carry a sign-in away. */
const STAYS_HERE = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  // A damaged entry would stop every launch. Signing in again replaces it, and loses nothing.
  get: (key) => getItemAsync(key).catch(() => null),
  set: (key, value) => setItemAsync(key, value, STAYS_HERE),
  remove: deleteItemAsync,
};
