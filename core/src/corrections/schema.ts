import { z } from 'zod';

import { blankableText, instant, recordId, routeId } from '../fields';
import { authorSchema } from '../members';
import {
  basisSchema,
  factChangesSchema,
  routeFactsSchema,
  routeSchema,
  routeValuesSchema,
} from '../routes';

export const CORRECTION_STATUSES = ['open', 'accepted', 'declined'] as const;
export const CORRECTION_NOTE_MAX = 300;

/** How many of one member's corrections may wait for a moderator at a time. */
export const OPEN_CORRECTIONS_MAX = 20;

export const newCorrectionSchema = z.object({
  id: recordId,
  routeId,
  changes: factChangesSchema.refine(
    (changes) => Object.keys(changes).length > 0,
    'Give at least one fact',
  ),
  /** What the member saw in their place. Without it, what the route has when this arrives. */
  basedOn: routeValuesSchema.optional(),
  /** How the member knows. Only moderators read it. */
  note: blankableText(CORRECTION_NOTE_MAX).default(null),
});
export type NewCorrection = z.infer<typeof newCorrectionSchema>;

export const correctionSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  changes: routeFactsSchema.partial(),
  basedOn: routeValuesSchema.default({}),
  note: z.string().nullable(),
  status: z.enum(CORRECTION_STATUSES),
  createdAt: instant,
});
export type Correction = z.infer<typeof correctionSchema>;

/** As a moderator sees it: with who suggests it, and the route as it stands. */
export const waitingCorrectionSchema = correctionSchema
  .pick({
    id: true,
    userId: true,
    routeId: true,
    changes: true,
    basedOn: true,
    note: true,
    status: true,
    createdAt: true,
  })
  .extend({
    author: authorSchema,
    route: routeSchema,
  });
export type WaitingCorrection = z.infer<typeof waitingCorrectionSchema>;

/** Facts that have changed since the suggestion was made are replaced only if `basedOn` has them. */
export const decisionSchema = basisSchema.extend({
  status: correctionSchema.shape.status.exclude(['open']),
});
export type Decision = z.infer<typeof decisionSchema>;
