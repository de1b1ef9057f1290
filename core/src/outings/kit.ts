import { z } from 'zod';

const KIT_ITEMS = [
  'helmet',
  'harness',
  'lanyard',
  'gloves',
  'layers',
  'provisions',
  'first_aid',
  'rest_sling',
  'torch',
  'glacier_gear',
  'rope',
  'money',
  'hut_liner',
] as const;

/** What one person has packed for an outing. Nobody else sees it. */
export const kitTickSchema = z.object({
  outingId: z.string(),
  item: z.enum(KIT_ITEMS),
  packed: z.boolean(),
});
export type KitTick = z.infer<typeof kitTickSchema>;
