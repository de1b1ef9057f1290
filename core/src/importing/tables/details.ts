import {
  CHECK_IN_NOTE_MAX,
  CLIMB_MINUTES_MAX,
  NO_TIMES,
  PARTNER_NAME_MAX,
  PARTNERS_MAX,
} from '../../checkins';
import type { Condition } from '../../conditions';
import { tidyName } from '../../fields';
import { readMetres, readMinutes } from '../../typed';
import type { ClimbDetails, OwnRouteFacts } from '../found';
import type { Row } from './row';

/** Each condition by its names in the app's languages, in lower case. */
export type ConditionNames = ReadonlyMap<string, Condition>;

const BETWEEN_PARTNERS = /[,;+&/\n]| (?:and|e|ed|und) /;
const NOBODY = /^(?:(?:da )?sol[oa]|alone|nobody|none|nessuno|alleine?|niemand|[-–?]*)$/i;

/** Our own exports put an apostrophe before a cell that a spreadsheet would run. */
export function asTyped(cell: string): string {
  return cell.replace(/^'(?=\s*[=+\-@＝＋－＠])/, '');
}

export function cut(text: string, length: number): string {
  return text.length <= length ? text : Array.from(text).slice(0, length).join('').trim();
}

function partnersOf(text: string): string[] {
  const names = text.split(BETWEEN_PARTNERS).map(tidyName);

  return names
    .filter((name) => !NOBODY.test(name))
    .map((name) => cut(name, PARTNER_NAME_MAX))
    .slice(0, PARTNERS_MAX);
}

/** A bare number is hours, where it can be. */
function minutesOf(text: string, inSeconds: boolean): number | undefined {
  if (text === '') return undefined;

  const minutes = inSeconds
    ? Math.round(parseInt(text, 10) / 60)
    : (readMinutes(text.replace(/^(\d+:\d\d):\d\d$/, '$1')) ?? readMinutes(`${text} h`));

  return minutes && minutes <= CLIMB_MINUTES_MAX ? minutes : undefined;
}

function ratingOf(text: string): number | null {
  const stars = text.match(/[*★⭐]/g)?.length ?? Number(text.replace(/\/ ?5$/, ''));

  return [1, 2, 3, 4, 5].includes(stars) ? stars : null;
}

interface Conventions {
  inSeconds: boolean;
  /** Its ratings go past 5, so that a 4 is not our 4. */
  ratesHigher: boolean;
  conditionNames?: ConditionNames;
}

export function detailsOf(row: Row, conventions: Conventions): ClimbDetails {
  const { inSeconds, ratesHigher, conditionNames } = conventions;

  const notes = [...row.all('note'), row.line.remark].filter(Boolean);
  const totalMin = minutesOf(row.cell('duration'), inSeconds);
  const conditions = row.cell('conditions').toLowerCase().split(/, ?/);

  return {
    note: cut(notes.join('\n'), CHECK_IN_NOTE_MAX) || null,
    partners: partnersOf(row.cell('partners') || row.line.partners),
    rating: ratesHigher ? null : ratingOf(row.cell('rating')),
    times: totalMin ? { ...NO_TIMES, totalMin } : null,
    conditions: conditions.flatMap((name) => conditionNames?.get(name) ?? []),
  };
}

const NAME_AND_PLACE = /^(.+?)(?:(?: ?\(|, | [-–—] )([^,()]*).*)?$/;

/** A line's name ends where its place or a remark begins. */
export function ownRouteOf(row: Row): OwnRouteFacts {
  const places = row.all('place');
  const [, name = row.line.text, aside = ''] = row.isList
    ? (NAME_AND_PLACE.exec(row.line.text) ?? [])
    : [];

  return {
    name,
    place: asTyped(places.join(', ')) || (aside === aside.toLowerCase() ? null : aside),
    difficulty: row.grade,
    gainM: readMetres(row.cell('gain')),
    altMaxM: readMetres(row.cell('highest')),
  };
}
