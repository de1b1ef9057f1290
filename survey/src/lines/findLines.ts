import type { ListedRow } from '@cengia/core/catalogue';
import { metresBetween } from '@cengia/core/distance';
import { greatest, group, min, sort, sum } from 'd3-array';

import type { MapData, Way } from '../extract/mapData';
import { isSidePath } from '../extract/tags';
import { inSteps, metresAlong } from '../geometry';
import { hasOwnName, isSameName, likeness, SAME_NAME } from '../names';

/** The mapped ways of one route. */
export interface Line {
  ways: Way[];
  foundBy: 'ids' | 'name' | 'position';
  /** Of all its ways, variants too. */
  mappedM: number;
}

const NAME_REACH_M = 2000;

/** A namesake further off than this is another route. */
const NAME_ANCHOR_M = 1000;

const NAMELESS_REACH_M = 80;

/** A way under another name is the route's only if the route lies right on it. */
const RENAMED_REACH_M = 20;

function metresTo(map: MapData, way: Way, route: ListedRow): number {
  const spots = inSteps(map.nodes.lineOf(way.nodes), 10);

  return min(spots, (spot) => metresBetween(spot, route)) ?? Infinity;
}

function lengthOfWays(map: MapData, ways: Way[]): number {
  return sum(ways, (way) => metresAlong(map.nodes.lineOf(way.nodes)));
}

/** The best of several kinds of way that there is any of. */
function preferring(ways: Way[], isBetter: (way: Way) => boolean): Way[] {
  return ways.some(isBetter) ? ways.filter(isBetter) : ways;
}

/** A relation is often a whole trail, with its approach and with the next ferrata. */
function waysByIds(map: MapData, { osm = [] }: ListedRow, listedIds: Set<string>): Way[] {
  const ways = [...new Set(osm.flatMap((id) => map.waysOfId.get(id) ?? []))];
  const isListed = (way: Way): boolean => osm.includes(`w${way.id}`);
  const own = ways.filter((way) => isListed(way) || !listedIds.has(`w${way.id}`));

  return preferring(own, (way) => isListed(way) || way.going === 'ferrata');
}

interface Claim {
  route: ListedRow;
  way: Way;
  likeness: number;
  metres: number;
}

/** A plain path must bear the very name, since many are named after the same summit. */
function likenessTo({ name, altNames = [] }: ListedRow, way: Way): number {
  if (way.names.length === 0 || way.going === 'road') return 0;
  if (way.going !== 'ferrata') return Number(way.names.some((each) => isSameName(each, name)));

  return Math.max(likeness([name], way.names), SAME_NAME * likeness(altNames, way.names));
}

/** Gives each free way to the route whose name is most like its own. */
function claimsByName(map: MapData, routes: ListedRow[], taken: Set<Way>): Map<ListedRow, Claim[]> {
  const claims = routes.flatMap((route) =>
    map.waysNear(route, NAME_REACH_M).flatMap((way) => {
      const alike = taken.has(way) || way.inferred ? 0 : likenessTo(route, way);

      return alike > 0 ? { route, way, likeness: alike, metres: metresTo(map, way, route) } : [];
    }),
  );

  const winners = [...group(claims, (claim) => claim.way).values()].flatMap(
    (rivals) => greatest(rivals, (a, b) => a.likeness - b.likeness || b.metres - a.metres) ?? [],
  );

  return group(winners, (claim) => claim.route);
}

/** Ways that add words to the name are mostly variants, unless they make up most of the route. */
function waysByName(map: MapData, claims: Claim[]): Way[] {
  const ways = claims.map((claim) => claim.way);
  const namesakes = claims.flatMap((claim) => (claim.likeness >= SAME_NAME ? claim.way : []));
  const main = lengthOfWays(map, namesakes) * 3 >= lengthOfWays(map, ways) ? namesakes : ways;

  return preferring(main, (way) => !way.names.some(isSidePath));
}

/** The free ferrata that the route lies on, with what continues it under the same name. */
function waysByPosition(
  map: MapData,
  route: ListedRow,
  rivals: ListedRow[],
  taken: Set<Way>,
): Way[] {
  const free = map
    .waysNear(route, NAME_REACH_M)
    .filter((way) => way.going === 'ferrata' && !way.inferred && !taken.has(way));

  const [nearest] = sort(free, (way) => metresTo(map, way, route));
  if (!nearest) return [];

  const metres = metresTo(map, nearest, route);
  if (metres > (hasOwnName(nearest.names) ? RENAMED_REACH_M : NAMELESS_REACH_M)) return [];

  const ways = new Set([nearest]);
  const kin = free.filter((way) => !hasOwnName(way.names) || way.names[0] === nearest.names[0]);

  for (const { nodes } of ways) {
    for (const way of kin) if (way.nodes.some((node) => nodes.includes(node))) ways.add(way);
  }

  const isContested = rivals
    .filter((rival) => rival !== route && metresBetween(rival, route) < NAME_REACH_M)
    .some((rival) => [...ways].some((way) => metresTo(map, way, rival) < metres + RENAMED_REACH_M));

  return isContested ? [] : [...ways];
}

/** Each route's ways: by its ids, else by its name, else by its position. None takes another's. */
export function findLines(map: MapData, routes: ListedRow[]): Map<string, Line> {
  const listedIds = new Set(routes.flatMap((route) => route.osm ?? []));
  const byIds = new Map(routes.map((route) => [route, waysByIds(map, route, listedIds)]));
  const taken = new Set([...byIds.values()].flat());
  const byName = claimsByName(map, routes, taken);
  const lines = new Map<string, Line>();

  function give({ id }: ListedRow, ways: Way[], foundBy: Line['foundBy']): void {
    if (ways.length > 0) lines.set(id, { ways, foundBy, mappedM: lengthOfWays(map, ways) });
  }

  for (const [route, ways] of byIds) {
    const claims = byName.get(route) ?? [];
    const isAnchored = ways.length > 0 || claims.some((claim) => claim.metres <= NAME_ANCHOR_M);
    const lacksWays = route.osm?.some((id) => id[0] === 'w' && !map.waysOfId.get(id)?.length);

    if (ways.length > 0 && !lacksWays) give(route, ways, 'ids');
    else if (isAnchored) give(route, [...ways, ...waysByName(map, claims)], 'name');

    for (const { way } of claims) taken.add(way);
  }

  const unmatched = routes.filter((route) => !lines.has(route.id));
  for (const route of unmatched)
    give(route, waysByPosition(map, route, unmatched, taken), 'position');

  return lines;
}
