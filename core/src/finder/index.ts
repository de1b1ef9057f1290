import { metresToNearest } from '../distance';
import { type Massif, massifsOf } from '../massifs';
import { oncePer } from '../memo';
import {
  allPlaces,
  type AnyPlace,
  fittingRadiusKm,
  namesOf,
  type PlaceKind,
  routesIn,
  spotsOf,
  type Vicinity,
} from '../places';
import type { Route } from '../routes';
import {
  goesBy,
  NameIndex,
  type NameMatch,
  PLACE_NAMES,
  respell,
  type RouteIndex,
  type RouteMatches,
  wordsOf,
} from '../search';

/** More would push the routes under the keyboard. */
const MOST_PLACES = 3;
const MOST_MASSIFS = 2;

/** Two entries of one name this close together are one place. */
const SAME_PLACE_M = 4000;

/** Namesakes are ranked by their size, and then by the routes within this distance. */
const SIZES: Partial<Record<PlaceKind, number>> = { city: 2, town: 2, village: 1 };
const NEIGHBOURHOOD_KM = 15;

type PlaceMatch = NameMatch<AnyPlace>;

export interface PlaceOffer {
  place: AnyPlace;
  /** Under the name that was typed, with a radius that holds some routes. */
  vicinity: Vicinity & { name: string };
}

/** All that some typed words may mean. */
export interface Lookup {
  routes: RouteMatches;
  massifs: NameMatch<Massif>[];
  places: PlaceOffer[];
  /** True where the places are only spelt much like the words. */
  placesGuessed: boolean;
  /** The place that must be meant, since no route is. The routes near it are the answer. */
  meant: PlaceOffer | null;
}

let indexOfPlaces: NameIndex<AnyPlace> | undefined;

/** Loads and indexes the places at its first call. */
export function placeIndex(): NameIndex<AnyPlace> {
  indexOfPlaces ??= new NameIndex(allPlaces(), namesOf);

  return indexOfPlaces;
}

const massifIndexOf = oncePer(
  (routes: readonly Route[]) =>
    new NameIndex(
      [...massifsOf(routes).all].sort((a, b) => b.routes.length - a.routes.length),
      ({ name }) => [name, ...(PLACE_NAMES.get(name) ?? [])],
    ),
);

function isSamePlace(one: PlaceMatch, other: PlaceMatch): boolean {
  const folded = ({ names }: PlaceMatch): string[] => names.map((name) => wordsOf(name).join());
  const [ours, theirs] = [spotsOf(one.item), spotsOf(other.item)];
  const apartM = Math.min(...ours.map((spot) => metresToNearest(spot, theirs)));

  const isItsAnchor = apartM === 0 && ours.length + theirs.length === 2;
  const isNamesake = folded(one).some((name) => folded(other).includes(name));

  return isItsAnchor || (isNamesake && apartM < SAME_PLACE_M);
}

function isWellKnown({ item }: PlaceMatch): boolean {
  return 'anchors' in item;
}

/** Once a whole name is typed, only well-known places are offered beside those of that name. */
function likeliestFirst(matches: PlaceMatch[], routes: readonly Route[]): PlaceMatch[] {
  const namesakes = matches.filter(({ whole }) => whole);
  if (namesakes.length === 0) return matches;

  const sizeOf = ({ item }: PlaceMatch): number => SIZES[item.kind] ?? 0;
  const routesNear = oncePer(({ item }: PlaceMatch) =>
    routesIn({ spots: spotsOf(item), radiusKm: NEIGHBOURHOOD_KM }, routes),
  );

  return [
    ...namesakes.filter(isWellKnown),
    ...namesakes
      .filter((match) => !isWellKnown(match))
      .sort((a, b) => sizeOf(b) - sizeOf(a) || routesNear(b).length - routesNear(a).length),
    ...matches.filter((match) => !match.whole && isWellKnown(match)),
  ];
}

function firstPlaces(matches: PlaceMatch[], routes: readonly Route[]): PlaceMatch[] {
  const first: PlaceMatch[] = [];

  for (const match of likeliestFirst(matches, routes)) {
    if (first.length === MOST_PLACES) break;
    if (!first.some((other) => isSamePlace(match, other))) first.push(match);
  }

  return first;
}

function offerOf(
  { item: place, names: [name = ''] }: PlaceMatch,
  routes: readonly Route[],
): PlaceOffer {
  const spots = spotsOf(place);

  return { place, vicinity: { name, spots, radiusKm: fittingRadiusKm(spots, place.kind, routes) } };
}

/** Where nothing else is found, a well-known place or a village among the words is the best guess. */
function guessedPlaces(
  names: NameIndex<AnyPlace>,
  query: string,
  { routes }: RouteMatches,
): PlaceMatch[] {
  const speltAlike = names.guess(query);
  if (speltAlike.length > 0 || routes.length > 0) return speltAlike;

  return names.within(query).filter((match) => isWellKnown(match) || match.item.kind in SIZES);
}

/** A place's whole name outweighs a guess at a route, and a well-known one a match by chance. */
function outweighs(place: PlaceMatch, { routes, guessed }: RouteMatches, query: string): boolean {
  if (!place.whole) return false;

  return guessed || (isWellKnown(place) && !routes.some((route) => goesBy(route, query)));
}

/** Finds routes, massifs and places. Nothing is guessed at while anything matches as typed. */
export function lookUp(index: RouteIndex, query: string, names = placeIndex()): Lookup {
  const routes = index.match(query);
  const namesARoute = routes.routes.length > 0 && !routes.guessed;

  const asTyped = names.match(query);
  const placesGuessed = !namesARoute && asTyped.length === 0;
  const possible = placesGuessed ? guessedPlaces(names, query, routes) : asTyped;
  const matches = firstPlaces(possible, index.routes);
  const places = matches.map((match) => offerOf(match, index.routes));

  const [likeliest] = placesGuessed ? [] : matches;
  const isMeant = routes.routes.length === 0 || (likeliest && outweighs(likeliest, routes, query));
  const meant = isMeant ? (places[0] ?? null) : null;

  const massifs = massifIndexOf(index.routes).match(query).slice(0, MOST_MASSIFS);

  return { routes, massifs, places, placesGuessed, meant };
}

/** For words that find nothing: the name of a place or a route that is spelt most like them. */
export function nearestSpelling(index: RouteIndex, query: string): string | null {
  const words = respell(query, [index.vocabulary, placeIndex().vocabulary]);
  if (words === '') return null;

  const { routes, meant } = lookUp(index, words);
  if (meant) return meant.vicinity.name;

  const [route] = routes.routes;
  if (!route) return null;

  // Folded words are no spelling, so they are given as the route's record has them.
  const { name, altNames, massif, municipality, region } = route;
  const written = [name, ...altNames, massif, municipality, region].join(' ').split(/[\s()'’/-]+/);

  return words
    .split(' ')
    .map((word) => written.find((one) => wordsOf(one).join() === word) ?? word)
    .join(' ');
}
