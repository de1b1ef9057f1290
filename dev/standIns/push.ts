import type { News, Notice } from '@cengia/core/inbox';
import type { PushService } from '@cengia/mobile/src/lib/services/push';

// A channel reaches from the desk into the app's frame.
export const PUSH_CHANNEL = 'preview.push';

const TEST_NEWS: News = { kind: 'photo_liked', photoId: 'test', routeId: 'it-brigata-tridentina' };

let registeredToken: string | undefined;

/** Addresses each notice on the channel to whoever registered last. */
export const push: PushService = {
  async register(token) {
    registeredToken = token;
  },

  onMessage(handler) {
    const channel = new BroadcastChannel(PUSH_CHANNEL);
    channel.onmessage = ({ data }) => handler({ to: registeredToken, notice: data });

    return () => channel.close();
  },
};

/** Sends a test notice to the inbox of the member who is signed in. */
export function sendTestPush(): void {
  const channel = new BroadcastChannel(PUSH_CHANNEL);

  channel.postMessage({
    id: crypto.randomUUID(),
    news: TEST_NEWS,
    actorName: 'Test sender',
    read: false,
    createdAt: new Date().toISOString(),
  } satisfies Notice);
  channel.close();
}
