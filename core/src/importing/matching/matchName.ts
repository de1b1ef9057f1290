import { isWithin } from '../../distance';
import type { Grade, Route } from '../../routes';
import type { CatalogueIndex } from './catalogueIndex';
import { type Case, type Certainty, certaintyOf, namesOneRoute } from './certainty';
import { type Fit, fitsOf, weigh } from './fit';
import { isLowland, SAME_PLACE_M } from './gazetteer';
import {
  isStrong,
  isTelling,
  qualifies,
  saysFerrata,
  type Term,
  WEIGHTS,
  type Wording,
} from './terms';
import { Whereabouts } from './whereabouts';

export interface Written {
  name: Wording;
  place: Wording;
  grade?: Grade;
}

export interface NameMatch {
  /** `area` is for a row of which only the place is known, and comes with the routes there. */
  certainty: Certainty | 'area';
  /** One, unless it is in doubt. Then the likeliest is first. */
  routes: Route[];
}

/** A route that scores within this of the best is as good. It is less than a weak word's weight. */
const AS_GOOD = 0.2;

/** Routes this close are climbed on one day. */
const ONE_DAY_M = 12_000;

const ROUTES_A_ROW_MAX = 8;
const OFFERED_MAX = 12;

/** Scales differ by a grade, and so do guidebooks. */
const GRADES_APART = 2;

/** The best route for some of a text's words, and those that fit the same words as well. */
type Rivals = [Fit, ...Fit[]];

function rivalsAmong([best, ...others]: Fit[]): Rivals | null {
  if (!best) return null;

  const isRival = (fit: Fit): boolean =>
    fit.score > best.score - AS_GOOD &&
    best.naming.some((term) => term.weight === best.naming[0]?.weight && fit.naming.includes(term));

  return [best, ...others.filter(isRival)];
}

function gradeGap({ route }: Fit, grade?: Grade): number {
  return grade ? Math.abs(route.difficulty - grade) : 0;
}

/** By the row's place, then by a name that is written out in full. A grade alone decides nothing. */
function narrowed(rivals: Fit[], { index, wording, where }: Case, grade?: Grade): Fit[] {
  const placed = where.narrow(rivals);

  const inFull = placed.filter(({ name, unwritten }) => name.isTitle && weigh(unwritten) === 0);
  const chosen = inFull.find(({ isExact }) => isExact);

  // A "Sentiero" that is written tells two namesakes apart. One that is left out does not.
  if (!chosen || inFull.some((fit) => fit !== chosen && fit.naming.length >= chosen.naming.length))
    return placed;

  // "Ferrata del Piz Boè" is one route's title, where "Piz Boè" is the summit of two.
  const isAsTitled = saysFerrata(wording) || chosen.naming.some(({ weight }) => weight === 0);
  const isShared =
    index.places.calledSo(chosen.naming, chosen.route).length > 0 ||
    placed.some((fit) => fit.unwritten.some(qualifies));
  if (isShared && !isAsTitled) return placed;

  const gap = gradeGap(chosen, grade);
  const suitsOtherBetter = placed.some((fit) => gradeGap(fit, grade) < gap);

  return gap >= GRADES_APART && suitsOtherBetter ? placed : [chosen];
}

/** Whether the words that one route left over name another, and are not a place or a remark. */
function isFurtherRoute(
  [fit]: Rivals,
  [first]: Rivals,
  left: Term[],
  { isJoined }: Wording,
): boolean {
  const clauses = fit.naming.map(({ clause }) => clause);
  const fillsItsClause = left.every(
    (term) => !term.weight || fit.links.has(term) || !clauses.includes(term.clause),
  );
  if (!fillsItsClause || !fit.naming.some((term) => isTelling(term) && term.isProper)) return false;

  if (isWithin(ONE_DAY_M, fit.route, first.route)) return isJoined || fit.name.isTitle;

  const standsApart = first.naming.every(({ clause }) => !clauses.includes(clause));

  return standsApart && fit.name.isTitle && fit.score >= WEIGHTS.strong;
}

/** In "Benini + Bocchette Alte" the part that is a whole title goes first, and keeps its words. */
function fitsOfOnePart(index: CatalogueIndex, fits: Fit[], { terms }: Wording): Fit[] {
  const titled = fits.find((fit) => fit.isExact && fit.name.isTitle && fit.score > WEIGHTS.strong);
  const clauses = titled?.naming.map(({ clause }) => clause);

  return clauses
    ? fitsOf(
        index,
        terms.filter(({ clause }) => clauses.includes(clause)),
      )
    : fits;
}

/** Those that can be climbed on one day with the text's other routes. All, if none can. */
function besideTheOthers(rivals: Rivals, named: Rivals[]): Fit[] {
  const settled = named.filter((others) => others !== rivals && others.length === 1).flat();
  const near = rivals.filter(({ route }) =>
    settled.some((other) => isWithin(ONE_DAY_M, route, other.route)),
  );

  return near.length > 0 ? near : rivals;
}

