import type { Spot } from '@cengia/core/distance';
import { group, mean } from 'd3-array';

import { blocksOf, type OsmNode, type OsmRelation, type OsmWay, type Tags } from './elements';
import { type Lift, MapData, type Place, type Way } from './mapData';
import { Positions } from './positions';
import { goingOf, heightOf, isLift, namesOf, placeKindOf, trailNumbersOf } from './tags';
import { vicinityOf } from './vicinity';

/** No approach begins further from its route than this, by air. */
export const REACH_M = 8000;

/** People stay this far from a route. */
export const TOWN_REACH_M = 25_000;

const ORDER = { node: 0, way: 1, relation: 2 };

type Located = Spot & { osm?: string[] };

function centreOf(spots: Spot[]): Spot {
  return { lat: mean(spots, ({ lat }) => lat) ?? NaN, lng: mean(spots, ({ lng }) => lng) ?? NaN };
}

/** A way's stretches between the nodes that were not kept. */
function runsOf(nodes: number[]): number[][] {
  const gap = nodes.indexOf(-1);
  if (gap === -1) return [nodes];

  const runs: number[][] = [[]];

  for (const node of nodes) {
    if (node === -1) runs.push([]);
    else runs.at(-1)?.push(node);
  }

  return runs.filter((run) => run.length > 1);
}

/** Takes an extract's elements in their order, and keeps what lies near the routes. */
class Sieve {
  private readonly nodes = new Positions();
  private readonly ways: Way[] = [];
  private readonly places: Place[] = [];
  private readonly lifts: Lift[] = [];

  /** The centre of each way, since a relation may turn out to have it as a car park's outline. */
  private readonly outlines = new Positions();
  private readonly members = new Map<number, OsmRelation['members']>();
  private readonly isNear: (lat: number, lng: number) => boolean;
  private readonly isInRegion: (lat: number, lng: number) => boolean;
  private readonly wantedIds: Set<string>;
  private waysById?: Map<number, Way[]>;

  constructor(routes: Located[]) {
    this.isNear = vicinityOf(routes, REACH_M);
    this.isInRegion = vicinityOf(routes, TOWN_REACH_M);
    this.wantedIds = new Set(routes.flatMap((route) => route.osm ?? []));
  }

  takeNode({ id, lat, lon: lng, tags }: OsmNode): void {
    if (this.isNear(lat, lng)) this.nodes.add(id, lat, lng);
    if (tags && this.isInRegion(lat, lng)) this.takePlace(tags, { lat, lng });
  }

  takeWay({ id, refs, tags = {} }: OsmWay): void {
    const nodes = refs.map((ref) => this.nodes.numberOf(ref));
    const line = this.nodes.lineOf([...new Set(nodes)].filter((node) => node !== -1));
    const [first, last] = [line[0], line.at(-1)];
    if (!first || !last) return;

    const clipped = nodes.includes(-1);
    const centre = centreOf(line);

    this.outlines.add(id, centre.lat, centre.lng);
    this.takePlace(tags, centre);

    if (isLift(tags) && !clipped) {
      const hasCabins = tags.aerialway !== 'chair_lift';
      this.lifts.push({ names: namesOf(tags), ends: [first, last], hasCabins });
    }

    // A closed ferrata is often tagged as no highway at all.
    const going = goingOf(tags) ?? (this.wantedIds.has(`w${id}`) ? 'ferrata' : null);
    if (!going) return;

    for (const run of runsOf(nodes)) {
      this.ways.push({
        id,
        going,
        names: namesOf(tags),
        trails: trailNumbersOf(tags),
        nodes: run,
        oneway: going === 'ferrata' && (tags['oneway:foot'] ?? tags.oneway) === 'yes',
        inferred: tags['source:geometry'] === 'inferred',
        clipped,
      });
    }
  }

  takeRelation({ id, members, tags = {} }: OsmRelation): void {
    const wayIds = members.flatMap(({ type, ref }) => (type === 'way' ? ref : []));

    if (tags.type === 'multipolygon') {
      const outlines = wayIds.map((way) => this.outlines.numberOf(way)).filter((way) => way !== -1);
      if (outlines.length > 0) this.takePlace(tags, centreOf(this.outlines.lineOf(outlines)));

      return;
    }

    const isForWalkers = /^(hiking|foot|via_ferrata)$/.test(tags.route ?? '');
    const ways = isForWalkers ? wayIds.flatMap((way) => this.waysOf(way)) : [];

    for (const way of ways) {
      way.trails.push(...trailNumbersOf(tags));
      if (tags.route === 'via_ferrata') way.names.push(...namesOf(tags));
    }

    if (ways.length > 0 || this.wantedIds.has(`r${id}`)) this.members.set(id, members);
  }

  finish(): MapData {
    const waysOfId = [...this.wantedIds].map((id): [string, Way[]] => {
      const number = Number(id.slice(1));
      if (id.startsWith('r')) return [id, this.waysOfRelation(number, new Set())];

      return [id, id.startsWith('w') ? this.waysOf(number) : []];
    });

    const { ways, places, lifts } = this;

    return new MapData(this.nodes, { ways, places, lifts }, new Map(waysOfId));
  }

  private takePlace(tags: Tags, { lat, lng }: Spot): void {
    const kind = placeKindOf(tags);
    if (!kind) return;

    const { 'name:it': it, 'name:de': de, 'name:en': en } = tags;
    const names = { names: namesOf(tags), translations: { it, de, en } };

    this.places.push({ kind, lat, lng, ...names, altM: heightOf(tags) });
  }

  /** Only once every way has been read. */
  private waysOf(id: number): Way[] {
    this.waysById ??= group(this.ways, (way) => way.id);

    return this.waysById.get(id) ?? [];
  }

  private waysOfRelation(id: number, visited: Set<number>): Way[] {
    if (visited.has(id)) return [];
    visited.add(id);

    return (this.members.get(id) ?? []).flatMap(({ type, ref }) => {
      if (type === 'relation') return this.waysOfRelation(ref, visited);

      return type === 'way' ? this.waysOf(ref) : [];
    });
  }
}

/** Reads an OpenStreetMap extract once through. Its memory follows the routes, not the file. */
export async function readExtract(
  path: string,
  routes: Located[],
  onProgress: (share: number) => void,
): Promise<MapData> {
  const sieve = new Sieve(routes);
  let [stage, lastId] = [ORDER.node, -Infinity];

  for await (const block of blocksOf(path, onProgress)) {
    for (const element of block) {
      if (!element.type) continue;

      if (ORDER[element.type] === stage ? element.id <= lastId : ORDER[element.type] < stage) {
        throw new Error('The extract is not sorted by type and id. "osmium sort" will sort it');
      }

      stage = ORDER[element.type];
      lastId = element.id;

      if (element.type === 'node') sieve.takeNode(element);
      else if (element.type === 'way') sieve.takeWay(element);
      else sieve.takeRelation(element);
    }
  }

  if (stage === ORDER.node) throw new Error('The extract has no ways. It may be cut short');

  return sieve.finish();
}
