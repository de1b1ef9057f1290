import { metresBetween, type Spot } from '@cengia/core/distance';
import { ascending } from 'd3-array';
import Flatbush from 'flatbush';

import { boxAround, boxOf } from '../geometry';
import type { Positions } from './positions';
import type { Going, PlaceKind } from './tags';

export interface Way {
  id: number;
  going: Going;
  /** Its own, and those of the ferrata relations that it belongs to. */
  names: string[];
  /** The numbers of the trails that run along it. */
  trails: string[];
  /** Numbers in `MapData.nodes`. Ways that meet share one. */
  nodes: number[];
  /** Whether walkers may only go the way that it is drawn. */
  oneway: boolean;
  /** A straight link that nobody mapped, which no track may show. */
  inferred: boolean;
  /** Whether it goes on beyond the extract's edge. */
  clipped: boolean;
}

export interface Place extends Spot {
  kind: PlaceKind;
  names: string[];
  translations: Partial<Record<'it' | 'de' | 'en', string>>;
  altM: number | null;
}

export interface Lift {
  names: string[];
  /** As drawn, which is mostly upwards. */
  ends: [Spot, Spot];
  hasCabins: boolean;
}

/** Finds the items whose bounds come within a reach of a place, in the order of the list. */
export function indexOf<Item>(
  items: Item[],
  spotsOf: (item: Item) => Spot[],
): (centre: Spot, reachM: number) => Item[] {
  if (items.length === 0) return () => [];

  const index = new Flatbush(items.length);
  for (const item of items) index.add(...boxOf(spotsOf(item)));
  index.finish();

  return (centre, reachM) =>
    index
      .search(...boxAround(centre, reachM))
      .sort(ascending)
      .flatMap((found) => items[found] ?? []);
}

/** What an extract holds near the routes. */
export class MapData {
  readonly waysNear: (centre: Spot, reachM: number) => Way[];
  readonly liftsNear: (centre: Spot, reachM: number) => Lift[];

  private readonly placesAround: (centre: Spot, reachM: number) => Place[];

  constructor(
    readonly nodes: Positions,
    found: { ways: Way[]; places: Place[]; lifts: Lift[] },
    /** The ways of each id that the catalogue names, such as `w123` or `r456`. */
    readonly waysOfId: Map<string, Way[]>,
  ) {
    this.waysNear = indexOf(found.ways, (way) => nodes.lineOf(way.nodes));
    this.liftsNear = indexOf(found.lifts, (lift) => lift.ends);
    this.placesAround = indexOf(found.places, (place) => [place]);
  }

  placesNear(centre: Spot, reachM: number, ...kinds: PlaceKind[]): Place[] {
    return this.placesAround(centre, reachM).filter(
      (place) => kinds.includes(place.kind) && metresBetween(place, centre) <= reachM,
    );
  }
}
