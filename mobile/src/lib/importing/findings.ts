import { CONDITIONS } from '@cengia/core/conditions';
import {
  type ConditionNames,
  type OnProgress,
  type PickedFile,
  readFiles,
  type Reading,
  readTable,
  type Roles,
  stretch,
  type TableClimb,
  type TableReading,
} from '@cengia/core/importing';
import { recordingFormat } from '@cengia/core/recordings';
import type { Route } from '@cengia/core/routes';

import { conditions } from '@/src/lib/i18n/text/conditions';

import type { PhotoCopies } from './photoCopies';

/** An export is in the language of the phone that made it. */
const conditionNames: ConditionNames = new Map(
  Object.values(conditions).flatMap(({ name }) =>
    CONDITIONS.map((condition) => [name[condition].toLowerCase(), condition]),
  ),
);

export interface FoundTable extends TableReading {
  isChosen: boolean;
}

/** All that was read in some files. */
export interface Findings extends Omit<Reading, 'tables'> {
  names: string[];
  tables: FoundTable[];
  photos: PhotoCopies;
}

export async function readFindings(
  files: PickedFile[],
  routes: readonly Route[],
  photos: PhotoCopies,
  onProgress?: OnProgress,
): Promise<Findings> {
  const reading = await readFiles(files, {
    formats: [recordingFormat(routes), photos.format],
    onProgress: stretch(onProgress, 0, 0.5),
  });
  const share = 0.5 / reading.tables.length;
  const tables: FoundTable[] = [];

  for (const [at, table] of reading.tables.entries()) {
    const options = {
      routes,
      conditionNames,
      onProgress: stretch(onProgress, 0.5 + at * share, 0.5 + (at + 1) * share),
    };

    tables.push({ ...(await readTable(table, options)), isChosen: !table.isHidden });
  }

  return { ...reading, tables, photos, names: files.map(({ name }) => name) };
}

/** What the member has said of a table. */
export interface TableChoice {
  found: FoundTable;
  isChosen: boolean;
  roles: Roles;
}

export async function readAgain(
  findings: Findings,
  choices: TableChoice[],
  routes: readonly Route[],
  onProgress: OnProgress,
): Promise<Findings> {
  const tables: FoundTable[] = [];

  for (const { found, isChosen, roles } of choices) {
    const isCorrected = roles !== found.layout.roles;
    const options = { routes, conditionNames, roles, onProgress };

    tables.push({ ...(isCorrected ? await readTable(found.table, options) : found), isChosen });
  }

  return { ...findings, tables };
}

/** Recordings and exports come first: where a table tells of the same day, they know more. */
export function climbsOf({ climbs, tables }: Findings): TableClimb[] {
  return [...climbs, ...tables.flatMap((table) => (table.isChosen ? table.climbs : []))];
}
