import { z } from 'zod';

import { importId, recordId, routeId } from '../../fields';
import { ownRouteSchema } from '../../ownRoutes';
import type { RecordType } from '../../sync';

/** What an export holds beside its climbs, and can bring back. */
export const BELONGINGS = ['photo', 'list', 'favourite', 'review', 'tip', 'ownRoute'] as const;
export type Belonging = (typeof BELONGINGS)[number];

type OfTheLogbook = 'checkIn' | 'ownClimb' | 'import';

/** The rest, by the name under which the review says why it does not come back. */
const STAYS_BEHIND = {
  me: 'profile',
  group: 'groups',
  groupNote: 'groups',
  outing: 'outings',
  outingAnswer: 'outings',
  kitTick: 'outings',
  photoLike: 'likes',
  conditionReport: 'conditions',
  hiddenSighting: 'conditions',
  block: 'blocks',
  report: 'requests',
  correction: 'requests',
  lineOffer: 'requests',
  notice: 'inbox',
} as const satisfies Record<Exclude<RecordType, Belonging | 'listItem' | OfTheLogbook>, string>;

export type StaysBehind = (typeof STAYS_BEHIND)[keyof typeof STAYS_BEHIND];

function listOf<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodDefault<z.ZodArray<z.ZodObject<Shape>>> {
  return z.array(z.object(shape)).default([]);
}

const note = z.string().nullable();
const posted = { id: recordId, routeId, status: z.string(), createdAt: z.string() };

const belongingsSchema = z.object({
  photo: listOf({
    ...posted,
    importId,
    checkInId: z.string().nullable(),
    width: z.int(),
    height: z.int(),
  }),
  list: listOf({
    id: recordId,
    groupId: z.string().nullable(),
    name: z.string(),
    note,
    position: z.int(),
  }),
  listItem: listOf({ listId: z.string(), routeId, note, position: z.int() }),
  favourite: listOf({ routeId, createdAt: z.string() }),
  review: listOf({ ...posted, text: z.string(), rating: z.int() }),
  tip: listOf({ ...posted, text: z.string() }),
  ownRoute: listOf(
    ownRouteSchema.pick({
      id: true,
      name: true,
      place: true,
      difficulty: true,
      gainM: true,
      altMaxM: true,
      note: true,
    }).shape,
  ),
});

export type Exported = z.infer<typeof belongingsSchema> & { staysBehind: StaysBehind[] };

/** `records` is that part of an export's `data.json`. */
export function readExported(records: unknown): Exported {
  const byType = z.record(z.string(), z.array(z.unknown())).parse(records);
  const staysBehind = Object.entries(STAYS_BEHIND).flatMap(([type, name]) =>
    byType[type]?.length ? name : [],
  );

  return { ...belongingsSchema.parse(records), staysBehind };
}
