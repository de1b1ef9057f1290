import { z } from 'zod';

import { conditionListSchema } from '../conditions';
import { blankableText, day, dayFromYear, instant, rating, recordId, routeId } from '../fields';

export const CHECK_IN_NOTE_MAX = 500;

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

  note: z.string().nullable(),
  rating: rating.nullable(),
  conditions: conditionListSchema,
  /** Ticked as "already done": it counts for statistics and badges, and earns no points. */
  imported: z.boolean(),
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
  note: blankableText(CHECK_IN_NOTE_MAX),
  rating: rating.nullable(),
  conditions: conditionListSchema,
});
export type CheckInForm = z.infer<typeof checkInFormSchema>;

const form = checkInFormSchema.shape;

export const newCheckInSchema = z.object({
  id: recordId,
  routeId,
  date: form.date,
  note: form.note.default(null),
  rating: form.rating.default(null),
  conditions: form.conditions.default([]),
  imported: z.boolean().default(false),
});
export type NewCheckIn = z.infer<typeof newCheckInSchema>;

export const checkInChangesSchema = checkInFormSchema.partial();
export type CheckInChanges = z.infer<typeof checkInChangesSchema>;
