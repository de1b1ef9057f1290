// A match must earn its certainty: the route accounts for the text, the spelling can be trusted,
// and enough of the name is there to tell it from any other, in the catalogue or not.
import { isWithin } from '../../search';
import type { CatalogueIndex } from './catalogueIndex';
import { type Fit, weigh } from './fit';
import { isLowland, SAME_PLACE_M } from './gazetteer';
import { LANDFORM, MARKS_A_SISTER, OTHER_WAYS } from './lexicon';
import { isStrong, isTelling, qualifies, type Term, type Wording } from './terms';
import type { Whereabouts } from './whereabouts';

export type Certainty =
  | 'sure'
  /** The ferrata is named for its place, to which one can also walk. */
  | 'unlessWalked'
  /** A summit or a village: it is that route, if it was a ferrata at all. */
  | 'ifFerrata'
  | 'doubtful'
  /** Something else in the row speaks against it. */
  | 'unlikely';

/** So many letters of a name are no coincidence. */
const UNMISTAKABLE_LETTERS = 8;
const LETTERS_TO_BEAR_A_SLIP = 10;
const LETTERS_TO_STAND_FOR_A_NAME = 6;

/** A place that is written into a name lies this close to the route. */
const BESIDE_M = 15_000;

export function namesOneRoute(certainty: Certainty | 'area'): boolean {
  return certainty === 'sure' || certainty === 'unlessWalked' || certainty === 'ifFerrata';
}

export interface Case {
  index: CatalogueIndex;
  wording: Wording;
  where: Whereabouts;
  /** The words that are in the name of no route of this text. */
  unnamed: Term[];
}

function letters(terms: Term[]): number {
  return terms.reduce((sum, { word }) => sum + word.length, 0);
}

function isUnmistakable(terms: Term[]): boolean {
  return letters(terms) >= UNMISTAKABLE_LETTERS;
}

function wellSpelt({ naming, links }: Fit): Term[] {
  return naming.filter((term) => links.get(term) === 'name');
}

/** But for the place that the catalogue adds in brackets. */
function isWhole({ unwritten }: Fit): boolean {
  return weigh(unwritten.filter(({ clause }) => clause === 0)) === 0;
}

/** The ferrata's own name, whole and well spelt. */
function isTitled(fit: Fit): boolean {
  return fit.name.isTitle && isWhole(fit) && wellSpelt(fit).some(isStrong);
}

function isAPlace({ naming, route }: Fit, index: CatalogueIndex): boolean {
  return (
    index.places.calledSo(naming, route).length > 0 ||
    naming.some(({ word }) => LANDFORM.test(word))
  );
}

/** The catalogue adds one where the rest is not unique: "(Eselstein)", "al Col Ombert". */
function isAddedPlace({ clause, after = '' }: Term): boolean {
  return clause > 0 || after.startsWith('al');
}

/** Whether a word stands where the route's name has another: "Orrido di Chianocco" for "di Foresto". */
function replacesAWord(stray: Term, { name, naming, unwritten }: Fit, { terms }: Wording): boolean {
  const comesFirst = terms.indexOf(stray) < terms.findIndex((term) => term === naming[0]);
  const anchor = name.terms.findIndex((term) => term.weight > 0 && !unwritten.includes(term));
  const isAside = naming.every(({ clause }) => clause !== stray.clause);

  return unwritten.some(
    (term) =>
      term.weight > 0 &&
      name.terms.indexOf(term) < anchor === comesFirst &&
      (!isAside || isAddedPlace(term)),
  );
}

