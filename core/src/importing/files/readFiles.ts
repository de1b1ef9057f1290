import { Gunzip } from 'fflate';

import type { Exported } from '../belongings/exported';
import type { FoundClimb } from '../found';
import type { OnProgress } from '../inSteps';
import { IMPORT_ROWS_MAX, MEGABYTE } from '../limits';
import type { Table } from '../tables/table';
import { FileFault, type FileFaultCode } from './fault';
import type { Format } from './format';
import { inflateUpTo } from './inflate';
import { ownExportFormat } from './ownExport';
import { beginsWith, fileOf, type PickedFile } from './pickedFile';
import { textFormat } from './text';
import { workbookFormat } from './workbook';
import { entriesOf, ZIP_MARK } from './zip';

const GZIP_MARK = '\x1f\x8b';
const GZIP_ENDING = /\.gz$/i;

/** What macOS puts beside each file that it zips. */
const MAC_SHADOW = /(?:^|\/)\._/;

/** A zip inside a zip is held in memory. */
const INNER_ZIP_MAX_BYTES = 100 * MEGABYTE;

/** What a set of files holds. One that cannot be read stops no other. */
export interface Reading {
  tables: Table[];
  climbs: FoundClimb[];
  /** What each of our own exports holds beside its climbs. */
  exports: Exported[];
  faults: { file: string; code: FileFaultCode }[];
}

interface Options {
  /** Tried before the formats of tables and exports. */
  formats?: Format[];
  onProgress?: OnProgress;
}

/** A picked file or an entry of an archive, which is yet to be read. */
interface Item {
  path: string;
  /** Its own name, or its archive's. */
  pickedAs: string;
  /** A zip in an archive has none. */
  format: Format | null;
  size: number;
  bytes: (maxBytes: number) => Promise<Uint8Array>;
}

/** Carries what `onProgress` threw past the handling of a file's own faults. */
class Stopped extends Error {}

class FileReading {
  readonly found: Reading = { tables: [], climbs: [], exports: [], faults: [] };
  private readonly formats: Format[];
  private readonly fileCounts = new Map<Format, number>();
  private share = 0;
  private rowCount = 0;

  constructor(private readonly options: Options) {
    this.formats = [...(options.formats ?? []), ownExportFormat, workbookFormat, textFormat];
  }

  async readAll(files: PickedFile[]): Promise<void> {
    const listed: Item[][] = [];

    for (const file of files) {
      await this.notingFaults(file.name, async () => listed.push(await this.itemsOf(file)));
    }

    const items = this.withinLimits(listed.flat());
    const sizeInAll = items.reduce((sum, { size }) => sum + size, 0) || 1;

    for (const item of items) {
      await this.notingFaults(item.path, () =>
        item.format ? this.read(item, item.format) : this.readInnerZip(item),
      );
      this.share = Math.min(1, this.share + item.size / sizeInAll);
      await this.report();
    }
  }

  private async itemsOf(file: PickedFile): Promise<Item[]> {
    const { name, size } = file;
    const bareName = name.replace(GZIP_ENDING, '');
    const format = this.formats.find(({ names }) => names?.test(bareName)) ?? textFormat;

    if (format === textFormat && beginsWith(await file.slice(0, 4), ZIP_MARK)) {
      return this.itemsInArchive(file);
    }

    if (size > format.maxBytes) throw new FileFault('too_large');

    return [{ path: name, pickedAs: name, format, size, bytes: () => file.slice(0, size) }];
  }

  private async itemsInArchive(zip: PickedFile): Promise<Item[]> {
    const items = (await entriesOf(zip)).flatMap(({ path, packedSize, unpack }): Item[] => {
      const barePath = path.replace(GZIP_ENDING, '');
      const format = this.formats.find(({ inArchives }) => inArchives?.test(barePath)) ?? null;
      const isWanted = (format !== null || /\.zip$/i.test(path)) && !MAC_SHADOW.test(path);

      return isWanted
        ? [{ path, pickedAs: zip.name, format, size: packedSize, bytes: unpack }]
        : [];
    });
    if (items.length === 0) throw new FileFault('other_format');

    return items;
  }

  /** Files are counted before any is read, so that too many are refused at once. */
  private withinLimits(items: Item[]): Item[] {
    let kept = items;

    for (const format of this.formats) {
      const { limit } = format;
      const its = items.filter((item) => item.format === format);
      const count = (this.fileCounts.get(format) ?? 0) + its.length;

      if (!limit || count <= limit.files) {
        this.fileCounts.set(format, count);
        continue;
      }

      kept = kept.filter((item) => item.format !== format);
      for (const file of new Set(its.map(({ pickedAs }) => pickedAs))) {
        this.found.faults.push({ file, code: limit.fault });
      }
    }

    return kept;
  }

  /** Garmin gives each activity, and each part of its whole export, as a zip of its own. */
  private async readInnerZip({ path, size, bytes }: Item): Promise<void> {
    if (size > INNER_ZIP_MAX_BYTES) throw new FileFault('inner_zip');

    const zip = fileOf(path, await bytes(INNER_ZIP_MAX_BYTES));

    for (const item of this.withinLimits(await this.itemsInArchive(zip))) {
      await this.notingFaults(item.path, async () => {
        if (!item.format) throw new FileFault('inner_zip');
        await this.read(item, item.format);
      });
      await this.report();
    }
  }

  private async read(item: Item, format: Format): Promise<void> {
    const given = await item.bytes(format.maxBytes);
    const isGzip = beginsWith(given, GZIP_MARK);
    const bytes = isGzip ? inflateUpTo(Gunzip, given, format.maxBytes) : given;
    if (bytes.length === 0) throw new FileFault('empty');

    const contents = await format.read(bytes, item.path, () => this.report());
    const { tables = [], climbs = [], exported } = contents;
    const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, this.rowCount);
    if (rowCount > IMPORT_ROWS_MAX) throw new FileFault('too_many_rows');

    this.rowCount = rowCount;
    tables.forEach((table) => this.found.tables.push(table));
    climbs.forEach((climb) => this.found.climbs.push(climb));
    if (exported) this.found.exports.push(exported);
  }

  private async notingFaults(file: string, work: () => Promise<unknown>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (error instanceof Stopped) throw error;

      this.found.faults.push({ file, code: error instanceof FileFault ? error.code : 'damaged' });
    }
  }

  private async report(): Promise<void> {
    try {
      await this.options.onProgress?.(this.share);
    } catch (cause) {
      throw new Stopped('The reading was stopped', { cause });
    }
  }
}

export async function readFiles(files: PickedFile[], options: Options = {}): Promise<Reading> {
  const reading = new FileReading(options);
  await reading.readAll(files);

  return reading.found;
}
