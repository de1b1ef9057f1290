// The FIT library reads a file in one go, which for a long day holds the screen. So the file is cut
// between messages into small files, each of which repeats the definitions that are then in force.
import { beginsWith, FileFault, joined } from '../../importing';

const PIECE_BYTES = 64 * 1024;

const [DATA_SIZE_AT, MARK_AT] = [4, 8];
const CHECKSUM = new Uint8Array(2);

// The bits of a message's first byte.
const [HAS_SHORT_TIME, IS_DEFINITION, HAS_DEVELOPER_FIELDS] = [0x80, 0x40, 0x20];

const TIME_FIELD = 253;

interface Definition {
  bytes: Uint8Array;
  /** Of a message that follows it, after the first byte. */
  messageLength: number;
  /** The size of its time, if that is its first field. A message with a short time leaves it out. */
  timeLength: number;
}

export function isFit(bytes: Uint8Array): boolean {
  return beginsWith(bytes.subarray(MARK_AT), '.FIT');
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** It has one list of fields or two: a count, and for each field a number, a size and a type. */
function definitionAt(data: Uint8Array, start: number): Definition {
  const view = viewOf(data);
  let [at, messageLength] = [start + 5, 0];

  for (let lists = view.getUint8(start) & HAS_DEVELOPER_FIELDS ? 2 : 1; lists > 0; lists -= 1) {
    const end = at + 1 + 3 * view.getUint8(at);
    for (at += 1; at < end; at += 3) messageLength += view.getUint8(at + 1);
  }

  const bytes = data.subarray(start, at);

  return { bytes, messageLength, timeLength: bytes[6] === TIME_FIELD ? Number(bytes[7]) : 0 };
}

function fileOf(header: Uint8Array, messages: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const file = joined([header, ...messages, CHECKSUM]);
  viewOf(file).setUint32(DATA_SIZE_AT, file.length - header.length - CHECKSUM.length, true);

  return file;
}

function* piecesOfOne(header: Uint8Array, data: Uint8Array): Generator<Uint8Array<ArrayBuffer>> {
  const definitions = new Map<number, Definition>();
  let [inForce, start, at]: [Uint8Array[], number, number] = [[], 0, 0];

  while (at < data.length) {
    const first = Number(data[at]);
    const isShort = (first & HAS_SHORT_TIME) !== 0;

    if (!isShort && first & IS_DEFINITION) {
      const definition = definitionAt(data, at);
      definitions.set(first & 15, definition);
      at += definition.bytes.length;
      continue;
    }

    const definition = definitions.get(isShort ? (first >> 5) & 3 : first & 15);
    if (!definition) throw new FileFault('damaged');

    // A short time counts from the last whole one, so a piece begins with a whole one.
    if (at - start >= PIECE_BYTES && !isShort && definition.timeLength > 0) {
      yield fileOf(header, [...inForce, data.subarray(start, at)]);
      [inForce, start] = [[...definitions.values()].map(({ bytes }) => bytes), at];
    }

    at += 1 + definition.messageLength - (isShort ? definition.timeLength : 0);
  }

  yield fileOf(header, [...inForce, data.subarray(start)]);
}

/** A watch can chain several files, as when a chest strap adds its own. Each has its pieces. */
export function* fitFilesIn(bytes: Uint8Array): Generator<Iterable<Uint8Array<ArrayBuffer>>> {
  for (let rest = bytes; isFit(rest);) {
    const header = rest.subarray(0, rest[0]);
    const end = header.length + viewOf(rest).getUint32(DATA_SIZE_AT, true);
    if (end > rest.length) throw new FileFault('damaged');

    yield piecesOfOne(header, rest.subarray(header.length, end));

    // Some leave out the checksum.
    rest = rest.subarray(isFit(rest.subarray(end)) ? end : end + CHECKSUM.length);
  }
}
