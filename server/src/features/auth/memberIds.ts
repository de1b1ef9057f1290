import { createHmac } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { finishedBackups } from '../../backupFolders';
import type { Context } from '../../context';
import { ensureIdKey, retiredPrefixes } from '../../tables/auth';
import { readDeletions } from '../backups/deletions';

/** Enough to keep an id from being given again. Thousands of Google accounts lead to each. */
const PREFIX_LENGTH = 5;

/** Version 8 is the one for UUIDs that are made from a hash of one's own choice. */
function asUuid(hex: string): string {
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function isRetired({ db }: Context, id: string): boolean {
  const itsPrefix = eq(retiredPrefixes.prefix, id.slice(0, PREFIX_LENGTH));

  return db.select().from(retiredPrefixes).where(itsPrefix).get() !== undefined;
}

/**
 * The id of an identity's new account. It is derived and not random, so that a member whom a
 * restore has lost gets the same one again, and with it all that their phones hold. After a
 * deletion the identity moves on to its next id.
 */
export function newMemberId(ctx: Context, provider: string, subject: string): string {
  const key = ensureIdKey(ctx.db);
  // Of an account that came and went after a backup, the restored database knows nothing.
  const isNotedAsDeleted = readDeletions(finishedBackups(ctx.dataDir));

  for (let turn = 0; ; turn++) {
    const source = JSON.stringify([provider, subject, turn]);
    const id = asUuid(createHmac('sha256', key).update(source).digest('hex'));

    if (!isRetired(ctx, id) && !isNotedAsDeleted(id)) return id;
  }
}

export function retireMemberId({ db }: Context, id: string): void {
  const prefix = id.slice(0, PREFIX_LENGTH);

  db.insert(retiredPrefixes).values({ prefix }).onConflictDoNothing().run();
}
