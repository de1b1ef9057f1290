import { z } from 'zod';

import { conditionListSchema } from '../conditions';
import { day, instant, rating, routeId } from '../fields';
import { authorSchema } from '../members';
import { targetKeySchema } from '../reports';

const reportedContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('photo'), mediaId: z.string(), width: z.int(), height: z.int() }),
  z.object({ type: z.literal('review'), rating, text: z.string() }),
  z.object({ type: z.literal('tip'), text: z.string() }),
  z.object({ type: z.literal('conditions'), date: day, conditions: conditionListSchema }),
  z.object({ type: z.literal('profile'), displayName: z.string() }),
  z.object({ type: z.literal('list'), name: z.string(), notes: z.array(z.string()) }),
]);
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/** An item as a moderator sees it. It never says who reported it. */
const judgedItemSchema = targetKeySchema.extend({
  /** Null for a profile or a list. */
  routeId: routeId.nullable(),
  author: authorSchema,
  content: reportedContentSchema,
  /** The most common first. */
  reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
});
export type JudgedItem = z.infer<typeof judgedItemSchema>;

export const reportedItemSchema = judgedItemSchema.extend({
  /** Whether the reports have hidden it already. */
  hidden: z.boolean(),
  reportCount: z.int(),
  firstReportedAt: instant,
});
export type ReportedItem = z.infer<typeof reportedItemSchema>;

export const hiddenItemSchema = judgedItemSchema.extend({ hiddenAt: instant });
export type HiddenItem = z.infer<typeof hiddenItemSchema>;

export const verdictSchema = targetKeySchema.extend({
  action: z.enum(['hide', 'dismiss']),
  /** For a verdict from the queue, which another moderator may have worked on since it was read. */
  onlyIfOpen: z.boolean().optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;
