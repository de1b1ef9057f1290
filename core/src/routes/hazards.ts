import { z } from 'zod';

import { day } from '../fields';

/** The conditions that outlast a day's weather. A later "dry" says nothing about them. */
export const HAZARDS = ['damaged_cable', 'rockfall', 'snow_or_ice'] as const;

/** A hazard, and the last day on which a member found it. */
export const seenHazardSchema = z.object({ hazard: z.enum(HAZARDS), date: day });
export type SeenHazard = z.infer<typeof seenHazardSchema>;
