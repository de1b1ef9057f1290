import { readdirSync, rmSync, statSync } from 'node:fs';

import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { inSteps, type Steps } from '../../db/transaction';
import { discardedMedia } from '../../tables/photos';
import { photoByMedia } from './queries';
import { mediaFile, mediaFolder, removeMedia } from './storage';

/** A file that has not grown for this long is no longer being uploaded. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

function* removeDiscarded(ctx: Context): Steps {
  for (const { mediaId } of ctx.db.select().from(discardedMedia).all()) {
    ctx.db.delete(discardedMedia).where(eq(discardedMedia.mediaId, mediaId)).run();
    yield removeMedia(ctx, mediaId);
  }
}

/** Removes the files of deleted photos. If that fails, their rows stay for the next try. */
export function sweepMedia(ctx: Context): Promise<void> {
  return inSteps(ctx.db, removeDiscarded(ctx));
}

/** Removes what a crash left of uploads that are not waiting to be processed. */
export function sweepAbandoned(ctx: Context): void {
  for (const mediaId of readdirSync(mediaFolder(ctx, 'received'))) {
    if (photoByMedia(ctx, mediaId)?.status === 'pending') continue;

    const path = mediaFile(ctx, 'received', mediaId);
    const file = statSync(path, { throwIfNoEntry: false });

    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) rmSync(path, { force: true });
  }
}
