import type { Closure, RouteValues } from '@cengia/core/routes';

import type { Context } from '../../context';
import { onRestore } from '../../records/withdrawals';
import { replaceFacts } from './facts';
import { logEdit } from './history';
import { requireRoute, updateRoute } from './queries';

type AccessChanges = Pick<RouteValues, 'closure' | 'retired'>;

/** What decides between a moderator's closure, or its lifting, and a catalogue's. */
interface Ruling {
  /** Missing once the closure has been given back to the catalogue. */
  edited?: Closure | null;
  settledOn: string | null;
}

const changeOnRestore = onRestore(
  'route access changed',
  (ctx, id: string, changes: AccessChanges, ruling: Ruling) => {
    const route = requireRoute(ctx, id);
    const { closure = route.facts.closure, retired = route.retired } = changes;
    const edits = { ...route.edits, closure: ruling.edited };

    updateRoute(ctx, id, { edits, retired, closureSettledOn: ruling.settledOn });
    replaceFacts(ctx, id, route.facts, { ...route.facts, closure });
    logEdit(ctx, { editorId: null, kind: 'edit' }, route, changes);
  },
);

/** After an edit. No restore may reopen a route that it closed, or list one that it retired. */
export function noteAccess(ctx: Context, id: string, { closure, retired }: RouteValues): void {
  if (closure === undefined && retired === undefined) return;

  const { edits, closureSettledOn } = requireRoute(ctx, id);
  const ruling = { edited: edits.closure, settledOn: closureSettledOn };

  changeOnRestore(ctx, id, { closure, retired }, ruling);
}
