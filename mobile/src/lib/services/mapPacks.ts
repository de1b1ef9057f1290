import type { Bounds } from './map';

export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (share: number) => void;
}

/** Areas of the map that stay on the phone. */
export interface MapPacks {
  /** False in a build that has no map. */
  available: boolean;
  /** Downloads what is not there yet, and gives the area's size in bytes. */
  save: (name: string, bounds: Bounds, transfer: Transfer) => Promise<number>;
  /** Removes an area, whole or begun. One that is not there is no error. */
  remove: (name: string) => Promise<void>;
}
