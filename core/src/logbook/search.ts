import { oncePer } from '../memo';
import type { OwnRoute } from '../ownRoutes';
import { wordsOf } from '../search';
import type { Entry } from './entries';

/** Folded as route search does. That drops other scripts, so the text is also kept as it is. */
function searchable(texts: (string | null)[]): string[] {
  const text = texts.filter(Boolean).join(' ');

  return text ? [wordsOf(text).join(' '), text.toLowerCase()] : [];
}

const textsOfClimb = oncePer(({ note, partners }: Entry['climb']) =>
  searchable([note, ...partners]),
);

const textsOfRoute = oncePer((route: NonNullable<Entry['route']>) =>
  searchable(
    'place' in route
      ? [route.name, route.place]
      : [route.name, ...route.altNames, route.massif, route.region],
  ),
);

function wordsSought(query: string): { typed: string; folded: string }[] {
  const words = query.toLowerCase().match(/\S+/g) ?? [];

  return words.map((typed) => ({ typed, folded: wordsOf(typed).join(' ') || typed }));
}

function holds(texts: string[], word: string): boolean {
  return texts.some((text) => text.includes(word));
}

/** The entries that hold every word of the query in their route, note, partners or date. */
export function searchEntries(entries: readonly Entry[], query: string): Entry[] {
  const words = wordsSought(query);

  return entries.filter(({ climb, route, when }) =>
    words.every(
      ({ typed, folded }) =>
        when.startsWith(typed) ||
        holds(route ? textsOfRoute(route) : [], folded) ||
        holds(textsOfClimb(climb), folded),
    ),
  );
}

export function searchOwnRoutes(routes: readonly OwnRoute[], query: string): OwnRoute[] {
  const words = wordsSought(query);

  return routes.filter((route) => words.every(({ folded }) => holds(textsOfRoute(route), folded)));
}
