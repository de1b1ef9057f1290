import { z } from 'zod';

import { instant, rating, routeId } from '../fields';
import { authorSchema } from '../members';
import { targetKeySchema } from '../reports';

const reportedContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('photo'), mediaId: z.string(), width: z.int(), height: z.int() }),
  z.object({ type: z.literal('review'), rating, text: z.string() }),
  z.object({ type: z.literal('tip'), text: z.string() }),
]);
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/** An item with open reports, as a moderator sees it. It never says who reported it. */
export const reportedItemSchema = targetKeySchema.extend({
  routeId,
  author: authorSchema,
  content: reportedContentSchema,
  /** Whether the reports have hidden it already. */
  hidden: z.boolean(),
  /** The most common first. */
  reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
  reportCount: z.int(),
  firstReportedAt: instant,
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

export const verdictSchema = targetKeySchema.extend({
  action: z.enum(['hide', 'dismiss']),
  /** For a verdict from the queue, which another moderator may have worked on since it was read. */
  onlyIfOpen: z.boolean().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;
