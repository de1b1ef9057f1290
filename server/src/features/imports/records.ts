import { SyncedRecords } from '../../records/syncedRecords';
import { imports } from '../../tables/imports';
import { findUser } from '../../tables/members';
import { undoClimbs } from './undoing';

export const importRecords = new SyncedRecords({
  type: 'import',
  table: imports,
  key: ['id'],
  owner: 'userId',

  beforeRemove(ctx, undone) {
    // A deleted account's climbs are erased in steps of their own.
    if (!findUser(ctx, undone.userId)?.deletedAt) Array.from(undoClimbs(ctx, undone));
  },
});
