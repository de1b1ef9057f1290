import { isWithin } from '../../search';
import type { CatalogueIndex } from './catalogueIndex';
import { type Fit, weigh } from './fit';
import { SAME_PLACE_M } from './gazetteer';
import { OTHER_WAYS, QUALIFIERS } from './lexicon';
import { isStrong, isTelling, saysFerrata, type Term, type Wording } from './terms';
import type { Whereabouts } from './whereabouts';

export type Certainty =
  | 'sure'
  /** A summit or a village: it is that route, if it was a ferrata at all. */
  | 'ifFerrata'
  | 'doubtful'
  /** Something else in the row speaks against it. */
  | 'unlikely';

/** So many letters of a name are no coincidence, even with a slip or beside an unknown word. */
const UNMISTAKABLE_LETTERS = 8;

interface Case {
  index: CatalogueIndex;
  wording: Wording;
  where: Whereabouts;
  /** The words that are in the name of no route of this text. */
  unnamed: Term[];
}

function letters(terms: Term[]): number {
  return terms.reduce((sum, { word }) => sum + word.length, 0);
}

/** Whether a word stands where the route's name has another: "Orrido di Chianocco" for "di Foresto". */
function replacesAWord(stray: Term, { name, naming, unwritten }: Fit, { terms }: Wording): boolean {
  const comesFirst = terms.indexOf(stray) < terms.findIndex((term) => term === naming[0]);
  const anchor = name.terms.findIndex((term) => term.weight > 0 && !unwritten.includes(term));
  const isAside = naming.every(({ clause }) => clause !== stray.clause);

  return unwritten.some(
    (term) =>
      term.weight > 0 &&
      isTelling(term) === isTelling(stray) &&
      name.terms.indexOf(term) < anchor === comesFirst &&
      (!isAside || term.clause > 0),
  );
}

/** Whether the words that are left over could make it another route, or no ferrata. */
function straysMatter(fit: Fit, { wording, unnamed }: Case): boolean {
  const clauses = [...fit.naming.map(({ clause }) => clause), ...wording.ferrataClauses];
  // "Via Dimai, Tofana di Rozes" is not the ferrata of that summit.
  if (!fit.name.isTitle) clauses.push(wording.terms[0]?.clause ?? 0);

  const strays = unnamed.filter((term) => !isTelling(term) || !fit.areaKeys.has(term.key));
  const beside = strays.filter(({ clause }) => clauses.includes(clause));
  const qualifies = ({ word }: Term): boolean => QUALIFIERS.has(word);

  if (!saysFerrata(wording) && beside.some(({ word }) => OTHER_WAYS.has(word))) return true;
  if (beside.some(qualifies) && fit.names.some(({ terms }) => terms.some(qualifies))) return true;

  const wellSpelt = fit.naming.filter((term) => isStrong(term) && fit.links.get(term) === 'name');
  const isUnmistakable = fit.name.isTitle && letters(wellSpelt) >= UNMISTAKABLE_LETTERS;

  // "Sunny Tridentina" is the Brigata Tridentina, where "Ferrata Carlo Detassis" is not Oliva's.
  const isChatter = (term: Term): boolean =>
    isUnmistakable && isStrong(term) && !saysFerrata(wording) && term === wording.terms[0];
  const names = strays.filter((term) => term.isProper && term.weight > 0 && !isChatter(term));
  if (names.some((term) => replacesAWord(term, fit, wording))) return true;

  const unknown = beside.filter((term) => isTelling(term) && !fit.links.has(term));
  if (!fit.naming.some(isTelling)) return beside.some(isTelling);

  return !isUnmistakable && unknown.some(({ isProper }) => isProper);
}

/** "Latemar" is in one route's name, and is also where others are. */
function namesAnArea({ route, naming }: Fit, index: CatalogueIndex): boolean {
  const keys = naming.filter(({ weight }) => weight > 0).map(({ key }) => key);

  return index
    .inArea(keys[0] ?? '')
    .some((other) => other.route !== route && keys.every((key) => other.areaKeys.has(key)));
}

/** "Elfer" is short for the Elfer-Nordwand, and for the Elferkofel beside it. */
function beginsANeighbour({ route, naming }: Fit, index: CatalogueIndex): boolean {
  const [only, another] = naming.filter(({ weight }) => weight > 0);
  if (!only || another) return false;

  return index
    .namedFrom(only.key)
    .some((other) => other.route !== route && isWithin(SAME_PLACE_M, route, other.route));
}

/** Not so a walk's title that happens to hold one: "Sentiero della memoria", "Che avventura!". */
function isWrittenAsAName({ naming }: Fit, { unnamed }: Case): boolean {
  const isInASentence = unnamed.some(
    (term) => isTelling(term) && !term.isProper && term.clause === naming[0]?.clause,
  );
  const isShort = letters(naming) < UNMISTAKABLE_LETTERS;

  return naming.filter(isTelling).every(({ isProper }) => isProper) && !(isInASentence && isShort);
}

/** How far to trust the one route that fits a text best. */
export function certaintyOf(fit: Fit, given: Case): Certainty {
  const { index, where } = given;
  const { route, name, naming, links } = fit;

  if (where.contradicts(route)) return 'unlikely';

  const isPlaced = where.supports(route) || naming.length < links.size;
  const isWhole = weigh(fit.unwritten.filter(({ clause }) => !isPlaced || clause === 0)) === 0;
  const telling = naming.filter(isTelling);
  const areAll = (link: string): boolean =>
    telling.length > 0 && telling.every((term) => links.get(term) === link);

  // Its whole title is worth a question, whatever stands beside it.
  const isTitled = name.isTitle && isWhole && areAll('name') && naming.some(isStrong);
  if (straysMatter(fit, given)) return isTitled ? 'doubtful' : 'unlikely';

  if (!isPlaced && areAll('begun')) return 'unlikely';
  if (!isPlaced && areAll('misspelt') && letters(naming) < UNMISTAKABLE_LETTERS) return 'unlikely';

  const isArea = namesAnArea(fit, index);
  if (isArea && !(name.isTitle && isWhole)) return 'doubtful';
  if (!isWhole && beginsANeighbour(fit, index)) return 'doubtful';

  // Every country has its "Eagle" and its "Panorama".
  if (!naming.some(isStrong))
    return isWhole && (isPlaced || !where.isGiven) ? 'ifFerrata' : 'unlikely';

  const isPlace = isArea || index.places.isLowland(telling.map(({ key }) => key));

  return name.isTitle && !isPlace && isWrittenAsAName(fit, given) ? 'sure' : 'ifFerrata';
}
