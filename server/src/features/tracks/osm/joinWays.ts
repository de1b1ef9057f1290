import { metresBetween, type Spot } from '@cengia/core/distance';
import type { Segment } from '@cengia/core/tracks';

/** A route's position is its start where a line ends this close to it, and else a point on the way. */
const START_RADIUS_M = 100;

/** Ways that meet share a node, so their coordinates are exactly equal. */
function nodeKey(point: Spot | undefined): string {
  return `${point?.lat},${point?.lng}`;
}

function reversed(line: Segment): Segment {
  return [...line].reverse();
}

/** Leaves out stretches that an earlier line covers, as a relation's line covers its ways'. */
function withoutRepeats(lines: Segment[]): Segment[] {
  const drawn = new Set<string>();
  const pieces: Segment[] = [];

  for (const line of lines) {
    line.forEach((point, index) => {
      const step = [nodeKey(line[index - 1]), nodeKey(point)].sort().join(' ');

      if (index === 0 || drawn.has(step)) pieces.push([point]);
      else pieces.at(-1)?.push(point);

      drawn.add(step);
    });
  }

  return pieces.filter((piece) => piece.length > 1);
}

/** Goes on from the end of a chain while a way continues it, taking those ways out of `unused`. */
function extended(start: Segment, unused: Set<Segment>): Segment {
  const chain = [...start];

  for (;;) {
    const end = nodeKey(chain.at(-1));
    const next = [...unused].find((way) => nodeKey(way[0]) === end || nodeKey(way.at(-1)) === end);
    if (!next) return chain;

    unused.delete(next);
    chain.push(...(nodeKey(next[0]) === end ? next : reversed(next)).slice(1));
  }
}

function chainsOf(ways: Segment[]): Segment[] {
  const unused = new Set(ways);
  const chains: Segment[] = [];

  for (const way of unused) {
    unused.delete(way);

    const onwards = extended(way, unused);
    chains.push(reversed(extended(reversed(onwards), unused)));
  }

  return chains;
}

interface Approach {
  chain: Segment;
  /** The chain, turned to start at its nearer end. */
  segment: Segment;
  distanceM: number;
}

function nearestEnd(chains: Segment[], from: Spot): Approach | undefined {
  const approaches = chains.flatMap((chain) =>
    [chain, reversed(chain)].map((segment) => ({
      chain,
      segment,
      distanceM: metresBetween(from, segment[0] ?? from),
    })),
  );

  return approaches.sort((one, other) => one.distanceM - other.distanceM)[0];
}

/** The chains as a walker would meet them: always the nearest one next. */
function inWalkingOrder(chains: Segment[], from: Spot): Segment[] {
  const next = nearestEnd(chains, from);
  if (!next) return [];

  const others = chains.filter((chain) => chain !== next.chain);

  return [next.segment, ...inWalkingOrder(others, next.segment.at(-1) ?? from)];
}

/**
 * Joins ways that meet into segments, and orders those from the route's start. Ways that do not
 * meet stay in separate segments: a line across the gap would show a path where there is none.
 */
export function joinWays(ways: Segment[], route: Spot): Segment[] {
  const chains = chainsOf(withoutRepeats(ways));

  const isAtAnEnd = (nearestEnd(chains, route)?.distanceM ?? 0) <= START_RADIUS_M;
  const startAsMapped = chains[0]?.[0] ?? route;

  return inWalkingOrder(chains, isAtAnEnd ? route : startAsMapped);
}
