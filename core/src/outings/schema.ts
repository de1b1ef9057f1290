import { z } from 'zod';

import { DAY_MIN } from '../daylight';
import { blankableText, day, dayFromYear, instant, recordId, routeId } from '../fields';
import { authorSchema } from '../members';
import { PLAN_ROUTES_MAX, planSchema, USUAL_PLAN } from '../plan';

/** Those that one member organises, past ones too. */
export const OUTINGS_PER_MEMBER = 500;
/** A group's past ones make room for new ones. */
export const OUTINGS_PER_GROUP = 50;
/** Those who come by its link. Its group's members do not count. */
export const GUESTS_PER_OUTING = 50;
const PLACES_MAX = 99;
export const MEETING_PLACE_MAX = 120;
export const ANSWER_NOTE_MAX = 120;

export const ANSWERS = ['going', 'maybe', 'cant'] as const;

const outingPersonSchema = z.object({
  member: authorSchema,
  /** Null for someone who has opened the link, and not yet said. */
  answer: z.enum(ANSWERS).nullable(),
  note: z.string().nullable(),
});
export type OutingPerson = z.infer<typeof outingPersonSchema>;

export const outingSchema = z.object({
  id: z.string(),
  organiserId: z.string(),
  groupId: z.string().nullable(),
  routeIds: z.array(routeId),
  date: day,
  plan: planSchema,
  /** Minutes after midnight, by the clock of the first route. */
  meetAt: z.int().nullable(),
  meetingPlace: z.string().nullable(),
  /** How many may answer Going, the organiser among them. */
  places: z.int().nullable(),
  cancelled: z.boolean(),
  /** Null on the phone until the server has the outing. */
  inviteCode: z.string().nullable(),
  /** In the order in which they came. Two who have a block between them do not see each other. */
  people: z.array(outingPersonSchema),
  /** Seen or not. */
  goingCount: z.int(),
  createdAt: instant,
});
export type Outing = z.infer<typeof outingSchema>;

const chosen = {
  routeIds: z.array(routeId).min(1).max(PLAN_ROUTES_MAX),
  date: dayFromYear(2000),
  plan: planSchema,
  groupId: recordId.nullable(),
  meetAt: z.int().min(0).lt(DAY_MIN).nullable(),
  meetingPlace: blankableText(MEETING_PLACE_MAX),
  places: z.int().min(1).max(PLACES_MAX).nullable(),
};

export const newOutingSchema = z.object({
  id: recordId,
  routeIds: chosen.routeIds,
  date: chosen.date,
  plan: chosen.plan.default(USUAL_PLAN),
  groupId: chosen.groupId.default(null),
  meetAt: chosen.meetAt.default(null),
  meetingPlace: chosen.meetingPlace.default(null),
  places: chosen.places.default(null),
});
export type NewOuting = z.infer<typeof newOutingSchema>;

export const outingChangesSchema = z.object({ ...chosen, cancelled: z.boolean() }).partial();
export type OutingChanges = z.infer<typeof outingChangesSchema>;

/** A member's own part in an outing. */
export const outingAnswerSchema = outingPersonSchema.omit({ member: true }).extend({
  outingId: z.string(),
  /** They came by the link, and so keep the outing without its group. */
  byLink: z.boolean(),
});

export const answerChangesSchema = z
  .object({ answer: z.enum(ANSWERS), note: blankableText(ANSWER_NOTE_MAX) })
  .partial();
export type AnswerChanges = z.infer<typeof answerChangesSchema>;
