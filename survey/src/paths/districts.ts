import type { RouteRows } from '@cengia/core/catalogue';
import { groups, sort } from 'd3-array';

import type { MapData } from '../extract/mapData';
import { REACH_M } from '../extract/readExtract';
import type { Terrain } from '../terrain/terrain';
import { Network } from './network';

/** All that is known of the land round some routes. */
export interface District {
  map: MapData;
  terrain: Terrain;
  network: Network;
}

const DISTRICT_DEGREES = 0.25;

function districtOf({ listed: { lat, lng } }: RouteRows): string {
  return [lat, lng].map((degrees) => Math.floor(degrees / DISTRICT_DEGREES)).join();
}

/** Each route with its district. Neighbours share one, and only one graph is held at a time. */
export async function* inDistricts(
  map: MapData,
  terrain: Terrain,
  routes: RouteRows[],
): AsyncGenerator<[RouteRows, District]> {
  for (const [, neighbours] of sort(groups(routes, districtOf), ([name]) => name)) {
    const ways = new Set(neighbours.flatMap(({ listed }) => map.waysNear(listed, REACH_M)));
    const network = await Network.of(map, terrain, [...ways]);

    for (const route of neighbours) yield [route, { map, terrain, network }];
  }
}
