import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import { ifWritable } from '../../db/transaction';
import { currentRouteId, requireRoute } from '../routes/queries';
import { moveKeyedRecords } from './following';

/**
 * The calls whose `:id` is a route's, or may be. A moderator's change to a duplicate is not among
 * them: it must not land on another route.
 */
const ID_NAMES_ROUTE = /^(GET|HEAD) \/routes?\/:id|^\w+ \/reviews\/:id$/;

interface Parts {
  params?: { id?: string; routeId?: string };
  body?: { routeId?: string; routeIds?: string[] };
}

/**
 * Old links, and writes that phones queued before a merge, still name the duplicate. Its id is
 * replaced in each request, so that no feature need know of merges.
 */
export function redirectOldIds(app: FastifyInstance, ctx: Context): void {
  function redirect({ caller, method }: FastifyRequest, id: string): string {
    const current = currentRouteId(ctx, id);
    const isEarly = current !== id && method !== 'GET' && requireRoute(ctx, id).isMerging;

    if (isEarly && caller) ifWritable(ctx.db, () => moveKeyedRecords(ctx, caller.id, id));

    return current;
  }

  app.addHook('preHandler', (request, _response, done) => {
    const { url, schema } = request.routeOptions;
    const params = request.params as Parts['params'];
    // Only a body that has passed a schema has these types.
    const body = schema?.body ? (request.body as Parts['body']) : undefined;

    if (params?.id && ID_NAMES_ROUTE.test(`${request.method} ${url}`)) {
      params.id = redirect(request, params.id);
    }

    if (params?.routeId) params.routeId = redirect(request, params.routeId);
    if (body?.routeId) body.routeId = redirect(request, body.routeId);
    if (body?.routeIds) body.routeIds = body.routeIds.map((id) => redirect(request, id));

    done();
  });
}
