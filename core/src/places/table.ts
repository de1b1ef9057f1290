import { isWithin, metresBetween, type Spot } from '../distance';
import { type AnyPlace, type Place, PLACE_KINDS, type PlaceKind } from './place';

// An import would build thousands of places at every launch. This does so at their first use.
declare const require: (path: string) => unknown;

/** The mapped places near the routes. */
function surveyedPlaces(): readonly Place[] {
  return require('../catalogue/data/places.json') as Place[];
}

/** The added places, which are the best known, and then the mapped ones by their kind. */
export function allPlaces(): AnyPlace[] {
  const added = require('../catalogue/data/addedPlaces.json') as AnyPlace[];
  const towns = require('../catalogue/data/towns.json') as Place[];

  const byKind = new Map(PLACE_KINDS.map((kind): [PlaceKind, Place[]] => [kind, []]));
  surveyedPlaces()
    .concat(towns)
    .forEach((place) => byKind.get(place.kind)?.push(place));

  return added.concat(...byKind.values());
}

/** The mapped places of one kind within a distance by air, nearest first. */
export function placesNear(centre: Spot, reachM: number, kind: PlaceKind): Place[] {
  return surveyedPlaces()
    .filter((place) => place.kind === kind && isWithin(reachM, centre, place))
    .sort((a, b) => metresBetween(centre, a) - metresBetween(centre, b));
}
