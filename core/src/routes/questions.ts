import { z } from 'zod';

import { routeId } from '../fields';
import { factChangesSchema, routeValuesSchema } from './changes';

export const QUESTIONED_FIGURES = [
  'difficulty',
  'durationMin',
  'gainM',
  'lengthM',
  'altMinM',
  'altMaxM',
  'startAltM',
  'exitAltM',
  'dayMin',
  'dayAscentM',
] as const;

/** Something in a change that may be right, but is more often a slip. */
export const questionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('edit_conflict'), current: routeValuesSchema }),
  z.object({ kind: z.literal('same_route'), routeId, name: z.string(), distanceM: z.number() }),
  z.object({
    kind: z.literal('far_figure'),
    fact: z.enum(QUESTIONED_FIGURES),
    last: z.number(),
    given: z.number(),
  }),
  /** `found` is null at sea. */
  z.object({ kind: z.literal('wrong_country'), given: z.string(), found: z.string().nullable() }),
  /** `nearby` is the region of the nearest route, if one is near. */
  z.object({ kind: z.literal('new_region'), given: z.string(), nearby: z.string().nullable() }),
  z.object({ kind: z.literal('off_track'), distanceM: z.number() }),
]);
export type Question = z.infer<typeof questionSchema>;

export const proposalSchema = z.object({
  /** For a new route, the id that it will have. */
  id: routeId,
  changes: factChangesSchema,
  basedOn: routeValuesSchema.optional(),
});
export type Proposal = z.infer<typeof proposalSchema>;
