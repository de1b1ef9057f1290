import type { CatalogueIndex } from '../matching/catalogueIndex';
import { matchName } from '../matching/matchName';
import { wordingOf } from '../matching/terms';
import { type ColumnRole, isHeader, namesFerratas, roleOfHeading } from './headings';
import { saysWish } from './signs';
import type { Table } from './table';
import { findDate, isOnlyDate } from './writtenDate';

/** What each column holds. Null is for one that is not read. */
export type Roles = (ColumnRole | null)[];

export interface Layout {
  /** The index of the row of headings, or -1. */
  header: number;
  roles: Roles;
  /** The program that exported it. Strava's times are in UTC, and its durations in seconds. */
  maker?: 'strava' | 'cengia';
}

const HEADER_WITHIN = 40;
const SAMPLE_ROWS = 60;

/** Several columns can hold these. Of the others, only the first is read. */
const SHARED_ROLES: readonly ColumnRole[] = ['place', 'note'];

const STRAVA_ID = /^(?:activity id|id attivit|aktivit.{1,2}ts-id)/i;

/** Its hundred other columns have such headings as "Weather condition" and "With pet". */
const STRAVA_ROLES: Roles = ['date', 'route', 'activity', 'note', 'duration', 'recording'];

const OUR_ROLES: Roles = [
  'date',
  'route',
  'place',
  null,
  'grade',
  'gain',
  'highest',
  'rating',
  'conditions',
  'note',
];
const OUR_NEXT_HEADING = /^(?:Imported|Importata|Importiert)$/i;

/** Gives a column a role, which another column loses unless they can share it. */
export function withRole(roles: Roles, column: number, role: ColumnRole | null): Roles {
  const isTakenOver = role !== null && !SHARED_ROLES.includes(role);

  return roles.map((each, at) => {
    if (at === column) return role;

    return each === role && isTakenOver ? null : each;
  });
}

function best(scores: number[]): number {
  const most = Math.max(...scores);

  return most > 0 ? scores.indexOf(most) : -1;
}

/** Heights look like years, so a column that has only years counts for less. */
function dateScore(cells: string[]): number {
  const dates = cells.filter(isOnlyDate);
  if (dates.length <= cells.length * 0.6) return 0;

  return dates.length + dates.filter((cell) => findDate(cell)?.date.month).length;
}

function routeScore(index: CatalogueIndex, cells: string[]): number {
  const place = wordingOf('');

  return [...new Set(cells)].reduce((sum, cell) => {
    const [match] = matchName(index, { name: wordingOf(cell), place });
    const points = { sure: 10, unlessWalked: 8, ifFerrata: 4, doubtful: 2, unlikely: 1, area: 1 }[
      match?.certainty ?? 'area'
    ];

    return sum + (/[a-z]{3}/i.test(cell) ? points : 0);
  }, 0);
}

/** By the headings, and by what the columns hold where those do not settle it. */
export function layoutOf({ rows }: Table, index: CatalogueIndex): Layout {
  const header = rows.slice(0, HEADER_WITHIN).findIndex(isHeader);
  const headings = rows[header] ?? [];
  const sample = rows
    .slice(header + 1)
    .filter((cells) => cells.some(Boolean))
    .slice(0, SAMPLE_ROWS);

  const width = Math.max(headings.length, ...sample.map(({ length }) => length));
  const columns = Array.from({ length: width }, (_none, at) =>
    sample.flatMap((cells) => cells[at] || []),
  );
  const maker = headings.some((cell) => STRAVA_ID.test(cell)) ? 'strava' : undefined;
  const roles = columns
    .map((_cells, at) => roleOfHeading(headings[at] ?? ''))
    .map((role) => (maker && !STRAVA_ROLES.includes(role) ? null : role));

  if (width === 1) return { header, roles: ['route'] };

  if (OUR_NEXT_HEADING.test(headings[OUR_ROLES.length] ?? ''))
    return { header, roles: OUR_ROLES, maker: 'cengia' };

  // "Day" can head a column of weekdays, and "Name" one of people.
  function settle(role: ColumnRole, score: (cells: string[], at: number) => number): void {
    const headed = roles.filter((each) => each === role).length;
    if (headed === 1) return;

    const open: Roles = headed > 0 ? [role] : [null, 'place', 'activity', 'done'];
    const chosen = best(
      columns.map((cells, at) => (open.includes(roles[at] ?? null) ? score(cells, at) : 0)),
    );
    if (chosen === -1) return;

    roles.forEach((each, at) => (roles[at] = each === role ? null : each));
    roles[chosen] = role;
  }

  settle('date', dateScore);
  settle('route', (cells, at) => {
    // Wishes are often kept in a column beside the climbs.
    const heading = headings[at] ?? cells[0] ?? '';

    return saysWish(heading) && at > 0
      ? 0
      : routeScore(index, cells) * (namesFerratas(headings[at] ?? '') ? 2 : 1);
  });

  const firstFilled = (role: ColumnRole): number =>
    roles.findIndex((each, at) => each === role && columns[at]?.length);
  const isRead = (role: ColumnRole, at: number): boolean =>
    SHARED_ROLES.includes(role) || at === Math.max(firstFilled(role), roles.indexOf(role));

  return {
    header,
    maker,
    roles: roles.map((role, at) => (role && isRead(role, at) ? role : null)),
  };
}
