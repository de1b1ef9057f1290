import { z } from 'zod';

import { checkInChangesSchema, checkInSchema, newCheckInSchema } from '../checkins';
import { blankableText, instant, nameText, recordId, routeId } from '../fields';
import { authorSchema } from '../members';
import { GRADES } from '../routes';

export const OWN_ROUTE_NAME_MAX = 100;
export const OWN_ROUTE_NOTE_MAX = 500;

export const OWN_ROUTES_MAX = 5000;
export const OWN_CLIMBS_MAX = 10_000;
export const PROPOSALS_MAX = 20;

/** A ferrata that the catalogue lacks. Only its member sees it, unless they propose it. */
export const ownRouteSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  place: z.string().nullable(),
  difficulty: z.literal(GRADES).nullable(),
  gainM: z.int().nullable(),
  altMaxM: z.int().nullable(),
  note: z.string().nullable(),

  /** Whether the member has offered it to the moderators. */
  proposed: z.boolean(),
  declined: z.boolean(),
  /** The catalogue's route that it has become. Its climbs are then check-ins of that route. */
  routeId: routeId.nullable(),

  importId: z.string().nullable(),
  createdAt: instant,
});
export type OwnRoute = z.infer<typeof ownRouteSchema>;

/** Its figures are wider than the catalogue's, since it may lie anywhere on Earth. */
export const ownRouteFormSchema = z.object({
  name: nameText(1, OWN_ROUTE_NAME_MAX),
  place: blankableText(OWN_ROUTE_NAME_MAX),
  difficulty: z.literal(GRADES).nullable(),
  gainM: z.int().min(0).max(5000).nullable(),
  altMaxM: z.int().min(0).max(9000).nullable(),
  note: blankableText(OWN_ROUTE_NOTE_MAX),
  proposed: z.boolean(),
});
export type OwnRouteForm = z.infer<typeof ownRouteFormSchema>;

const form = ownRouteFormSchema.shape;

export const newOwnRouteSchema = z.object({
  id: recordId,
  name: form.name,
  place: form.place.default(null),
  difficulty: form.difficulty.default(null),
  gainM: form.gainM.default(null),
  altMaxM: form.altMaxM.default(null),
  note: form.note.default(null),
  proposed: form.proposed.default(false),
  importId: recordId.nullable().default(null),
});
export type NewOwnRoute = z.infer<typeof newOwnRouteSchema>;

export const ownRouteChangesSchema = ownRouteFormSchema.partial();

/** All that moderators see of a proposed route. It tells nothing of its climbs. */
export const proposalSchema = ownRouteSchema
  .pick({
    id: true,
    name: true,
    place: true,
    difficulty: true,
    gainM: true,
    altMaxM: true,
    note: true,
  })
  .extend({ author: authorSchema });
export type Proposal = z.infer<typeof proposalSchema>;

const FOR_OTHERS = { conditions: true, keptPrivate: true } as const;

/** A climb of an own route. It is no check-in, so nothing that reads check-ins can count or show it. */
export const ownClimbSchema = checkInSchema
  .omit({ ...FOR_OTHERS, routeId: true })
  .extend({ ownRouteId: z.string() });
export type OwnClimb = z.infer<typeof ownClimbSchema>;

export const newOwnClimbSchema = newCheckInSchema
  .omit({ ...FOR_OTHERS, routeId: true })
  .extend({ ownRouteId: recordId });
export type NewOwnClimb = z.infer<typeof newOwnClimbSchema>;

export const ownClimbChangesSchema = checkInChangesSchema.omit(FOR_OTHERS);
export type OwnClimbChanges = z.infer<typeof ownClimbChangesSchema>;
