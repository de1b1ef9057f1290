import type { Route } from '../routes';
import { wordsOf } from './fold';
import { PLACE_NAMES } from './placeNames';
import type { RouteMatches } from './routeIndex';

interface MatchReason {
  kind: 'otherName' | 'place';
  text: string;
}

/** The other names and the places that a route was found by, where its row would not show them. */
export function reasonsFor(route: Route, words: RouteMatches['words']): MatchReason[] {
  const { name, altNames, municipality, massif, region } = route;

  const places = [municipality, massif, region].filter((place) => place !== null);
  const placeNames = [...places, ...places.flatMap((place) => PLACE_NAMES.get(place) ?? [])];
  const unseen = [
    ...altNames.map((text): MatchReason => ({ kind: 'otherName', text })),
    ...placeNames.map((text): MatchReason => ({ kind: 'place', text })),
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
