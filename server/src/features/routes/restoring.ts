import type { Closure, RouteValues } from '@cengia/core/routes';

import type { Context } from '../../context';
import { onRestore } from '../../records/withdrawals';
import { findUser } from '../../tables/members';
import { routeEdits } from '../../tables/routes';
import { addRoute, replaceFacts } from './facts';
import { type EditEntry, logEdit } from './history';
import { findRoute, requireRoute, type RouteRow, updateRoute } from './queries';

// No phone gives a moderator's work back. It is nobody's own words, so it is noted beside the backups.

type Outcome = Pick<RouteRow, 'facts' | 'edits' | 'retired' | 'closureSettledOn'>;

function setOutcome(ctx: Context, route: RouteRow, { facts, ...others }: Outcome): void {
  updateRoute(ctx, route.id, others);
  replaceFacts(ctx, route.id, route.facts, facts);
}

const editOnRestore = onRestore('route edited', (ctx, entry: EditEntry, outcome: Outcome) => {
  const { routeId, editorId } = entry;
  const isSigned = !!editorId && findUser(ctx, editorId)?.deletedAt === null;

  if (!findRoute(ctx, routeId)) addRoute(ctx, routeId, outcome.facts);
  setOutcome(ctx, requireRoute(ctx, routeId), outcome);

  ctx.db
    .insert(routeEdits)
    .values({ ...entry, editorId: isSigned ? editorId : null })
    .run();
});

/** After a route was added or edited: has a restore do the same, with this entry in its history. */
export function noteEdit(ctx: Context, entry: EditEntry): void {
  const { facts, edits, retired, closureSettledOn } = requireRoute(ctx, entry.routeId);

  editOnRestore(ctx, entry, { facts, edits, retired, closureSettledOn });
}

// All that 0.1.3 noted of an edit.
onRestore(
  'route access changed',
  (
    ctx,
    id: string,
    changes: Pick<RouteValues, 'closure' | 'retired'>,
    ruling: { edited?: Closure | null; settledOn: string | null },
  ) => {
    const route = requireRoute(ctx, id);
    const { closure = route.facts.closure, retired = route.retired } = changes;

    setOutcome(ctx, route, {
      facts: { ...route.facts, closure },
      edits: { ...route.edits, closure: ruling.edited },
      retired,
      closureSettledOn: ruling.settledOn,
    });
    logEdit(ctx, { editorId: null, kind: 'edit' }, route, changes);
  },
);
