import { append } from '../../collections';
import { isWithin, type Spot } from '../../distance';
import { type AnyPlace, namesOf, spotsOf } from '../../places';
import { type Term, wordingOf } from './terms';

/** Somewhere that a set of words can mean: a town, a summit, or a route by its massif. */
export interface Landmark extends Spot {
  keys: Set<string>;
}

/** A place this close to a route can be written beside its name. */
export const NEARBY_M = 25_000;

/** One place cannot tell apart routes that lie this close together. */
export const SAME_PLACE_M = 6000;

/** A town, a village or a lake. */
export function isLowland({ kind }: AnyPlace): boolean {
  return kind !== 'summit' && kind !== 'hut';
}

function sameInAnyOrder(terms: Term[]): string {
  return terms
    .flatMap(({ key, weight }) => (weight > 0 ? key : []))
    .sort()
    .join();
}

/** Finds where the places lie that people write beside a route. */
export class Gazetteer {
  private readonly byKey = new Map<string, Landmark[]>();
  private readonly byWholeName = new Map<string, AnyPlace[]>();

  constructor(places: readonly AnyPlace[], ofRoutes: Landmark[]) {
    ofRoutes.forEach((landmark) => this.enter(landmark));

    for (const place of places) {
      for (const name of new Set(namesOf(place))) {
        const { terms } = wordingOf(name);
        const keys = new Set(terms.map(({ key }) => key));

        spotsOf(place).forEach((spot) => this.enter({ ...spot, keys }));
        append(this.byWholeName, sameInAnyOrder(terms), place);
      }
    }
  }

  /** Those that have all of these words. */
  find([first = '', ...others]: string[]): Landmark[] {
    const landmarks = this.byKey.get(first) ?? [];

    return landmarks.filter(({ keys }) => others.every((key) => keys.has(key)));
  }

  /** The places near a spot whose whole name these words are, with a "Monte" or not. */
  calledSo(terms: Term[], near: Spot): AnyPlace[] {
    const places = this.byWholeName.get(sameInAnyOrder(terms)) ?? [];

    return places.filter((place) => spotsOf(place).some((spot) => isWithin(NEARBY_M, spot, near)));
  }

  private enter(landmark: Landmark): void {
    landmark.keys.forEach((key) => append(this.byKey, key, landmark));
  }
}
