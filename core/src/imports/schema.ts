import { z } from 'zod';

import { DETAILS, newCheckInSchema } from '../checkins';
import { day, instant, nameText, recordId } from '../fields';
import { newOwnClimbSchema, newOwnRouteSchema } from '../ownRoutes';

export const IMPORT_NAME_MAX = 100;
export const IMPORTS_MAX = 500;

/** The ticks that one import dates, and all of a member's imports together. */
export const DATED_TICKS_MAX = 1500;
export const ALL_DATED_TICKS_MAX = 10_000;

/** Records of all kinds together. The server takes a batch in one short transaction. */
export const BATCH_MAX = 100;

const CHECKSUM_MAX = 8;

const datedTickSchema = z.object({
  id: recordId,
  /** The date that it held as a tick, and the one that it was given. */
  was: day,
  given: day,
  /** A checksum of each value that it was given. A copy would outlive the member's deleting it. */
  filled: z.partialRecord(z.enum(DETAILS), z.string().max(CHECKSUM_MAX)),
});

/** One import of files or pasted text. Its climbs carry its id. */
export const importSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  /** What undoing it must give back. */
  datedTicks: z.array(datedTickSchema),
  createdAt: instant,
});
export type Import = z.infer<typeof importSchema>;

export const newImportSchema = z.object({
  id: recordId,
  name: nameText(1, IMPORT_NAME_MAX),
  datedTicks: z.array(datedTickSchema).max(DATED_TICKS_MAX).default([]),
});
export type NewImport = z.infer<typeof newImportSchema>;

const OF_THE_IMPORT = { imported: true, importId: true } as const;

/** The tick that takes its date, if that is still a tick. Then the climb itself is not stored. */
const replacing = { tickId: recordId.optional() };

function batchOf<Item extends z.ZodType>(item: Item): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(item).max(BATCH_MAX).default([]);
}

export const importBatchSchema = z.object({
  ownRoutes: batchOf(newOwnRouteSchema.omit({ importId: true, proposed: true })),
  ownClimbs: batchOf(newOwnClimbSchema.omit(OF_THE_IMPORT).extend(replacing)),
  checkIns: batchOf(newCheckInSchema.omit(OF_THE_IMPORT).extend(replacing)),
});
export type ImportBatch = z.infer<typeof importBatchSchema>;
