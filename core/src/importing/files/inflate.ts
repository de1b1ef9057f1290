import type { Gunzip, Inflate } from 'fflate';

import { FileFault } from './fault';

/** Deflate can swell a thousandfold, so this much is all that gets past a limit. */
const INFLATED_AT_ONCE = 8 * 1024;

export function joined(pieces: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(pieces.reduce((sum, { length }) => sum + length, 0));
  let at = 0;

  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }

  return whole;
}

/** Stops as soon as the result passes the limit, whatever size the file claims. */
export function inflateUpTo(
  Inflater: typeof Inflate | typeof Gunzip,
  packed: Uint8Array,
  maxBytes: number,
): Uint8Array {
  const pieces: Uint8Array[] = [];
  let size = 0;

  const inflater = new Inflater((piece) => {
    pieces.push(piece);
    size += piece.length;
  });

  for (let at = 0; at < packed.length; at += INFLATED_AT_ONCE) {
    const end = at + INFLATED_AT_ONCE;

    inflater.push(packed.subarray(at, end), end >= packed.length);
    if (size > maxBytes) throw new FileFault('too_large');
  }

  return joined(pieces);
}
