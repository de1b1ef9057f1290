import type { RouteRows } from '@cengia/core/catalogue';
import { groups, sort } from 'd3-array';

import { centresOf, type Coverage } from '../coverage';
import type { MapData, Way } from '../extract/mapData';
import { REACH_M } from '../extract/readExtract';
import type { Terrain } from '../terrain/terrain';
import { Network } from './network';

/** All that is known of the land round some routes. */
export interface District {
  map: MapData;
  terrain: Terrain;
  network: Network;
  /** The id of the route that a way belongs to. */
  routeWays: Map<Way, string>;
}

const DISTRICT_DEGREES = 0.25;

function districtOf({ listed: { lat, lng } }: RouteRows): string {
  return [lat, lng].map((degrees) => Math.floor(degrees / DISTRICT_DEGREES)).join();
}

/** Each route with its district. Neighbours share one, and only one graph is held at a time. */
export async function* inDistricts(
  { map, lines, covered }: Coverage,
  terrain: Terrain,
): AsyncGenerator<[RouteRows, District]> {
  const routeWays = new Map([...lines].flatMap(([id, { ways }]) => ways.map((way) => [way, id])));

  for (const [, neighbours] of sort(groups(covered, districtOf), ([name]) => name)) {
    const ways = new Set(neighbours.flatMap(centresOf).flatMap((at) => map.waysNear(at, REACH_M)));
    const network = await Network.of(map, terrain, [...ways]);

    for (const route of neighbours) yield [route, { map, terrain, network, routeWays }];
  }
}
