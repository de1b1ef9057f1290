import type { Spot } from '@cengia/core/distance';

export interface Position extends Spot {
  accuracyM: number | null;
  /** Above sea level. */
  altitudeM: number | null;
  takenAt: string;
}

export interface Heading {
  /** Where the top of the phone points, clockwise from north. */
  degrees: number;
  /** The compass doubts itself, as it does beside a steel cable. */
  rough: boolean;
}

/** `switchedOff` is for the whole phone, whatever this app is allowed. */
export type LocationAccess = 'granted' | 'unasked' | 'denied' | 'switchedOff';

/** The phone's receiver and compass. No call rejects, and only `ask` prompts. */
export interface Locator {
  access: () => Promise<LocationAccess>;
  ask: () => Promise<LocationAccess>;
  /** What the phone already knows, which may be old. It does not start the receiver. */
  lastPosition: () => Promise<Position | null>;
  /** One new fix, or null if none comes soon. */
  newPosition: () => Promise<Position | null>;
  /** Tells of each fix, however long the first takes. Gives the way to stop. */
  watchPosition: (listener: (position: Position) => void) => () => void;
  /** Silent on a phone with no compass. Android serves one watcher at a time. */
  watchHeading: (listener: (heading: Heading) => void) => () => void;
}
