import { remembering } from '../../memo';
import { mapInSteps, type OnProgress } from '../inSteps';
import type { CatalogueIndex } from '../matching/catalogueIndex';
import { matchName, type NameMatch } from '../matching/matchName';
import { isTelling, saysFerrata, type Wording, wordingOf } from '../matching/terms';
import { namesFerratas } from './headings';
import { readLine } from './line';
import type { Row } from './row';
import {
  isOtherScale,
  saysCable,
  saysOtherSport,
  saysStageOrRockGrade,
  saysStroll,
  saysWalkOrClimb,
} from './signs';

/** What a row says that it was. Most say nothing. */
type Sport = 'ferrata' | 'onFoot' | 'other' | undefined;

/** What one row says by itself. */
export interface Evidence {
  row: Row;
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
  const [subject = ''] = row.line.text.split(/[,(]| [-–] /);

  if (namesFerratas(activity)) return 'ferrata';
  if (hasOtherActivity(row)) return saysFerrata(name) ? 'onFoot' : 'other';
  if (saysFerrata(name)) return 'ferrata';
  if (saysOtherSport(subject) || (hasSportForFerratas && activity)) return 'other';
  if (row.all('note').some((note) => namesFerratas(note) || saysCable(note))) return 'ferrata';
  if (row.isFromStrava && [row.line.text, ...row.all('note')].some(saysStageOrRockGrade))
    return 'onFoot';

  return saysWalkOrClimb(subject) || saysStroll(activity) || isOtherScale(row.cell('grade'))
    ? 'onFoot'
    : undefined;
}

export function gatherEvidence(
  rows: Row[],
  index: CatalogueIndex,
  onProgress: OnProgress,
): Promise<Evidence[]> {
  const hasSportForFerratas = rows.some((row) => namesFerratas(row.cell('activity')));
  const worded = remembering(wordingOf);
  const matched = new Map<string, NameMatch[]>();

  function matchesOf(text: string, { grade }: Row, place: string): NameMatch[] {
    const key = [text, place, grade].join('\n');
    const matches =
      matched.get(key) ?? matchName(index, { name: worded(text), place: worded(place), grade });
    matched.set(key, matches);

    return matches;
  }

  function evidenceOf(row: Row): Evidence {
    const name = worded(row.line.text);
    const sport = sportOf(row, name, hasSportForFerratas);
    if (sport === 'other') return { row, name, sport, matches: [] };

    const place = row.all('place').join(', ');
    const byName = matchesOf(row.line.text, row, place);

    // A watch calls it "Morning Hike", and its owner names the ferrata in the description.
    const isUnnamed = byName.length === 0 && !(saysFerrata(name) && name.terms.some(isTelling));
    const note =
      isUnnamed && row.cell('activity') ? row.all('note').find(namesFerratas) : undefined;
    const matches = note ? matchesOf(readLine(note, false).text, row, place) : byName;

    return { row, name, sport, matches };
  }

  return mapInSteps(rows, evidenceOf, onProgress);
}
