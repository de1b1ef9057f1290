import { metresBetween, type Spot } from '@cengia/core/distance';
import { least, pairs, sum } from 'd3-array';
import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { indexOf, type MapData, type Way } from '../extract/mapData';
import type { Ground, Terrain } from '../terrain/terrain';

/** A node where a search can turn, begin or end. */
export interface Junction {
  node: number;
  ground: Ground;
}

/** Part of a way, between two of its nodes by their order. */
interface Stretch {
  way: Way;
  first: number;
  last: number;
  metres: number;
}

/** A step that no way makes, which one search adds and takes away again. */
interface Hop {
  cost: number;
}

/** A stretch as it was walked. */
export interface Leg {
  way: Way;
  line: Spot[];
  metres: number;
  /** Whether it went the way that it is drawn. */
  forwards: boolean;
}

/** A node where a search may begin or end, at a price. */
export type Entry = Hop & { node: number };

/** A junction near a place. */
interface Door {
  node: number;
  metres: number;
}

interface Search<Goal extends Entry> {
  from: Entry[];
  to: Goal[];
  costOf: (way: Way, metres: number, from: Ground, to: Ground) => number;
  /** Gaps that may be crossed. */
  bridges?: (Hop & { from: number; to: number })[];
}

/** Short enough that a stretch hides no hill, and that every place has a junction close by. */
const STRETCH_M = 150;

/** Lifts, car parks and newer ferratas often touch no mapped path. */
const OFF_PATH_M = 250;

/** The nearest junction may be on a path that leads nowhere. */
const DOORS = 8;

const [ORIGIN, GOAL] = [-1, -2];

/** The length of the legs, or of those that lie on certain ways. */
export function metresOn(legs: Leg[], counts: (way: Way) => boolean = () => true): number {
  return sum(legs, (leg) => (counts(leg.way) ? leg.metres : 0));
}

function endsOf({ way, first, last }: Stretch): [number, number] {
  return [way.nodes[first] ?? NaN, way.nodes[last] ?? NaN];
}

function stretchesOf(map: MapData, ways: Way[]): Stretch[] {
  const [seen, shared] = [new Set<number>(), new Set<number>()];

  for (const { nodes } of ways) {
    for (const node of nodes) (seen.has(node) ? shared : seen).add(node);
  }

  return ways.flatMap((way) => {
    const stretches: Stretch[] = [];
    let [first, metres] = [0, 0];

    pairs(map.nodes.lineOf(way.nodes), metresBetween).forEach((stepM, step, steps) => {
      const last = step + 1;
      metres += stepM;

      if (metres + (steps[last] ?? Infinity) > STRETCH_M || shared.has(way.nodes[last] ?? NaN)) {
        stretches.push({ way, first, last, metres });
        [first, metres] = [last, 0];
      }
    });

    return stretches;
  });
}

/** The ways of one district, as a graph to search. */
export class Network {
  private readonly junctionsNear: (centre: Spot, reachM: number) => Junction[];
  private readonly onPaths = new Set<number>();
  private readonly doors = new WeakMap<Spot, Door[]>();
  private readonly graph = createGraph<Ground, Stretch | Hop>({ multigraph: true });

  private constructor(
    private readonly map: MapData,
    junctions: Junction[],
    stretches: Stretch[],
  ) {
    for (const { node, ground } of junctions) this.graph.addNode(node, ground);

    for (const stretch of stretches) {
      const [from, to] = endsOf(stretch);

      this.graph.addLink(from, to, stretch);
      if (stretch.way.going !== 'ferrata') this.onPaths.add(from).add(to);
    }

    this.junctionsNear = indexOf(junctions, (junction) => [junction.ground]);
  }

  static async of(map: MapData, terrain: Terrain, ways: Way[]): Promise<Network> {
    const stretches = stretchesOf(map, ways);
    const nodes = [...new Set(stretches.flatMap(endsOf))];
    const grounds = await terrain.roughGroundAt(map.nodes.lineOf(nodes));
    const junctions = grounds.map((ground, index) => ({ node: nodes[index] ?? NaN, ground }));

    return new Network(map, junctions, stretches);
  }

  /** The way of each stretch that meets at a node. */
  waysAt(node: number): Way[] {
    return [...(this.graph.getLinks(node) ?? [])].flatMap(({ data }) =>
      'way' in data ? data.way : [],
    );
  }

  /** The junction nearest to a place, and the next few that are not on a ferrata. */
  doorsOf(place: Spot): Door[] {
    const known = this.doors.get(place);
    if (known) return known;

    const doors = this.junctionsNear(place, OFF_PATH_M)
      .map(({ node, ground }) => ({ node, metres: metresBetween(place, ground) }))
      .filter(({ metres }) => metres <= OFF_PATH_M)
      .sort((one, other) => one.metres - other.metres)
      .filter(({ node }, rank) => rank === 0 || this.onPaths.has(node))
      .slice(0, DOORS);

    this.doors.set(place, doors);

    return doors;
  }

  /** The cheapest way from any of some junctions to any of some others. */
  find<Goal extends Entry>(search: Search<Goal>): { legs: Leg[]; goal: Goal } | null {
    const { from, to, costOf, bridges = [] } = search;
    if (from.length === 0 || to.length === 0) return null;

    const hops = [
      ...from.map((entry) => this.graph.addLink(ORIGIN, entry.node, entry)),
      ...to.map((entry) => this.graph.addLink(entry.node, GOAL, entry)),
      ...bridges.map((bridge) => this.graph.addLink(bridge.from, bridge.to, bridge)),
    ];

    const priceOf = (step: Stretch | Hop, here: Ground, next: Ground): number =>
      'way' in step ? costOf(step.way, step.metres, here, next) : step.cost;

    // The library gives a step's far end first, and the path from its goal backwards.
    const path = aStar(this.graph, {
      distance: (next, here, link) => priceOf(link.data, here.data, next.data),
    })
      .find(ORIGIN, GOAL)
      .reverse()
      .slice(1, -1);

    const legs = pairs(path).flatMap(([here, next]) => {
      const links = [...(here.links ?? [])].filter((link) => next.links?.has(link));
      const link = least(links, ({ data }) => priceOf(data, here.data, next.data));

      return link && 'way' in link.data ? this.legOf(link.data, link.fromId === here.id) : [];
    });

    for (const hop of hops) this.graph.removeLink(hop);

    const reached = to.filter(({ node }) => node === path.at(-1)?.id);
    const goal = least(reached, ({ cost }) => cost);

    return goal ? { legs, goal } : null;
  }

  private legOf({ way, first, last, metres }: Stretch, forwards: boolean): Leg {
    const line = this.map.nodes.lineOf(way.nodes.slice(first, last + 1));

    return { way, metres, forwards, line: forwards ? line : line.reverse() };
  }
}