/** Whether every word beside the name is the route's own, a place near it, or a plain remark. */
function accountsForText(fit: Fit, { index, wording, unnamed }: Case): boolean {
  const { name, naming, links } = fit;
  const clauses = [...naming.map(({ clause }) => clause), ...wording.ferrataClauses];
  // "Via Dimai, Tofana di Rozes" is not the ferrata of that summit.
  if (!name.isTitle) clauses.push(wording.terms[0]?.clause ?? 0);

  const strays = unnamed.filter((term) => !isTelling(term) || !fit.areaKeys.has(term.key));
  const beside = strays.filter(({ clause }) => clauses.includes(clause));
  const isNamedFerrata = naming.some(({ clause }) => wording.ferrataClauses.includes(clause));
  const isOtherWay = ({ word, clause }: Term): boolean =>
    OTHER_WAYS.has(word) &&
    clauses.includes(clause) &&
    !name.terms.some((own) => own.word === word);
  if (!isNamedFerrata && wording.terms.some(isOtherWay)) return false;

  const hasSister = fit.names.some(({ terms }) => terms.some(qualifies));
  if (beside.some((term) => (hasSister ? qualifies(term) : MARKS_A_SISTER.has(term.word))))
    return false;

  const names = strays.filter((term) => term.isProper && term.weight > 0);
  if (names.some((term) => replacesAWord(term, fit, wording))) return false;

  // What leads up to a name says what was done: "Scouting the", "Picnic below the".
  const start = wording.terms.findIndex((term) => naming.includes(term));
  const unknown = strays.filter((term) => isTelling(term) && !links.has(term));
  const leadsUp = (term: Term): boolean =>
    term.phrase === wording.terms[start]?.phrase && wording.terms.indexOf(term) < start;
  if (unknown.some(leadsUp)) return false;

  if (!naming.some(isTelling)) return !beside.some(isTelling);

  function mayRename(term: Term): boolean {
    if (!isTelling(term)) return !name.isTitle || !isWhole(fit);
    // "Höllental-Klettersteig (Zugspitze)" is not whichever ferrata we know on the Zugspitze.
    if (!name.isTitle && wording.ferrataClauses.includes(term.clause)) return true;

    const spots = index.places.find([term.key]);
    const isSpeltOut =
      isTitled(fit) && isUnmistakable(wellSpelt(fit)) && (isNamedFerrata || !isAPlace(fit, index));

    return spots.length > 0
      ? !spots.some((spot) => isWithin(BESIDE_M, spot, fit.route))
      : !isSpeltOut;
  }

  return !names.some((term) => beside.includes(term) && mayRename(term));
}

/** One slip from "Palma" is "Palla", and from "Friedberg" "Friedburg", so a slip needs a witness. */
function isSpeltSurely(fit: Fit, { where }: Case): boolean {
  const { name, naming, unwritten, links, route } = fit;
  if (naming.every((term) => links.get(term) === 'name') || wellSpelt(fit).some(isTelling))
    return true;

  const isLong = (term: Term): boolean =>
    !unwritten.includes(term) && term.key.length >= LETTERS_TO_BEAR_A_SLIP;

  return (
    naming.some((term) => links.get(term) === 'misspelt') &&
    (name.terms.some(isLong) || where.pinpoints(route))
  );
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

/** A surname will do for a ferrata, but half of a summit's name will not. */
function isEnoughOfName(fit: Fit, { index, where }: Case): boolean {
  const { name, unwritten, route } = fit;
  if (name.isTitle && isWhole(fit)) return true;

  if (namesAnArea(fit, index) || beginsANeighbour(fit, index)) return false;
  if (unwritten.some((term) => qualifies(term) && term.word !== 'grande')) return false;

  const isLongEnough = name.isTitle && letters(fit.naming) >= LETTERS_TO_STAND_FOR_A_NAME;
  const lacksLittle = unwritten.every((term) => !isStrong(term));

  return isLongEnough || lacksLittle || where.pinpoints(route);
}

/** What the row must show of its sport, where the name is also that of something else. */
function certaintyByName(fit: Fit, { index, wording, unnamed }: Case): Certainty {
  const { name, naming } = fit;

  // "Sentiero della memoria" and "Che avventura!" merely hold a name.
  const isInASentence = unnamed.some(
    (term) => isTelling(term) && !fit.links.has(term) && term.clause === naming[0]?.clause,
  );
  const isProper = naming.filter(isTelling).every((term) => term.isProper);
  if (!name.isTitle || isInASentence || !isProper) return 'ifFerrata';

  if (wording.terms.some(({ word }) => word === 'steig')) return 'sure';
  if (namesAnArea(fit, index) || index.places.calledSo(naming, fit.route).some(isLowland))
    return 'ifFerrata';

  return isAPlace(fit, index) ? 'unlessWalked' : 'sure';
}

/** How far to trust the one route that fits a text best. */
export function certaintyOf(fit: Fit, given: Case): Certainty {
  const { where } = given;
  const { route, naming, links } = fit;

  if (where.contradicts(route)) return 'unlikely';
  if (!accountsForText(fit, given)) return isTitled(fit) ? 'doubtful' : 'unlikely';
  if (!isSpeltSurely(fit, given)) return 'unlikely';
  if (!isEnoughOfName(fit, given)) return 'doubtful';

  const isPlaced = where.supports(route) || naming.length < links.size;
  const isElsewhere = where.isGiven && !isPlaced;

  // Every country has its "Eagle" and its "Panorama".
  if (!naming.some(isStrong)) return isWhole(fit) && !isElsewhere ? 'ifFerrata' : 'unlikely';
  if (isElsewhere && !isUnmistakable(naming)) return 'doubtful';

  return certaintyByName(fit, given);
}
