import type { Endpoint } from '@cengia/core/api';
import { groupApi } from '@cengia/core/groups';
import { outingApi } from '@cengia/core/outings';
import { photoApi } from '@cengia/core/photos';
import { BACKUP_MAX_DAYS, EPOCH_HEADER, NOT_BACK_YET } from '@cengia/core/sync';
import { subDays } from 'date-fns/subDays';

import type { Context } from '../../context';
import type { Write } from '../../http/api';
import { Refusal } from '../../http/refusal';
import { startOfRun } from '../../records/sequence';
import { currentEpoch } from './epochs';

const RETRY_AFTER_SECONDS = 600;

/** They need a record that only another member's phone can give back. */
const BUILDING_ON_OTHERS: Endpoint[] = [
  groupApi.join,
  outingApi.join,
  outingApi.answer,
  outingApi.tickKit,
  photoApi.setLike,
];

function wasRestoredLately(ctx: Context): boolean {
  const epoch = currentEpoch(ctx);

  return epoch > 0 && startOfRun(ctx, epoch) > subDays(ctx.now(), BACKUP_MAX_DAYS);
}

/** For a while after a restore, tells a phone to try again where such a record is not found. */
export function awaitingOthers(
  ctx: Context,
  write: Write,
  change: (ctx: Context, write: Write) => unknown,
): unknown {
  try {
    return change(ctx, write);
  } catch (error) {
    const mayReturn =
      error instanceof Refusal &&
      error.status === 404 &&
      write.request.headers[EPOCH_HEADER] !== undefined &&
      BUILDING_ON_OTHERS.includes(write.endpoint) &&
      wasRestoredLately(ctx);
    if (!mayReturn) throw error;

    const message = 'Not found. The server went back to a backup, so it may yet return';

    throw new Refusal(404, NOT_BACK_YET, message, RETRY_AFTER_SECONDS);
  }
}
