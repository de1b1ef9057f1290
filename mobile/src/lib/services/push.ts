/** Carries notices to the app while it is open. Sync fills the inbox without it. */
export interface PushService {
  /** Asks for the messages that are addressed to a token: the signed-in member's id. */
  register: (token: string) => Promise<void>;
  /** A message should fit `pushMessageSchema`. Gives the way to stop listening. */
  onMessage: (handler: (message: unknown) => void) => () => void;
}
