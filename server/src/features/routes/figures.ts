import { randomUUID } from 'node:crypto';

import { oncePer } from '@cengia/core/memo';
import type { RouteFacts } from '@cengia/core/routes';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { figureEditions } from '../../tables/scores';
import { currentRouteId, requireRoute } from './queries';

const FIGURES = ['name', 'country', 'region', 'difficulty', 'gainM', 'altMaxM'] as const;

type RouteFigures = Pick<RouteFacts, (typeof FIGURES)[number]> & { id: string };

/** What statistics and rankings need of each route. */
export interface Figures {
  edition: string;
  /** For a merged duplicate, those of the route that stayed. Throws a 404 for an unknown route. */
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
    const { id, facts } = requireRoute(ctx, currentRouteId(ctx, routeId));
    const figures = { ...facts, id };
    memory.figures.set(routeId, figures);

    return figures;
  }

  return { edition, of: (routeId) => memory.figures.get(routeId) ?? read(routeId) };
}

/** Outdates what every process remembers, and every member's statistics. */
export function outdateFigures(ctx: Context): void {
  ctx.db.delete(figureEditions).run();
  ctx.db.insert(figureEditions).values({ id: randomUUID() }).run();
}

export function noteChangedFigures(ctx: Context, before: RouteFacts, after: RouteFacts): void {
  if (FIGURES.some((name) => before[name] !== after[name])) outdateFigures(ctx);
}
