import { bundledFacts } from '@cengia/core/catalogue';
import {
  NOTHING_RECORDED,
  outranks,
  type Route,
  routeSchema,
  withEdits,
} from '@cengia/core/routes';

const NEVER_SYNCED = new Date(0).toISOString();

/** This release's facts, under what only the server knew: edits, a closure, a track and ratings. */
function withBundledFacts(earlier: Route): Route {
  const bundled = bundledFacts(earlier.id);
  if (!bundled) return earlier;

  const edits = Object.entries(earlier).filter(([name]) => earlier.editedFacts?.includes(name));
  const facts = withEdits(bundled, Object.fromEntries(edits));
  const isLater = outranks(bundled.closure, earlier.closure, earlier.updatedAt);

  return {
    ...earlier,
    ...facts,
    closure: isLater ? bundled.closure : (facts.closure ?? earlier.closure),
  };
}

/** Routes that an earlier release stored, dated so that the next sync fetches them all again. */
export function carryOver(stored: object[]): Route[] {
  return stored
    .flatMap((route) => routeSchema.safeParse({ ...NOTHING_RECORDED, ...route }).data ?? [])
    .map((route) => ({ ...withBundledFacts(route), updatedAt: NEVER_SYNCED }));
}
