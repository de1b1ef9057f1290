import { z } from 'zod';

import { pageOf } from '../api';
import { EARLIEST_CLIMB } from '../checkins';
import { day } from '../fields';

export const PERIODS = ['week', 'month'] as const;

export const SUBJECT_TYPES = ['route', 'user'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

const LAST_RANKED_DAY = '2999-12-31';

export const rankedDay = day.refine(
  (value) => value >= EARLIEST_CLIMB && value <= LAST_RANKED_DAY,
  `Expected a day from ${EARLIEST_CLIMB} to ${LAST_RANKED_DAY}`,
);

/** An ISO week or a month, by the calendar in Rome. */
const periodSchema = z.object({
  period: z.enum(PERIODS),
  /** `2027-W01` or `2027-01`. */
  periodKey: z.string(),
  firstDay: day,
  lastDay: day,
});
export type Period = z.infer<typeof periodSchema>;

const rankingEntrySchema = periodSchema.pick({ period: true, periodKey: true }).extend({
  subjectType: z.enum(SUBJECT_TYPES),
  subjectId: z.string(),
  /** A member's points, or a route's number of check-ins. */
  score: z.int(),
  /** From 1. No two share one: a tie goes to whoever reached the score first. */
  position: z.int(),
  name: z.string(),
  avatarUrl: z.string().nullable(),
});
export type RankingEntry = z.infer<typeof rankingEntrySchema>;

export const rankingSchema = pageOf(rankingEntrySchema).extend({
  ...periodSchema.shape,
  /** Whether the period's last day has passed. */
  ended: z.boolean(),
  /** How many places this page passes over, since the caller has blocked their members. */
  blockedCount: z.int().default(0),
  /** The caller's own place, however far down. Null without points, and for routes. */
  own: rankingEntrySchema.nullable(),
});
export type Ranking = z.infer<typeof rankingSchema>;
