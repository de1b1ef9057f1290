import { durationsOf, MARKS } from '@cengia/core/checkins';
import { type Cell, entriesOf, type Entry, toSpreadsheet } from '@cengia/core/logbook';

import type { ExportContext, Exporter } from './exporter';

const COLUMNS = [
  'date',
  'route',
  'region',
  'country',
  'grade',
  'gain',
  'highest',
  'rating',
  'conditions',
  'note',
  'imported',
  ...MARKS,
  'duration',
  'partners',
  'private',
  'ownRoute',
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], Cell>>;

function rowOf({ type, climb, route, when }: Entry, { t }: ExportContext): Cell[] {
  const yesOrNo = (isSo: boolean): string => t(isSo ? 'account.export.yes' : 'account.export.no');

  const ofItsType: Cells =
    type === 'checkIn'
      ? {
          route: route?.name ?? climb.routeId,
          region: route?.region,
          country: route?.country,
          conditions: climb.conditions.map((name) => t(`conditions.name.${name}`)).join(', '),
          private: yesOrNo(climb.keptPrivate),
        }
      : { route: route?.name, region: route?.place, private: yesOrNo(true) };

  const cells: Cells = {
    ...ofItsType,
    ...climb.times,
    date: when,
    grade: route?.difficulty && `K${route.difficulty}`,
    gain: route?.gainM,
    highest: route?.altMaxM,
    rating: climb.rating,
    note: climb.note,
    imported: yesOrNo(climb.imported),
    duration: durationsOf(climb.times).totalMin,
    partners: climb.partners.join(', '),
    ownRoute: yesOrNo(type === 'ownClimb'),
  };

  return COLUMNS.map((column) => cells[column] ?? null);
}

/** One line for each climb, oldest first. What is not recorded, of a date too, is left out. */
export const logbookAsCsv: Exporter = async (draft, context) => {
  const records = {
    checkIns: await draft.all('checkIn'),
    ownClimbs: await draft.all('ownClimb'),
    ownRoutes: await draft.all('ownRoute'),
  };

  const headings = COLUMNS.map((column) => context.t(`account.export.column.${column}`));
  const rows = entriesOf(records, context.routes).map((entry) => rowOf(entry, context));

  return toSpreadsheet([headings, ...rows.reverse()], context.locale);
};
