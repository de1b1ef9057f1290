import { bundledRoutes } from '@cengia/core/catalogue';
import { localDay } from '@cengia/core/days';
import {
  type DayOrder,
  type PickedFile,
  readFiles,
  type Reading,
  readTable,
  type Review,
  type ReviewItem,
  reviewOf,
} from '@cengia/core/importing';
import { recordingFormat } from '@cengia/core/recordings';

const byId = new Map(bundledRoutes.map((route) => [route.id, route]));

export interface ProposedRow {
  /** Its number, after its sheet's name in a workbook. A recording has its file's name. */
  row: string;
  /** A route's id, `ask`, `own route` or `skip`. */
  result: string;
  date: string;
}

function rowOf({ source: { file, sheet, row }, verdict, date }: ReviewItem): ProposedRow {
  const place = sheet === undefined ? String(row ?? file) : `${sheet}!${row}`;

  switch (verdict.is) {
    case 'route':
      return { row: place, result: verdict.routeId, date };
    case 'doubtful':
      return { row: place, result: 'ask', date };
    case 'own':
      return { row: place, result: 'own route', date };
    case 'leftOut':
      return { row: place, result: 'skip', date: '' };
  }
}

/** What the app proposes for some files, to a member with an empty logbook. */
export async function propose(
  files: PickedFile[],
  dayOrder?: DayOrder,
): Promise<Review & Pick<Reading, 'faults'> & { rows: ProposedRow[] }> {
  const { tables, climbs, faults } = await readFiles(files, {
    formats: [recordingFormat(bundledRoutes)],
  });

  const shown = tables.filter(({ isHidden }) => !isHidden);
  const readings = await Promise.all(
    shown.map((table) => readTable(table, { routes: bundledRoutes })),
  );
  const inTables = readings.flatMap((reading) => reading.climbs);

  const review = reviewOf(
    [...climbs, ...inTables],
    { dayOrder, verdicts: {} },
    { byId, logbook: [], today: localDay(new Date()) },
  );

  return { ...review, faults, rows: review.items.map(rowOf) };
}
