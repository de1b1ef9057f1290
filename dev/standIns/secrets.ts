import type { Secrets } from '@cengia/mobile/src/lib/services/secrets';

export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(`keychain.${key}`),
  set: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
  remove: async (key) => localStorage.removeItem(`keychain.${key}`),
};
