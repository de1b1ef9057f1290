import { climbTimesSchema, MARKS } from '../../checkins';
import { append } from '../../collections';
import type { Route } from '../../routes';
import type { FoundClimb } from '../found';
import { asTyped } from './details';
import type { Row } from './row';
import { isYes } from './signs';

/** The columns that follow those of any logbook. Releases up to 0.1.3 wrote only the first. */
const FURTHER = ['imported', ...MARKS, 'duration', 'partners', 'private', 'ownRoute'] as const;
const FIRST_FURTHER = 10;

function cellOf({ cells }: Row, column: (typeof FURTHER)[number]): string {
  return cells[FIRST_FURTHER + FURTHER.indexOf(column)] ?? '';
}

function detailsOf(row: Row): FoundClimb['details'] {
  const marks = MARKS.map((mark) => [mark, cellOf(row, mark) || null]);
  const isTimed = cellOf(row, 'setOff') && cellOf(row, 'back');
  const totalMin = (!isTimed && Number(cellOf(row, 'duration'))) || null;
  const times = climbTimesSchema.safeParse({ ...Object.fromEntries(marks), totalMin }).data;

  return {
    times: times && Object.values(times).some(Boolean) ? times : null,
    partners: asTyped(cellOf(row, 'partners')).split(', ').filter(Boolean),
    keptPrivate: isYes(cellOf(row, 'private')),
  };
}

/** Those releases wrote a tick with the day of the welcome, which is after any date it was given. */
function tickDayOf(rows: Row[]): string | undefined {
  const ticked = rows.filter((row) => !cellOf(row, 'ownRoute') && isYes(cellOf(row, 'imported')));

  return ticked
    .map((row) => row.cell('date'))
    .sort()
    .at(-1);
}

/** The app's own `logbook.csv` says exactly what other tables leave to be made out. */
export function asOwnLogbook(
  rows: Row[],
  routes: readonly Route[],
): <Climb extends FoundClimb>(row: Row, climb: Climb) => Climb {
  const tickDay = tickDayOf(rows);
  const byName = new Map<string, Route[]>();
  routes.forEach((route) => append(byName, route.name, route));

  return (row, climb) => {
    const name = asTyped(row.cell('route'));
    const namesakes = byName.get(name) ?? [];
    const [route, another] = namesakes.filter(
      ({ region }) => namesakes.length === 1 || region === row.cell('place'),
    );
    const verdict = route && !another ? { is: 'route', routeId: route.id } : climb.verdict;

    return {
      ...climb,
      verdict: isYes(cellOf(row, 'ownRoute')) ? { is: 'own' } : verdict,
      date: row.cell('date') === tickDay && isYes(cellOf(row, 'imported')) ? '' : climb.date,
      details: { ...climb.details, note: asTyped(row.cell('note')) || null, ...detailsOf(row) },
      asOwn: { ...climb.asOwn, name },
    };
  };
}
