import { randomUUID } from 'node:crypto';

import { oncePer } from '@cengia/core/memo';
import type { RouteFacts } from '@cengia/core/routes';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { figureEditions } from '../../tables/scores';
import { requireRoute } from './queries';

const FIGURES = ['name', 'country', 'region', 'difficulty', 'gainM', 'altMaxM'] as const;

type RouteFigures = Pick<RouteFacts, (typeof FIGURES)[number]>;

/** What statistics and rankings need of each route. */
export interface Figures {
  edition: string;
  /** Throws a 404 for an unknown route. */
  of: (routeId: string) => RouteFigures;
}

const currentEdition = oncePer((db: Db) => db.select().from(figureEditions).prepare());

const remembered = oncePer((_db: Db) => ({
  edition: '',
  figures: new Map<string, RouteFigures>(),
}));

/** They are read at every check-in and hardly ever change, so they stay in memory. */
export function currentFigures(ctx: Context): Figures {
  const memory = remembered(ctx.db);
  const edition = currentEdition(ctx.db).get()?.id ?? '';

  if (memory.edition !== edition) memory.figures.clear();
  memory.edition = edition;

  function read(routeId: string): RouteFigures {
    const { facts } = requireRoute(ctx, routeId);
    memory.figures.set(routeId, facts);

    return facts;
  }

  return { edition, of: (routeId) => memory.figures.get(routeId) ?? read(routeId) };
}

/** A changed figure outdates what every process remembers, and every member's statistics. */
export function noteChangedFigures(ctx: Context, before: RouteFacts, after: RouteFacts): void {
  if (FIGURES.every((name) => before[name] === after[name])) return;

  ctx.db.delete(figureEditions).run();
  ctx.db.insert(figureEditions).values({ id: randomUUID() }).run();
}
