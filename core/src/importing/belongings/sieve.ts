import type { Route } from '../../routes';
import type { Belonging } from './exported';

/** Why something that could come back does not. */
export type Obstacle =
  | 'held'
  | 'hidden'
  | 'no_route'
  | 'no_file'
  | 'no_climb'
  | 'no_room'
  /** Its length or its words are no longer allowed. */
  | 'invalid';

export interface Stopped {
  kind: Belonging | 'listItem';
  obstacle: Obstacle;
  count: number;
}

/** Lets through what can come back, and counts the rest by its reason. */
export class Sieve {
  readonly stopped: Stopped[] = [];

  constructor(private readonly byId: ReadonlyMap<string, Route>) {}

  /** A route may have been merged since, or be another server's. */
  routeIdOf({ routeId }: { routeId: string }): string | undefined {
    const route = this.byId.get(routeId);

    return route?.mergedInto ?? route?.id;
  }

  sift<Given, Passed extends object>(
    kind: Stopped['kind'],
    given: readonly Given[],
    judge: (each: Given) => Passed | Obstacle,
  ): Passed[] {
    return given.map(judge).filter((result): result is Passed => {
      if (typeof result === 'object') return true;

      const same = this.stopped.find((each) => each.kind === kind && each.obstacle === result);
      if (same) same.count += 1;
      else this.stopped.push({ kind, obstacle: result, count: 1 });

      return false;
    });
  }
}

/** Tells whether a key is new, and from then on that it is not. */
export function newAmong(known: string[]): (key: string) => boolean {
  const keys = new Set(known);

  return (key) => !keys.has(key) && Boolean(keys.add(key));
}

export function oldestFirst<Row extends { createdAt: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}
