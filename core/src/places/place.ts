import type { Spot } from '../distance';

/** In the order in which search offers them. An `area` is a holiday region, or a park. */
export const PLACE_KINDS = [
  'area',
  'valley',
  'city',
  'town',
  'village',
  'saddle',
  'lake',
  'hut',
  'summit',
  'hamlet',
  'locality',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

type Language = 'it' | 'de' | 'en';

interface Named extends Partial<Record<Language, string>> {
  kind: PlaceKind;
  /** As on its signs, which can have two or three languages, and any others that it goes by. */
  names: string[];
}

/** A place with its own position on a map. */
export interface Place extends Named, Spot {}

/** A place that the map lacks, or lacks names of. It lies where these mapped places do. */
interface AddedPlace extends Named {
  anchors: (Spot & { name: string })[];
}

export type AnyPlace = Place | AddedPlace;

/** Its name in that language, or else the first on its signs. */
export function placeName(place: AnyPlace, language: Language): string {
  return place[language] ?? place.names[0] ?? '';
}

export function namesOf({ names, it, de, en }: AnyPlace): string[] {
  return it || de || en ? [...names, it, de, en].filter((name) => name !== undefined) : names;
}

/** One spot for a village, and one for each of its villages for a valley or a long lake. */
export function spotsOf(place: AnyPlace): Spot[] {
  return ('anchors' in place ? place.anchors : [place]).map(({ lat, lng }) => ({ lat, lng }));
}
