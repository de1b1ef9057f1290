// A match must earn its certainty: the route accounts for the text, the spelling can be trusted,
// and enough of the name is there to tell it from any other, in the catalogue or not.
import { isWithin } from '../../distance';
import type { CatalogueIndex } from './catalogueIndex';
import { type Fit, isTitled, isWhole, weigh, wellSpelt } from './fit';
import { isLowland, SAME_PLACE_M } from './gazetteer';
import { LANDFORM } from './lexicon';
import { accountsForText, isAddedPlace, type Text } from './strays';
import { isStrong, isTelling, qualifies, type Term, WEIGHTS } from './terms';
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

export function namesOneRoute(certainty: Certainty | 'area'): boolean {
  return certainty === 'sure' || certainty === 'unlessWalked' || certainty === 'ifFerrata';
}

export interface Case extends Text {
  where: Whereabouts;
}

function letters(terms: Term[]): number {
  return terms.reduce((sum, { word }) => sum + word.length, 0);
}

function isAPlace({ naming, route }: Fit, index: CatalogueIndex): boolean {
  return (
    index.places.calledSo(naming, route).length > 0 ||
    naming.some(({ word }) => LANDFORM.test(word))
  );
}

/** One slip from "Palma" is "Palla", and from "Friedberg" "Friedburg", so a slip needs a witness. */
function isSpeltSurely(fit: Fit, { where }: Case): boolean {
  const { name, naming, unwritten, links, route } = fit;
  if (naming.every((term) => links.get(term) === 'name') || weigh(wellSpelt(fit)) > WEIGHTS.weak)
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

  const isLongEnough =
    name.isTitle &&
    (letters(fit.naming) >= LETTERS_TO_STAND_FOR_A_NAME || weigh(fit.naming) > WEIGHTS.strong);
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
  if (!isPlaced && fit.unwritten.some((term) => isTelling(term) && isAddedPlace(term)))
    return 'doubtful';
  if (isElsewhere && letters(naming) < UNMISTAKABLE_LETTERS) return 'doubtful';

  return certaintyByName(fit, given);
}
