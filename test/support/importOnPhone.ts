import { randomUUID } from 'node:crypto';

import { bundledRoutes } from '@cengia/core/catalogue';
import {
  fileOf,
  type Logbook,
  loggedClimbsOf,
  type ReviewItem,
  reviewOf,
} from '@cengia/core/importing';

import type { Account } from '../../mobile/src/lib/auth/account';
import { climbsOf, readFindings } from '../../mobile/src/lib/importing/findings';
import { writesOfImport } from '../../mobile/src/lib/importing/writes';
import { enqueue } from '../../mobile/src/lib/sync/queue';

const today = '2025-12-31';
const byId = new Map(bundledRoutes.map((route) => [route.id, route]));

export function logbookOn({ store }: Account): Promise<Logbook> {
  return store.read(async (draft) => ({
    checkIns: await draft.all('checkIn'),
    ownRoutes: await draft.all('ownRoute'),
    ownClimbs: await draft.all('ownClimb'),
  }));
}

/** What the review shows for a file before anything is answered. */
export async function reviewOn(
  account: Account,
  file: string | Uint8Array,
  name = 'a.csv',
): Promise<ReviewItem[]> {
  const findings = await readFindings([fileOf(name, Buffer.from(file))], bundledRoutes);
  const logbook = loggedClimbsOf(await logbookOn(account));

  return reviewOf(climbsOf(findings), { verdicts: {} }, { byId, logbook, today }).items;
}

export async function saveOn(account: Account, items: ReviewItem[]): Promise<void> {
  const options = { name: 'a.csv', logbook: await logbookOn(account), today, newId: randomUUID };

  await enqueue(account.store, writesOfImport(items, options));
}
