import { Gunzip } from 'fflate';

import type { FoundClimb } from '../found';
import type { OnProgress } from '../inSteps';
import { IMPORT_ROWS_MAX } from '../limits';
import type { Table } from '../tables/table';
import { FileFault, type FileFaultCode } from './fault';
import type { Format } from './format';
import { ownExportFormat } from './ownExport';
import { beginsWith, type PickedFile } from './pickedFile';
import { textFormat } from './text';
import { inflateUpTo, visitZip, ZIP_MARK } from './unpack';
import { workbookFormat } from './workbook';

const GZIP_MARK = '\x1f\x8b';
const GZIP_ENDING = /\.gz$/i;

/** What macOS puts beside each file that it zips. */
const MAC_SHADOW = /(?:^|\/)\._/;

/** What a set of files holds. One that cannot be read stops no other. */
export interface Reading {
  tables: Table[];
  climbs: FoundClimb[];
  faults: { file: string; code: FileFaultCode }[];
}

interface Options {
  /** Tried before the formats of tables and exports. */
  formats?: Format[];
  onProgress?: OnProgress;
}

/** Carries what `onProgress` threw past the handling of a file's own faults. */
class Stopped extends Error {}

class FileReading {
  readonly found: Reading = { tables: [], climbs: [], faults: [] };
  private readonly formats: Format[];
  private readonly fileCounts = new Map<Format, number>();
  private bytesDone = 0;
  private bytesOfFile = 0;
  private rowCount = 0;

  constructor(
    private readonly bytesInAll: number,
    private readonly options: Options,
  ) {
    this.formats = [...(options.formats ?? []), ownExportFormat, workbookFormat, textFormat];
  }

  async add(file: PickedFile): Promise<void> {
    await this.notingFaults(file.name, async () => {
      const name = file.name.replace(GZIP_ENDING, '');
      const format = this.formats.find(({ names }) => names.test(name)) ?? textFormat;

      if (format === textFormat && beginsWith(await file.slice(0, 4), ZIP_MARK)) {
        return this.readArchive(file);
      }

      if (!this.hasRoomFor(format)) return;
      if (file.size > format.maxBytes) throw new FileFault('too_large');
      await this.read(format, await file.slice(0, file.size), file.name);
    });

    this.bytesDone += file.size;
    await this.report(0);
  }

  private async readArchive(zip: PickedFile): Promise<void> {
    const formatOf = (path: string): Format | undefined =>
      MAC_SHADOW.test(path)
        ? undefined
        : this.formats.find(({ inArchives }) => inArchives?.test(path.replace(GZIP_ENDING, '')));
    let entries = 0;

    await visitZip(zip, {
      maxBytesOf: (path) => formatOf(path)?.maxBytes ?? 0,
      onRead: (bytes) => this.report(bytes),
      visit: async ({ path, unpack }) => {
        const format = formatOf(path) ?? textFormat;
        entries += 1;

        await this.notingFaults(path, async () => {
          if (this.hasRoomFor(format)) await this.read(format, unpack(format.maxBytes), path);
        });
        await this.report();

        return !format.endsArchive;
      },
    });

    if (entries === 0) throw new FileFault('other_format');
  }

  private hasRoomFor(format: Format): boolean {
    const { limit } = format;
    const count = this.fileCounts.get(format) ?? 0;

    this.fileCounts.set(format, count + 1);
    if (count === limit?.files) throw new FileFault(limit.fault);

    return !limit || count < limit.files;
  }

  private async read(format: Format, given: Uint8Array, file: string): Promise<void> {
    const isGzip = beginsWith(given, GZIP_MARK);
    const bytes = isGzip ? inflateUpTo(Gunzip, given, format.maxBytes) : given;
    if (bytes.length === 0) throw new FileFault('empty');

    const { tables = [], climbs = [] } = await format.read(bytes, file, () => this.report());
    const rowCount = tables.reduce((sum, { rows }) => sum + rows.length, this.rowCount);
    if (rowCount > IMPORT_ROWS_MAX) throw new FileFault('too_many_rows');

    this.rowCount = rowCount;
    tables.forEach((table) => this.found.tables.push(table));
    climbs.forEach((climb) => this.found.climbs.push(climb));
  }

  private async notingFaults(file: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (error instanceof Stopped) throw error;

      this.found.faults.push({ file, code: error instanceof FileFault ? error.code : 'damaged' });
    }
  }

  private async report(bytesOfFile = this.bytesOfFile): Promise<void> {
    this.bytesOfFile = bytesOfFile;

    try {
      await this.options.onProgress?.((this.bytesDone + bytesOfFile) / (this.bytesInAll || 1));
    } catch (cause) {
      throw new Stopped('The reading was stopped', { cause });
    }
  }
}

export async function readFiles(files: PickedFile[], options: Options = {}): Promise<Reading> {
  const bytesInAll = files.reduce((sum, { size }) => sum + size, 0);
  const reading = new FileReading(bytesInAll, options);

  for (const file of files) await reading.add(file);

  return reading.found;
}
