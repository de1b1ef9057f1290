import type { Spot } from '../search';

export type PlaceKind =
  'city' | 'town' | 'village' | 'hamlet' | 'locality' | 'lake' | 'hut' | 'summit' | 'saddle';

type Language = 'it' | 'de' | 'en';

export interface Place extends Spot, Partial<Record<Language, string>> {
  kind: PlaceKind;
  /** As on its signs, which can have two or three languages. */
  names: string[];
}

/** Its name in that language, or else the first on its signs. */
export function placeName(place: Place, language: Language): string {
  return place[language] ?? place.names[0] ?? '';
}
