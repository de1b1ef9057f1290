import type { PushService } from '@/src/lib/services/push';

/** Cengia has no push vendor: on a phone nothing is registered, and notices come only by sync. */
export const push: PushService = {
  register: () => Promise.resolve(),
  onMessage: () => () => undefined,
};
