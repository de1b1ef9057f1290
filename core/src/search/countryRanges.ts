import type { Route } from '../routes';

/** The adjectives of each country, folded, in the three languages. */
const ADJECTIVES: Record<string, RegExp> = {
  IT: /^(?:italian[ae]?|italienische[nr]?)$/,
  AT: /^(?:austrian|austriache|osterreichische[nr]?)$/,
  CH: /^(?:swiss|svizzere|schweizer(?:ische[nr]?)?)$/,
  DE: /^(?:german|tedesche|deutsche[nr]?|bavarian|bavaresi|baye?rische[nr]?)$/,
  FR: /^(?:french|francesi|franzosische[nr]?)$/,
  SI: /^(?:slovene|slovenian|slowenische[nr]?)$/,
};

const ALPS = /^(?:alps|alpi|alpen)$/;

/** The foot of the Alps, very roughly, as longitude and latitude. Model-labelled, and never shown. */
const ALPINE_OUTLINE: [number, number][] = [
  [5, 43.5],
  [5, 44.9],
  [6.1, 46.3],
  [9.5, 47.7],
  [13, 48],
  [16.4, 48.4],
  [16.3, 47.5],
  [15.6, 47.1],
  [15.7, 46.3],
  [11.4, 45.4],
  [7.7, 45.2],
  [7.7, 44.5],
  [8.5, 44.4],
  [7.5, 43.5],
];

/** Inside, a line due east crosses the outline an odd number of times. */
function isInTheAlps({ lat, lng }: Route): boolean {
  const crossed = ALPINE_OUTLINE.filter(([x, y], at) => {
    const [lastX, lastY] = ALPINE_OUTLINE.at(at - 1) ?? [x, y];

    return y > lat !== lastY > lat && lng < x + ((lastX - x) * (lat - y)) / (lastY - y);
  });

  return crossed.length % 2 === 1;
}

interface CountryRange {
  /** The typed words that remain, such as "Dolomites". */
  rest: string[];
  holds: (route: Route) => boolean;
}

/** Reads words such as "French Alps" or "Dolomiti italiane", which no route has among its places. */
export function countryRangeIn(words: string[]): CountryRange | null {
  const found = Object.entries(ADJECTIVES).find(([, form]) =>
    words.some((word) => form.test(word)),
  );
  if (!found || words.length < 2) return null;

  const [country, adjective] = found;
  const meansTheAlps = words.some((word) => ALPS.test(word));

  return {
    rest: words.filter((word) => !adjective.test(word) && !ALPS.test(word)),
    holds: (route) => route.country === country && (!meansTheAlps || isInTheAlps(route)),
  };
}
