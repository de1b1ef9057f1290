/** A hint only: "online" can still mean one bar that carries nothing. */
export interface Connection {
  isOnline: () => boolean;
  /** Calls the listener at each change, until the returned function is called. */
  subscribe: (listener: () => void) => () => void;
}
