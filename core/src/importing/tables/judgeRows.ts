import type { Omission, Verdict } from '../found';
import { namesOneRoute } from '../matching/certainty';
import type { NameMatch } from '../matching/matchName';
import { clausesOf, isTelling, saysFerrata, wordingOf } from '../matching/terms';
import type { Evidence } from './evidence';
import { namesFerratas } from './headings';
import type { Layout } from './layout';
import { BETWEEN_CLAUSES } from './line';
import type { Row } from './row';
import {
  saysClimbing,
  saysOtherWayUp,
  saysUnfinished,
  saysUnsure,
  saysWalkOrClimb,
  saysWish,
} from './signs';
import type { Table } from './table';

/** A table in which this share of the rows are ferratas is taken to hold nothing else. */
const MOSTLY = 0.7;
/** From this share on, an unknown name is asked about. */
const MANY = 0.3;

function leftOut(reason: Omission): Verdict[] {
  return [{ is: 'leftOut', reason }];
}

/** What the table as a whole says of its rows. */
interface Habits {
  onlyFerratas: boolean;
  manyFerratas: boolean;
  /** It has other tours too, and no title that says ferratas, so an unknown name may be either. */
  isDiary: boolean;
  /** Its climbs stand as names alone, with no bullet, date or other cell. */
  hasBareNames: boolean;
}

/** By any cell, read or not. */
function mayBeUnfinished(row: Row): boolean {
  return [row.cell('route'), ...row.remarks()].some(
    (cell) => saysUnfinished(cell) || saysWish(cell),
  );
}

function tellsOfOtherWay(row: Row): boolean {
  const [, ...asides] = row.line.text.split(BETWEEN_CLAUSES);

  return [...asides, ...row.remarks()].some(saysOtherWayUp);
}

export function askedIfClimbed(verdict: Verdict): Verdict {
  if (verdict.is === 'doubtful' || verdict.is === 'leftOut') return verdict;

  const routeIds = verdict.is === 'route' ? [verdict.routeId] : [];

  return { is: 'doubtful', doubt: 'if_finished', routeIds };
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
  // A watch's "Morning Hike" is no name.
  const activity = row.cell('activity');
  const isTitled = saysFerrata(name) || !activity || namesFerratas(activity);

  return isTitled && name.terms.some(({ weight }) => weight > 0)
    ? { is: 'own' }
    : { is: 'doubtful', doubt: 'which', routeIds: [] };
}

/** The more that a name could mean, the more the row or its table must show. */
function wasTheFerrata(
  certainty: NameMatch['certainty'],
  { row, sport }: Evidence,
  onlyFerratas: boolean,
): boolean {
  if (sport) return sport === 'ferrata';
  if (certainty === 'sure' && onlyFerratas) return true;
  if (tellsOfOtherWay(row)) return false;

  return (
    onlyFerratas ||
    certainty === 'sure' ||
    (certainty === 'unlessWalked' && saysClimbing(row.cell('activity')))
  );
}

function verdictsOf(evidence: Evidence, habits: Habits): Verdict[] {
  const { manyFerratas, isDiary, hasBareNames } = habits;
  const { row, name, sport, isAmongOtherTours } = evidence;
  const onlyFerratas = habits.onlyFerratas && !isAmongOtherTours;
  const isFerrata = sport === 'ferrata' || (onlyFerratas && !sport);
  const mayBeFerrata = isFerrata || (manyFerratas && !sport);

  if (sport === 'other') return leftOut('other_sport');
  if (!row.line.text && row.dates.length === 0) return leftOut('no_ferrata');
  if (evidence.matches[0]?.certainty === 'area' && isBare(row) && !saysFerrata(name))
    return leftOut('heading');

  // Among walks, a name that merely resembles one of ours is not worth a question.
  const isWorthAsking = ({ certainty }: NameMatch): boolean =>
    sport === 'onFoot'
      ? certainty === 'sure' || (onlyFerratas && namesOneRoute(certainty))
      : certainty !== 'unlikely' && certainty !== 'area';
  const matches = evidence.matches.filter((match) => mayBeFerrata || isWorthAsking(match));

  if (matches.length === 0) {
    const isNamed = looksLikeName(evidence, hasBareNames);
    const mayBeAnother =
      !sport && (isDiary || saysWalkOrClimb(row.line.text) || tellsOfOtherWay(row));

    if (isNamed && isFerrata && !mayBeAnother) return [verdictOfUnknown(evidence)];
    if (isNamed && mayBeFerrata) return [{ is: 'doubtful', doubt: 'if_ferrata', routeIds: [] }];

    return leftOut(sport === 'onFoot' ? 'other_sport' : 'no_ferrata');
  }

  const isUnsure = /^[^(,]*\p{L} ?\?/u.test(row.line.text) || saysUnsure(row.line.text);

  return matches.map(({ certainty, routes }) => {
    const routeIds = routes.map(({ id }) => id);
    const [routeId = ''] = routeIds;

    if (!namesOneRoute(certainty) || isUnsure) return { is: 'doubtful', doubt: 'which', routeIds };

    return wasTheFerrata(certainty, evidence, onlyFerratas)
      ? { is: 'route', routeId }
      : { is: 'doubtful', doubt: 'if_ferrata', routeIds };
  });
}

/** Not so "Ferrate e escursioni". */
function namesOnlyFerratas(title: string): boolean {
  return namesFerratas(title) && !wordingOf(title).isJoined;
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

  const [title] = evidence[0]?.row.number === 1 ? [] : (table.rows[0] ?? []);
  const titles = [title, table.sheet, table.rows[layout.header]?.[layout.roles.indexOf('route')]];
  const share = layout.maker === 'strava' ? 0 : ferratas.length / Math.max(entries.length, 1);
  const isTitled = titles.some((text = '') => namesOnlyFerratas(text));

  const habits = {
    onlyFerratas: share >= MOSTLY || isTitled,
    manyFerratas: share >= MANY,
    isDiary: !isTitled && evidence.some(({ sport }) => sport && sport !== 'ferrata'),
    hasBareNames,
  };

  return new Map(
    evidence.map((each) => {
      const verdicts = verdictsOf(each, habits);

      return [
        each.row,
        each.mayBeWish || mayBeUnfinished(each.row) ? verdicts.map(askedIfClimbed) : verdicts,
      ];
    }),
  );
}
