import type { Route } from '../routes';
import { wordsOf } from './fold';
import { PLACE_NAMES } from './placeNames';
import type { RouteMatches } from './routeIndex';
import { otherForms, tellingWords, typedWords } from './typedWords';

interface MatchReason {
  kind: 'otherName' | 'place';
  text: string;
}

/** Its municipality, massif and region, in each language. */
function placeNamesOf({ municipality, massif, region }: Route): string[] {
  const places = [municipality, massif, region].filter((place) => place !== null);

  return [...places, ...places.flatMap((place) => PLACE_NAMES.get(place) ?? [])];
}

/** Not so where the words only begin those of its places: "Turin" is not Thuringia. */
export function goesBy(route: Route, query: string): boolean {
  const typed = tellingWords(typedWords(query));
  const ofNames = [route.name, ...route.altNames].flatMap(wordsOf);
  const ofPlaces = placeNamesOf(route).flatMap(wordsOf);

  return typed.every(
    (word) =>
      ofNames.some((known) => known.startsWith(word)) ||
      [word, ...otherForms(word)].some((form) => ofNames.includes(form) || ofPlaces.includes(form)),
  );
}

/** The other names and the places that a route was found by, where its row would not show them. */
export function reasonsFor(route: Route, words: RouteMatches['words']): MatchReason[] {
  const { name, altNames, massif, region } = route;

  const unseen = [
    ...altNames.map((text): MatchReason => ({ kind: 'otherName', text })),
    ...placeNamesOf(route).map((text): MatchReason => ({ kind: 'place', text })),
  ];

  const reasons: MatchReason[] = [];

  for (const group of words) {
    const explains = (text: string): boolean => wordsOf(text).some((word) => group.includes(word));
    const seen = [name, massif ?? region, ...reasons.map(({ text }) => text)];
    const reason = !seen.some(explains) && unseen.find(({ text }) => explains(text));

    if (reason) reasons.push(reason);
  }

  return reasons;
}
