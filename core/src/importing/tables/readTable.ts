import type { Route } from '../../routes';
import type { FoundClimb, KnownDate, Source } from '../found';
import { mapInSteps, type OnProgress, stretch } from '../inSteps';
import { catalogueIndexOf } from '../matching/catalogueIndex';
import { type ConditionNames, cut, detailsOf, ownRouteOf } from './details';
import { gatherEvidence } from './evidence';
import { judgeRows } from './judgeRows';
import { type Layout, layoutOf, type Roles } from './layout';
import { asOwnLogbook } from './ownLogbook';
import { type PlacedRow, placeRows } from './placeRows';
import { type Row, rowsOf } from './row';
import { type DayOrder, provenOrder, readsEitherWay, settleDate } from './settleDate';
import type { Table } from './table';
import type { WrittenDate } from './writtenDate';

const QUOTED_LENGTH = 90;

export interface TableClimb extends FoundClimb {
  /** Where the table does not show which comes first. Until that is told, `date` is the year. */
  eitherWay?: Record<DayOrder, KnownDate>;
  /** The path of its recording, in Strava's archive. */
  recording?: string;
}

export interface TableReading {
  table: Table;
  layout: Layout;
  climbs: TableClimb[];
}

interface Options {
  /** The routes that can be logged. */
  routes: readonly Route[];
  conditionNames?: ConditionNames;
  /** The member's correction of the columns. */
  roles?: Roles;
  onProgress?: OnProgress;
}

function sourceOf({ file, sheet }: Table, row: Row): Source {
  const main = [row.cell('route'), row.all('place')[0], row.cell('date')];
  const text = (row.cell('route') ? main : row.cells).filter(Boolean).join(', ');

  return { file, sheet, row: row.number, text: cut(text.replace(/\s+/g, ' '), QUOTED_LENGTH) };
}

/** One day past the twelfth settles it for the table, unless another says the opposite. */
function orderOf(dates: WrittenDate[]): DayOrder | undefined {
  const [order, opposite] = new Set(
    dates.flatMap((date) => (date.year && provenOrder(date)) || []),
  );

  return opposite ? undefined : order;
}

function datedBy(written: WrittenDate, order?: DayOrder): Pick<TableClimb, 'date' | 'eitherWay'> {
  const date = settleDate(written, order);
  if (order || !date || !readsEitherWay(written)) return { date };

  const eitherWay = {
    dayFirst: settleDate(written, 'dayFirst'),
    monthFirst: settleDate(written, 'monthFirst'),
  };

  return { date, eitherWay };
}

/** Each row's climbs, or why it has none. */
export async function readTable(table: Table, options: Options): Promise<TableReading> {
  const { routes, roles, conditionNames, onProgress } = options;
  const index = catalogueIndexOf(routes);
  const layout = { ...layoutOf(table, index), ...(roles && { roles }) };

  const rows = await rowsOf(table, layout, stretch(onProgress, 0, 0.2));
  const placed = placeRows(table, layout, rows, index);
  const entries = placed.filter(({ omission }) => !omission);
  const entryRows = entries.map(({ row }) => row);

  const evidence = await gatherEvidence(entries, index, stretch(onProgress, 0.2, 0.85));
  const verdicts = judgeRows(table, layout, evidence);
  const order = orderOf(entries.flatMap(({ dates }) => dates));
  const ratesHigher = entryRows.some((row) => parseInt(row.cell('rating'), 10) > 5);
  const exactly = layout.maker === 'cengia' ? asOwnLogbook(entryRows, routes) : undefined;

  function climbsOf({ row, dates, omission }: PlacedRow): TableClimb[] {
    const common = {
      source: sourceOf(table, row),
      details: detailsOf(row, {
        inSeconds: layout.maker === 'strava',
        ratesHigher,
        conditionNames,
      }),
      asOwn: ownRouteOf(row),
      recording: row.cell('recording'),
    };

    const found = verdicts.get(row) ?? [{ is: 'leftOut', reason: omission ?? 'heading' }];
    const certain =
      found.length > 1 && row.line.hasOtherDay ? dates.map(({ year }) => ({ year })) : dates;

    return found
      .flatMap((verdict) =>
        certain.map((written) => ({ ...common, verdict, ...datedBy(written, order) })),
      )
      .map((climb) => (exactly && !omission ? exactly(row, climb) : climb));
  }

  const climbs = await mapInSteps(placed, climbsOf, stretch(onProgress, 0.85, 1));

  return { table, layout, climbs: climbs.flat() };
}
