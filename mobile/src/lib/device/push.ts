import type { PushService } from '../services/push';

export const push: PushService = {
  register: () => Promise.resolve(),
  onMessage: () => () => undefined,
};
