import { type Gunzip, Inflate, Unzip, UnzipPassThrough } from 'fflate';

import { FileFault } from './fault';
import type { PickedFile } from './pickedFile';

export const ZIP_MARK = 'PK\x03\x04';

const READ_AT_ONCE = 512 * 1024;

/** Deflate can swell a thousandfold, so this much is all that gets past a limit. */
const INFLATED_AT_ONCE = 8 * 1024;

const DEFLATED = 8;

function joined(pieces: Uint8Array[]): Uint8Array {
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

/** Leaves an entry deflated, so that one which is too large or damaged spoils no other. */
class StillDeflated extends UnzipPassThrough {
  static override compression = DEFLATED;
}

interface Entry {
  path: string;
  /** Throws if it is damaged, or larger than this. */
  unpack: (maxBytes: number) => Uint8Array;
}

interface Visitor {
  /** The most that is kept of an entry, which is 0 to pass over it. */
  maxBytesOf: (path: string) => number;
  /** Gives false to read no further. */
  visit: (entry: Entry) => Promise<boolean> | boolean;
  /** Throws to stop. */
  onRead?: (bytes: number) => Promise<void>;
}

/** Goes through a zip from its start, holding one piece of it and the entries that are wanted. */
export async function visitZip(zip: PickedFile, visitor: Visitor): Promise<void> {
  const ready: Entry[] = [];

  const unzip = new Unzip((entry) => {
    const kept = visitor.maxBytesOf(entry.name);
    const pieces: Uint8Array[] = [];
    let size = 0;

    function unpack(maxBytes: number): Uint8Array {
      if (size > Math.min(kept, maxBytes)) throw new FileFault('too_large');
      const packed = joined(pieces);

      return entry.compression === DEFLATED ? inflateUpTo(Inflate, packed, maxBytes) : packed;
    }

    entry.ondata = (error, piece, isLast) => {
      if (error) throw error;

      size += piece.length;
      if (size <= kept) pieces.push(piece);
      if (isLast && kept > 0) ready.push({ path: entry.name, unpack });
    };
    entry.start();
  });
  unzip.register(StillDeflated);

  for (let at = 0; at < zip.size; at += READ_AT_ONCE) {
    const end = Math.min(at + READ_AT_ONCE, zip.size);
    unzip.push(await zip.slice(at, end));

    for (const entry of ready.splice(0)) {
      if (!(await visitor.visit(entry))) return;
    }

    await visitor.onRead?.(end);
  }

  // Throws for an archive that was cut short, whose earlier entries have been read by now.
  unzip.push(new Uint8Array(), true);
}
