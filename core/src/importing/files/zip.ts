// fflate reads a zip's index only with all of the file in memory. Its streaming reader guesses where
// an entry ends, and is misled by four bytes that a photo can hold by chance and an inner zip does.
import { Inflate } from 'fflate';

import { MEGABYTE } from '../limits';
import { FileFault } from './fault';
import { inflateUpTo } from './inflate';
import type { PickedFile } from './pickedFile';
import { textOf } from './text';

export const ZIP_MARK = 'PK\x03\x04';

// The offsets below are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
const MARKS = { listed: 0x02014b50, end: 0x06054b50, zip64End: 0x07064b50 };
const LENGTHS = { local: 30, listed: 46, end: 22, zip64Locator: 20, zip64End: 56, comment: 0xffff };

/** Stands for a number that is too large for its place, and is given elsewhere. */
const IN_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;

const [STORED, DEFLATED] = [0, 8];

/** About 200,000 entries. */
const INDEX_MAX_BYTES = 32 * MEGABYTE;

export interface ZipEntry {
  path: string;
  packedSize: number;
  /** Throws if it is damaged, or larger than this. */
  unpack: (maxBytes: number) => Promise<Uint8Array>;
}

/** Little-endian numbers in a part of a file. */
class Fields {
  private readonly view: DataView;

  constructor(readonly bytes: Uint8Array) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  short(at: number): number {
    return this.view.getUint16(at, true);
  }

  long(at: number): number {
    return this.view.getUint32(at, true);
  }

  wide(at: number): number {
    return this.long(at) + this.long(at + 4) * 2 ** 32;
  }
}

async function fieldsAt(zip: PickedFile, start: number, length: number): Promise<Fields> {
  if (start + length > zip.size) throw new FileFault('damaged');

  return new Fields(await zip.slice(start, start + length));
}

async function readIndex(zip: PickedFile): Promise<Fields> {
  const tailLength = Math.min(zip.size, LENGTHS.zip64Locator + LENGTHS.end + LENGTHS.comment);
  const tail = await fieldsAt(zip, zip.size - tailLength, tailLength);

  let end = tailLength - LENGTHS.end;
  while (end >= 0 && tail.long(end) !== MARKS.end) end -= 1;
  if (end < 0) throw new FileFault('damaged');

  let [length, start] = [tail.long(end + 12), tail.long(end + 16)];
  const locator = end - LENGTHS.zip64Locator;

  if (locator >= 0 && tail.long(locator) === MARKS.zip64End) {
    const wideEnd = await fieldsAt(zip, tail.wide(locator + 8), LENGTHS.zip64End);
    [length, start] = [wideEnd.wide(40), wideEnd.wide(48)];
  }

  if (length > INDEX_MAX_BYTES) throw new FileFault('too_large');

  return fieldsAt(zip, start, length);
}

/** Gives each number that is passed to it, or the next from the entry's zip64 field. */
function widener(index: Fields, extrasAt: number): (number: number) => number {
  let taken = 0;

  return (number) => {
    if (number !== IN_ZIP64) return number;

    let at = extrasAt;
    while (index.short(at) !== ZIP64_FIELD) at += 4 + index.short(at + 2);

    return index.wide(at + 4 + 8 * taken++);
  };
}

function entryAt(zip: PickedFile, index: Fields, at: number): ZipEntry {
  const nameEnd = at + LENGTHS.listed + index.short(at + 28);
  const [hasPassword, method] = [index.short(at + 8) % 2 === 1, index.short(at + 10)];

  const widen = widener(index, nameEnd);
  const size = widen(index.long(at + 24));
  const packedSize = widen(index.long(at + 20));
  const start = widen(index.long(at + 42));

  async function unpack(maxBytes: number): Promise<Uint8Array> {
    if (hasPassword || (method !== STORED && method !== DEFLATED)) {
      throw new FileFault('other_format');
    }
    if (Math.max(size, packedSize) > maxBytes) throw new FileFault('too_large');

    const header = await fieldsAt(zip, start, LENGTHS.local);
    const dataAt = start + LENGTHS.local + header.short(26) + header.short(28);
    const { bytes } = await fieldsAt(zip, dataAt, packedSize);

    return method === DEFLATED ? inflateUpTo(Inflate, bytes, maxBytes) : bytes;
  }

  return { path: textOf(index.bytes.subarray(at + LENGTHS.listed, nameEnd)), packedSize, unpack };
}

/** What a zip holds, by its index. Nothing else of it is read until an entry is unpacked. */
export async function entriesOf(zip: PickedFile): Promise<ZipEntry[]> {
  const index = await readIndex(zip);
  const entries: ZipEntry[] = [];

  for (let at = 0; at < index.bytes.length && index.long(at) === MARKS.listed;) {
    entries.push(entryAt(zip, index, at));
    at += LENGTHS.listed + index.short(at + 28) + index.short(at + 30) + index.short(at + 32);
  }

  return entries;
}
