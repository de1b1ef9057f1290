import type { Route } from '../../routes';
import type { FoundClimb, KnownDate, Source } from '../found';
import { nameIndexOf } from '../matching/nameIndex';
import { type ConditionNames, cut, detailsOf, ownRouteOf } from './details';
import { judgeRows } from './judgeRows';
import { type Layout, layoutOf, type Roles } from './layout';
import { type Row, rowsOf } from './row';
import { placeRows } from './sections';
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

export interface TableContext {
  /** The routes that can be logged. */
  routes: readonly Route[];
  conditionNames?: ConditionNames;
}

function sourceOf({ file, sheet }: Table, row: Row): Source {
  const main = [row.cell('route'), row.all('place')[0], row.cell('date')];
  const text = (row.cell('route') ? main : row.cells).filter(Boolean).join(', ');

  return { file, sheet, row: row.number, text: cut(text.replace(/\s+/g, ' '), QUOTED_LENGTH) };
}

/** One day past the twelfth settles it for the table, unless another says the opposite. */
function orderOf(dates: WrittenDate[]): DayOrder | undefined {
  const [order, opposite] = new Set(dates.flatMap((date) => provenOrder(date) ?? []));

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

/** Each row's climbs, or why it has none. `roles` is the member's correction of the columns. */
export function readTable(table: Table, context: TableContext, roles?: Roles): TableReading {
  const index = nameIndexOf(context.routes);
  const layout = { ...layoutOf(table, index), ...(roles && { roles }) };

  const placed = placeRows(table, layout, rowsOf(table, layout));
  const entries = placed.filter(({ omission }) => !omission);
  const verdicts = judgeRows(
    table,
    layout,
    entries.map(({ row }) => row),
    index,
  );
  const order = orderOf(entries.flatMap(({ dates }) => dates));

  const conventions = {
    ...context,
    isStrava: layout.isStrava,
    ratesHigher: entries.some(({ row }) => parseInt(row.cell('rating'), 10) > 5),
  };

  const climbs = placed.flatMap(({ row, dates, omission }): TableClimb[] => {
    const isEntry = !omission || omission === 'wish';
    const common = {
      source: sourceOf(table, row),
      ...(isEntry && { details: detailsOf(row, conventions), asOwn: ownRouteOf(row) }),
      recording: row.cell('recording'),
    };

    return (verdicts.get(row) ?? [{ is: 'leftOut', reason: omission ?? 'heading' }]).flatMap(
      (verdict) => dates.map((written) => ({ ...common, verdict, ...datedBy(written, order) })),
    );
  });

  return { table, layout, climbs };
}
