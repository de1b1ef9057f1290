import { isWithin, type Spot } from '../../distance';
import type { CatalogueIndex } from './catalogueIndex';
import { NEARBY_M, SAME_PLACE_M } from './gazetteer';
import { clausesOf, isStrong, isTelling, type Term } from './terms';

/** A place further than this from a route says that another is meant. */
const FAR_M = 40_000;

/** A name that can mean more spots than this is a region's, or a country's. */
const LOCAL_SPOTS_MAX = 30;

function isOnePlace([first, ...others]: Spot[]): boolean {
  return others.every((spot) => first && isWithin(2 * SAME_PLACE_M, first, spot));
}

/** Where a row says that its climb was. A name can mean several spots. */
export class Whereabouts {
  /** Whether it names any place, known or not. */
  readonly isGiven: boolean;
  /** For each place that is known by its whole name. */
  private readonly known: Spot[][] = [];
  /** Those too of which only a word is known, as "Garda" is of "Lago di Garda". */
  private readonly likely: Spot[][] = [];

  constructor(index: CatalogueIndex, place: Term[], besideName: Term[] = []) {
    this.isGiven = place.some(isTelling);

    const spotsOf = (terms: Term[]): Spot[] => {
      const keys = terms.map(({ key }) => key);
      const namesakes = index
        .named(keys[0] ?? '')
        .filter(({ nameKeys }) => keys.every((key) => nameKeys.has(key)));

      return [...index.places.find(keys), ...namesakes.map(({ route }) => route)];
    };

    for (const clause of [place, besideName].flatMap(clausesOf)) {
      const strong = clause.filter(isStrong);
      if (!clause.some(isTelling)) continue;

      const whole = spotsOf(clause.filter(({ weight }) => weight > 0));
      const spots = whole.length > 0 ? whole : strong.flatMap((term) => spotsOf([term]));

      if (whole.length > 0 && strong.length > 0) this.known.push(whole);
      if (spots.length > 0) this.likely.push(spots);
    }
  }

  supports(route: Spot): boolean {
    return this.placesWithin(NEARBY_M, route) > 0;
  }

  /** By a village, a summit or a massif. */
  pinpoints(route: Spot): boolean {
    return this.likely.some(
      (spots) =>
        spots.length <= LOCAL_SPOTS_MAX && spots.some((spot) => isWithin(NEARBY_M, spot, route)),
    );
  }

  /** The right region does not make up for the wrong village. */
  contradicts(route: Spot): boolean {
    const isFar = (spots: Spot[]): boolean => !spots.some((spot) => isWithin(FAR_M, spot, route));

    return this.known.some(isFar) && !this.pinpoints(route);
  }

  /** Greater for a route that lies in more of the places, and then near more of them. */
  closeness(route: Spot): number {
    return this.placesWithin(SAME_PLACE_M, route) + this.placesWithin(NEARBY_M, route);
  }

  /** Those in the place that was written, with their close neighbours. All, if none is. */
  narrow<Item extends { route: Spot }>(items: Item[]): Item[] {
    if (items.length < 2) return items;

    const closeness = items.map(({ route }) => this.closeness(route));
    const closest = items.filter((_item, at) => closeness[at] === Math.max(...closeness));

    return items.filter(({ route }) =>
      closest.some((other) => isWithin(SAME_PLACE_M, route, other.route)),
    );
  }

  /** The routes right at a village or summit that it names. A massif or a region says too little. */
  routesThere<Item extends Spot>(routes: readonly Item[]): Item[] {
    const spots = this.known.filter(isOnePlace).flat();

    return routes
      .filter((route) => spots.some((spot) => isWithin(SAME_PLACE_M, spot, route)))
      .filter((route) => this.placesWithin(FAR_M, route) >= this.known.length);
  }

  private placesWithin(metres: number, route: Spot): number {
    return this.likely.filter((spots) => spots.some((spot) => isWithin(metres, spot, route)))
      .length;
  }
}
