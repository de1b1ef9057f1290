import { metresBetween, type Spot } from '../search';
import type { Place, PlaceKind } from './place';

declare const require: (path: string) => unknown;

/** An import would build thousands of places at every launch. This does so at their first use. */
export function allPlaces(): readonly Place[] {
  return require('../catalogue/data/places.json') as Place[];
}

/** The places of one kind within a distance by air, nearest first. */
export function placesNear(centre: Spot, reachM: number, kind: PlaceKind): Place[] {
  return allPlaces()
    .filter((place) => place.kind === kind)
    .map((place) => ({ place, metres: metresBetween(centre, place) }))
    .filter(({ metres }) => metres <= reachM)
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place);
}
