import { append } from '../../maps';
import { type AnyPlace, namesOf, spotsOf } from '../../places';
import type { Spot } from '../../search';
import { keysOf } from './terms';

/** Somewhere that a set of words can mean: a town, a summit, or a route by its massif. */
export interface Landmark extends Spot {
  keys: Set<string>;
}

/** A place this close to a route can be written beside its name. */
export const NEARBY_M = 25_000;

/** One place cannot tell apart routes that lie this close together. */
export const SAME_PLACE_M = 6000;

/** Finds where the places lie that people write beside a route. */
export class Gazetteer {
  private readonly byKey = new Map<string, Landmark[]>();
  private readonly lowland = new Set<string>();

  constructor(places: readonly AnyPlace[], ofRoutes: Landmark[]) {
    ofRoutes.forEach((landmark) => this.enter(landmark));

    for (const place of places) {
      for (const name of new Set(namesOf(place))) {
        const keys = keysOf(name);

        spotsOf(place).forEach((spot) => this.enter({ ...spot, keys: new Set(keys) }));
        if (place.kind !== 'summit' && place.kind !== 'hut') this.lowland.add(keys.join());
      }
    }
  }

  /** Those that have all of these words. */
  find([first = '', ...others]: string[]): Landmark[] {
    const landmarks = this.byKey.get(first) ?? [];

    return landmarks.filter(({ keys }) => others.every((key) => keys.has(key)));
  }

  /** Whether these words are the whole name of a town, a village or a lake. */
  isLowland(keys: string[]): boolean {
    return this.lowland.has(keys.join());
  }

  private enter(landmark: Landmark): void {
    landmark.keys.forEach((key) => append(this.byKey, key, landmark));
  }
}