/** Each route that a text names, and the words that are in the name of none. */
function cover(
  index: CatalogueIndex,
  wording: Wording,
  first: Rivals,
): { named: Rivals[]; unnamed: Term[] } {
  const named = [first];
  const unnamed = (): Term[] =>
    wording.terms.filter((term) => named.every(([fit]) => !fit.naming.includes(term)));
  const isArea = ([{ naming, route }]: Rivals): boolean =>
    !wording.isJoined &&
    (naming.every(({ key }) => index.inArea(key).length > 0) ||
      index.places.calledSo(naming, route).some(isLowland));

  for (let left = unnamed(); left.some(isTelling) && named.length < ROUTES_A_ROW_MAX;) {
    const next = rivalsAmong(fitsOf(index, left));
    if (!next) break;

    if (isFurtherRoute(next, first, unnamed(), wording) && !isArea(next)) named.push(next);
    left = left.filter((term) => !next[0].naming.includes(term));
  }

  const placeInText = ([fit]: Rivals): number =>
    wording.terms.findIndex((term) => fit.naming.includes(term));

  return {
    unnamed: unnamed(),
    named: named.sort((a, b) => placeInText(a) - placeInText(b)),
  };
}

/** The routes of the massif, municipality or region that the words name, if they name nothing else. */
function routesOfArea(index: CatalogueIndex, terms: Term[]): Route[] {
  const keys = terms.filter((term) => isTelling(term) && term.isProper).map(({ key }) => key);

  return index
    .inArea(keys[0] ?? '')
    .filter(({ areaKeys }) => keys.every((key) => areaKeys.has(key)))
    .map(({ route }) => route);
}

function offer(certainty: NameMatch['certainty'], routes: Route[]): NameMatch[] {
  return routes.length > 0
    ? [{ certainty, routes: [...new Set(routes)].slice(0, OFFERED_MAX) }]
    : [];
}

function likeliestFirst(fits: Fit[], where: Whereabouts, grade?: Grade): Route[] {
  function rankOf(fit: Fit): number {
    const isInMainName = fit.names[0]?.terms.some(({ key }) => key === fit.naming[0]?.key);

    return (
      fit.score + where.closeness(fit.route) + (Number(isInMainName) - gradeGap(fit, grade)) / 10
    );
  }

  return fits
    .map((fit) => ({ route: fit.route, rank: rankOf(fit) }))
    .sort((a, b) => b.rank - a.rank)
    .map(({ route }) => route);
}

/** The catalogue's routes that a row names: mostly one, none for a ferrata that it lacks. */
export function matchName(index: CatalogueIndex, { name, place, grade }: Written): NameMatch[] {
  if (name.isAbroad || place.isAbroad) return [];

  const wording = { ...name, terms: index.respell(name.terms) };
  const fits = fitsOf(index, wording.terms);
  const first = rivalsAmong(wording.isJoined ? fitsOfOnePart(index, fits, wording) : fits);
  const { named, unnamed } = first
    ? cover(index, wording, first)
    : { named: [], unnamed: wording.terms };

  const strays = unnamed.filter(
    (term) => term.isProper && named.every(([fit]) => !fit.links.has(term)),
  );
  const where = new Whereabouts(index, index.respell(place.terms), strays);
  const inArea = (): Route[] => routesOfArea(index, wording.terms);

  // "Galitzenklamm Adrenalin" may be two routes, or one with the name of its gorge.
  const clauses = new Set(named.map(([fit]) => fit.naming[0]?.clause));
  if (clauses.size < named.length && !wording.isHyphenated) {
    return offer('doubtful', likeliestFirst(named.flat(), where, grade));
  }

  const matches = named.flatMap((rivals): NameMatch[] => {
    const given = { index, wording, where, unnamed };
    const left = narrowed(besideTheOthers(rivals, named), given, grade);
    const [fit = rivals[0]] = left;
    const alone = certaintyOf(fit, given);
    // A summit beside another ferrata may only be where that one led.
    const isShared = left.length > 1 || (named.length > 1 && !fit.name.isTitle);
    const certainty = isShared && alone !== 'unlikely' ? 'doubtful' : alone;
    if (namesOneRoute(certainty)) return offer(certainty, [fit.route]);

    // A shared first name or "Cima" is no reason to ask about a name that we do not know.
    const isFaint =
      weigh(fit.naming) < (weigh(fit.unwritten) > 0 ? WEIGHTS.strong : WEIGHTS.common);
    const isGuessed = fit.naming.every((term) => fit.links.get(term) === 'begun');
    if ((isFaint && strays.some(isStrong)) || (isGuessed && where.contradicts(fit.route)))
      return [];

    const sharingWords = fits.filter(({ naming }) => naming.some((term) => term === fit.naming[0]));
    const longerNames = index.namedFrom(fit.naming[0]?.key ?? '').map(({ route }) => route);
    const others = inArea();

    return offer(others.length > 1 ? 'area' : certainty, [
      ...likeliestFirst([...rivals, ...sharingWords], where, grade),
      ...longerNames.filter((route) => isWithin(SAME_PLACE_M, route, fit.route)),
      ...others,
    ]);
  });

  // A name that we do not know, in a place where we know some, may be their nickname.
  return matches.length > 0
    ? matches
    : offer('area', [...inArea(), ...where.routesThere(index.routes)]);
}
