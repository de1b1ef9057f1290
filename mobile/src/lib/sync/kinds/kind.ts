import type { RecordType } from '@cengia/core/sync';
import { z } from 'zod';

import type { CallApi } from '@/src/lib/api/client';
import type { Folder } from '@/src/lib/services/files';
import type { Draft } from '@/src/lib/sync/draft';
import type { LostChanges, Resend } from '@/src/lib/sync/lost';

/** Names a record, as `checkIn:…`. */
export type RecordKey = `${RecordType}:${string}`;

/** What the list of unsent changes says a write is about. */
export const subjectSchema = z.object({ routeId: z.string(), text: z.string() }).partial();

export type Subject = z.output<typeof subjectSchema>;

/** All that the queue knows of one kind of write. */
export interface WriteKind<Payload> {
  /** Queued payloads outlive releases: a later schema must still accept what an earlier one did. */
  payload: z.ZodType<Payload>;
  effect: 'create' | 'change' | 'remove';
  /** For a removal: drops the record's unsent create, which must not go out only to be undone. */
  cancelsCreate?: true;
  /** For a change: if it is refused, a later create does not replace it, but gives it a record. */
  outlastsCreate?: true;
  /** Carries a file, and so lets every other write go first. */
  upload?: true;
  /** The record that it is about. Writes to one record are sent in order. */
  target(payload: Payload): RecordKey;
  /** Records that the server must have first. */
  parents?(payload: Payload): RecordKey[];
  /** For a write of many records: it keeps its place among the writes to each of these. */
  others?(payload: Payload): RecordKey[];
  /** Asked before the write is applied. */
  subject?(payload: Payload, draft: Draft): Subject | Promise<Subject>;
  /** Shows its result. It runs again after each pull, which may already hold that result. */
  apply(payload: Payload, draft: Draft, made: { userId: string; createdAt: string }): Promise<void>;
  /** Makes one call, which carries the write's `Idempotency-Key`. */
  send(payload: Payload, call: CallApi, folder: Folder): Promise<unknown>;
  /** Clears up after a write that the member has discarded. */
  discard?(payload: Payload, folder: Folder): Promise<void>;
  /** The writes of this kind that give a restored server back what it has lost. */
  resend?(lost: LostChanges, memberId: string): Resend<Payload>[];
}

/** Infers the payload's type from its schema. */
export function writeKind<Payload>(
  kind: { payload: z.ZodType<Payload> } & NoInfer<WriteKind<Payload>>,
): WriteKind<Payload> {
  return kind;
}
