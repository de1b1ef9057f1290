import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { finished } from 'node:stream/promises';

import { OSMTransform } from 'osm-pbf-parser-node';

export type Tags = Partial<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags?: Tags;
}

/** The file's header comes first, and has no type. */
type Element = OsmNode | OsmWay | OsmRelation | { type?: undefined };

const CHUNK_BYTES = 256 * 1024;
const SIGNATURE = 'OSMHeader';

/** Runs a step of the parser, whose own errors say only "input format error". */
async function parsing<Result>(step: () => Result): Promise<Awaited<Result>> {
  try {
    return await step();
  } catch (cause) {
    throw new Error('The file is damaged or cut short. Download it again', { cause });
  }
}

/** The elements of a PBF file, a block at a time. */
export async function* blocksOf(
  path: string,
  onProgress: (share: number) => void,
): AsyncGenerator<Element[]> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Error('There is no such file');
  if (file.size === 0) throw new Error('The file is empty');

  const input = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  const parser = new OSMTransform();
  const nextBlock = (): Promise<Element[] | null> => parsing(() => parser.read());
  let bytes = 0;

  // Fed by hand: the parser throws on a damaged block, and in a pipe nothing could catch that.
  for await (const chunk of input as AsyncIterable<Buffer>) {
    if (bytes === 0 && !chunk.subarray(0, 32).includes(SIGNATURE)) {
      throw new Error('This is not an OpenStreetMap extract in the PBF format (.osm.pbf)');
    }

    await parsing(() => parser.write(chunk));
    for (let block = await nextBlock(); block; block = await nextBlock()) yield block;

    bytes += chunk.length;
    onProgress(bytes / file.size);
  }

  await parsing(() => finished(parser.end().resume()));
}
