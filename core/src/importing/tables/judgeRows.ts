import type { Omission, Verdict } from '../found';
import { clausesOf, isTelling, saysFerrata } from '../matching/terms';
import type { Evidence } from './evidence';
import { namesFerratas } from './headings';
import type { Layout } from './layout';
import type { Row } from './row';
import { saysAttempt } from './signs';
import type { Table } from './table';

/** A table in which this share of the rows are ferratas is taken to hold nothing else. */
const MOSTLY = 0.7;

function leftOut(reason: Omission): Verdict[] {
  return [{ is: 'leftOut', reason }];
}

/** What the table as a whole says of its rows. */
interface Habits {
  onlyFerratas: boolean;
  /** Its climbs stand as names alone, with no bullet, date or other cell. */
  hasBareNames: boolean;
}

function isBare(row: Row): boolean {
  return !row.line.isItem && row.dates.length === 0 && row.cells.filter(Boolean).length === 1;
}

/** In a list, a name has capitals where a remark has none. */
function looksLikeName({ row, name }: Evidence, hasBareNames: boolean): boolean {
  const [subject = []] = clausesOf(name.terms);

  if (row.cells.filter(Boolean).length > 1 || saysFerrata(name)) return true;

  return (
    (hasBareNames || !isBare(row)) && subject.every((term) => term.isProper || !isTelling(term))
  );
}

/** For a ferrata that no route of the catalogue fits. */
function verdictOfUnknown({ row, name }: Evidence): Verdict {
  if (row.cells.some(saysAttempt)) return { is: 'doubtful', doubt: 'if_finished', routeIds: [] };

  // A watch's "Morning Hike" is no name.
  const activity = row.cell('activity');
  const isTitled = saysFerrata(name) || !activity || namesFerratas(activity);

  return isTitled && name.terms.some(({ weight }) => weight > 0)
    ? { is: 'own' }
    : { is: 'doubtful', doubt: 'which', routeIds: [] };
}

function verdictsOf(evidence: Evidence, { onlyFerratas, hasBareNames }: Habits): Verdict[] {
  const { row, name, sport } = evidence;
  const isFerrata = sport === 'ferrata' || (onlyFerratas && !sport);

  if (sport === 'other') return leftOut('other_sport');
  if (!row.line.text && row.dates.length === 0) return leftOut('no_ferrata');
  if (evidence.matches[0]?.certainty === 'area' && isBare(row) && !saysFerrata(name))
    return leftOut('heading');

  // Among walks, a name that merely resembles one of ours is not worth a question.
  const worthAsking = sport === 'onFoot' ? ['sure'] : ['sure', 'ifFerrata', 'doubtful'];
  const matches = evidence.matches.filter(
    ({ certainty }) => isFerrata || worthAsking.includes(certainty),
  );

  if (matches.length === 0) {
    if (isFerrata && looksLikeName(evidence, hasBareNames)) return [verdictOfUnknown(evidence)];

    return leftOut(sport === 'onFoot' ? 'other_sport' : 'no_ferrata');
  }

  return matches.map(({ certainty, routes }) => {
    const routeIds = routes.map(({ id }) => id);
    const [routeId = ''] = routeIds;

    if (certainty !== 'sure' && certainty !== 'ifFerrata')
      return { is: 'doubtful', doubt: 'which', routeIds };
    if (row.cells.some(saysAttempt)) return { is: 'doubtful', doubt: 'if_finished', routeIds };

    const isSure = isFerrata || (certainty === 'sure' && !sport);

    return isSure ? { is: 'route', routeId } : { is: 'doubtful', doubt: 'if_ferrata', routeIds };
  });
}

/** What to make of each row that may be a climb. One that names two routes has two verdicts. */
export function judgeRows(table: Table, layout: Layout, evidence: Evidence[]): Map<Row, Verdict[]> {
  const ferratas = evidence.filter(({ sport, matches: [match] }) =>
    sport ? sport === 'ferrata' : match && !['area', 'unlikely'].includes(match.certainty),
  );
  const hasBareNames = ferratas.filter(({ row }) => isBare(row)).length > ferratas.length / 2;
  const entries = evidence.filter(
    (each) => each.sport !== 'other' && looksLikeName(each, hasBareNames),
  );

  const titles = [table.rows[layout.header]?.[layout.roles.indexOf('route')], table.sheet];
  const onlyFerratas =
    layout.maker !== 'strava' &&
    (titles.some((title = '') => namesFerratas(title)) ||
      ferratas.length >= entries.length * MOSTLY);

  return new Map(
    evidence.map((each) => [each.row, verdictsOf(each, { onlyFerratas, hasBareNames })]),
  );
}
