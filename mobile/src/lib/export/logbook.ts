import { type Cell, toSpreadsheet } from '@cengia/core/account';
import type { CheckIn } from '@cengia/core/checkins';
import { latestFirst } from '@cengia/core/days';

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
] as const;

function rowOf(checkIn: CheckIn, { t, routes }: ExportContext): Cell[] {
  const route = routes.get(checkIn.routeId);

  const cells = {
    date: checkIn.date,
    route: route?.name ?? checkIn.routeId,
    region: route?.region,
    country: route?.country,
    grade: route && `K${route.difficulty}`,
    gain: route?.gainM,
    highest: route?.altMaxM,
    rating: checkIn.rating,
    conditions: checkIn.conditions.map((name) => t(`conditions.name.${name}`)).join(', '),
    note: checkIn.note,
    imported: t(checkIn.imported ? 'account.export.yes' : 'account.export.no'),
  };

  return COLUMNS.map((column) => cells[column] ?? null);
}

/** One line for each check-in, oldest first. A figure that is not recorded is an empty cell. */
export const logbookAsCsv: Exporter = async (draft, context) => {
  const checkIns = await draft.all('checkIn');
  checkIns.sort(latestFirst(({ date, createdAt }) => date + createdAt)).reverse();

  const headings = COLUMNS.map((column) => context.t(`account.export.column.${column}`));
  const rows = checkIns.map((checkIn) => rowOf(checkIn, context));

  return toSpreadsheet([headings, ...rows], context.locale);
};
