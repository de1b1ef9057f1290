import { z } from 'zod';

import { conditionListSchema } from '../conditions';
import {
  blankableText,
  day,
  dayFromYear,
  instant,
  nameText,
  rating,
  recordId,
  routeId,
} from '../fields';
import { DATE_PRECISIONS } from './dates';
import { areInOrder, climbTimesSchema } from './times';

export const CHECK_IN_NOTE_MAX = 500;
export const PARTNERS_MAX = 50;
export const PARTNER_NAME_MAX = 40;

const EARLIEST_YEAR = 1900;
export const EARLIEST_CLIMB = `${EARLIEST_YEAR}-01-01`;

export const CHECK_INS_MAX = 25_000;
/** These are counted apart from the others. */
export const IMPORTED_CHECK_INS_MAX = 10_000;

export const checkInSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  date: day,
  datePrecision: z.enum(DATE_PRECISIONS).default('day'),

  note: z.string().nullable(),
  rating: rating.nullable(),
  conditions: conditionListSchema,
  times: climbTimesSchema.nullable().default(null),
  partners: z.array(z.string()).default([]),
  /** It counts for its member's own statistics and badges, and in nothing that others see. */
  keptPrivate: z.boolean().default(false),

  /** Ticked or brought from a file: it counts for statistics and badges, and earns no points. */
  imported: z.boolean(),
  /** The import that made it, by which that can be undone. */
  importId: z.string().nullable().default(null),
  createdAt: instant,
});
export type CheckIn = z.infer<typeof checkInSchema>;

/** All that others see of a check-in. A new field is private until it is named here. */
export const publicCheckInSchema = checkInSchema.pick({
  id: true,
  userId: true,
  routeId: true,
  date: true,
  rating: true,
  conditions: true,
  createdAt: true,
});

/** What the check-in form holds. */
export const checkInFormSchema = z.object({
  date: dayFromYear(EARLIEST_YEAR),
  datePrecision: z.enum(DATE_PRECISIONS),
  note: blankableText(CHECK_IN_NOTE_MAX),
  rating: rating.nullable(),
  conditions: conditionListSchema,
  times: climbTimesSchema.refine(areInOrder, 'They must be in order, within 24 hours').nullable(),
  partners: z.array(nameText(1, PARTNER_NAME_MAX)).max(PARTNERS_MAX),
  keptPrivate: z.boolean(),
});
export type CheckInForm = z.infer<typeof checkInFormSchema>;

const form = checkInFormSchema.shape;

export const newCheckInSchema = z.object({
  id: recordId,
  routeId,
  date: form.date,
  /** Without it, an imported one is `unknown` and any other a `day`. */
  datePrecision: form.datePrecision.optional(),
  note: form.note.default(null),
  rating: form.rating.default(null),
  conditions: form.conditions.default([]),
  times: form.times.optional(),
  partners: form.partners.optional(),
  keptPrivate: form.keptPrivate.optional(),
  imported: z.boolean().default(false),
  importId: recordId.nullish(),
});
export type NewCheckIn = z.infer<typeof newCheckInSchema>;

export const checkInChangesSchema = checkInFormSchema.partial();
export type CheckInChanges = z.infer<typeof checkInChangesSchema>;
