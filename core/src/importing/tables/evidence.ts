import { remembering } from '../../memo';
import { mapInSteps, type OnProgress } from '../inSteps';
import type { CatalogueIndex } from '../matching/catalogueIndex';
import { namesOneRoute } from '../matching/certainty';
import { matchName, type NameMatch } from '../matching/matchName';
import { isStrong, isTelling, saysFerrata, type Wording, wordingOf } from '../matching/terms';
import { namesFerratas } from './headings';
import { BETWEEN_CLAUSES, readLine } from './line';
import type { PlacedRow } from './placeRows';
import type { Row } from './row';
import {
  deniesTheClimb,
  isOtherScale,
  saysCable,
  saysOtherSport,
  saysStageOrRockGrade,
  saysStroll,
  saysWalkOrClimb,
} from './signs';

/** What a row says that it was. Most say nothing. */
type Sport = 'ferrata' | 'onFoot' | 'other' | undefined;

/** What one row says, and the headings above it. */
export interface Evidence extends PlacedRow {
  name: Wording;
  sport: Sport;
  matches: NameMatch[];
}

/** Strava has dozens of sports in each language, of which only a few are on foot. */
function hasOtherActivity(row: Row): boolean {
  const activity = row.cell('activity');

  return row.isFromStrava && activity
    ? !saysWalkOrClimb(activity) && !saysStroll(activity)
    : saysOtherSport(activity);
}

function sportOf(row: Row, name: Wording, hasSportForFerratas: boolean): Sport {
  const activity = row.cell('activity');
  const notes = row.all('note');
  const [subject = ''] = row.line.text.split(BETWEEN_CLAUSES);
  const tellsOfFerrata = (note: string): boolean =>
    (namesFerratas(note) || saysCable(note)) && !deniesTheClimb(note);

  if (namesFerratas(activity)) return 'ferrata';
  if (hasOtherActivity(row)) return saysFerrata(name) ? 'onFoot' : 'other';
  if (saysFerrata(name)) return 'ferrata';
  if (saysOtherSport(subject) || (hasSportForFerratas && activity)) return 'other';
  if (notes.some(tellsOfFerrata)) return 'ferrata';

  const isOnFoot =
    saysWalkOrClimb(subject) ||
    saysOtherSport(row.line.text) ||
    saysStroll(activity) ||
    isOtherScale(row.cell('grade')) ||
    (row.isFromStrava && [row.line.text, ...notes].some(saysStageOrRockGrade));

  return isOnFoot ? 'onFoot' : undefined;
}

/** The Paternkofel was climbed by its ferrata, if a note adds "Innerkofler". */
function isBorneOut(name: Wording, [match]: NameMatch[], notes: string[]): boolean {
  if (!match || match.certainty === 'sure' || !namesOneRoute(match.certainty)) return false;

  const has = ({ terms }: Wording, key: string): boolean => terms.some((term) => term.key === key);

  return wordingOf(match.routes[0]?.name ?? '')
    .terms.filter(isStrong)
    .some(({ key }) => !has(name, key) && notes.some((note) => has(wordingOf(note), key)));
}

export function gatherEvidence(
  rows: PlacedRow[],
  index: CatalogueIndex,
  onProgress: OnProgress,
): Promise<Evidence[]> {
  const hasSportForFerratas = rows.some(({ row }) => namesFerratas(row.cell('activity')));
  const worded = remembering(wordingOf);
  const matched = new Map<string, NameMatch[]>();

  function matchesOf(text: string, { grade }: Row, place: string): NameMatch[] {
    const key = [text, place, grade].join('\n');
    const matches =
      matched.get(key) ?? matchName(index, { name: worded(text), place: worded(place), grade });
    matched.set(key, matches);

    return matches;
  }

  function evidenceOf(placed: PlacedRow): Evidence {
    const { row } = placed;
    const name = worded(row.line.text);
    const sport = sportOf(row, name, hasSportForFerratas);
    if (sport === 'other') return { ...placed, name, sport, matches: [] };

    const place = row.all('place').join(', ');
    const byName = matchesOf(row.line.text, row, place);

    // A watch calls it "Morning Hike", and its owner names the ferrata in the description.
    const isUnnamed =
      byName.every(({ certainty }) => certainty === 'unlikely' || certainty === 'area') &&
      !(saysFerrata(name) && name.terms.some(isTelling));
    const note =
      isUnnamed && row.cell('activity') ? row.all('note').find(namesFerratas) : undefined;
    const byNote = note ? matchesOf(readLine(note, false).text, row, place) : [];
    const matches = byNote.length > 0 ? byNote : byName;

    const isFerrata = !sport && isBorneOut(name, matches, row.all('note'));

    return { ...placed, name, sport: isFerrata ? 'ferrata' : sport, matches };
  }

  return mapInSteps(rows, evidenceOf, onProgress);
}
