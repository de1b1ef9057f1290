import type { Locator } from '../../../mobile/src/lib/services/locator';

/** Nobody has been asked yet. Once they are, they agree, and no fix ever comes. */
export function fakeLocator(changes: Partial<Locator> = {}): Locator {
  return {
    access: async () => 'unasked',
    ask: async () => 'granted',
    lastPosition: async () => null,
    newPosition: async () => null,
    watchPosition: () => () => undefined,
    watchHeading: () => () => undefined,
    ...changes,
  };
}
