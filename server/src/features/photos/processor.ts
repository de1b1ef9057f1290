import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';

import { MEDIA_SIZES, type Photo } from '@cengia/core/photos';
import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import { writeDurably } from '../../disk';
import { photos } from '../../tables/photos';
import { renderImage } from './images';
import { readyStatus } from './privacy';
import { photoByMedia } from './queries';
import { photoRecords } from './records';
import { mediaFile, removeMedia, requireMedia } from './storage';

const RETRY_MS = 60_000;

/** Processes pending photos, one at a time. Its queue is the table, so a restart loses nothing. */
export class PhotoProcessor {
  private work = Promise.resolve();
  private retry: NodeJS.Timeout | undefined;
  private stopped = false;

  constructor(
    private readonly ctx: Context,
    private readonly log: FastifyBaseLogger,
  ) {}

  wake(): void {
    this.work = this.work
      .then(() => this.processAll())
      .catch((error: unknown) => {
        // A full disk is no fault of the photo, which stays pending.
        this.log.error(error, 'Photo processing has paused');
        clearTimeout(this.retry);
        this.retry = setTimeout(() => this.wake(), RETRY_MS).unref();
      });
  }

  /** Finishes the photo in hand. The rest wait for the next start. */
  async stop(): Promise<void> {
    this.stopped = true;
    await this.work;
  }

  private async processAll(): Promise<void> {
    while (!this.stopped) {
      const oldest = this.ctx.db
        .select()
        .from(photos)
        .where(eq(photos.status, 'pending'))
        .orderBy(photos.createdAt)
        .limit(1)
        .get();
      if (!oldest) return;

      await this.process(oldest);
    }
  }

  private async process(photo: Photo): Promise<void> {
    const { ctx } = this;
    const isRendered = await this.render(photo);

    // It may have been deleted or made private meanwhile.
    const current = photoByMedia(ctx, photo.mediaId);
    if (!current) return removeMedia(ctx, photo.mediaId);

    const status = isRendered ? readyStatus(current) : 'failed';

    inTransaction(ctx.db, () => photoRecords.update(ctx, photo, { status }));
    await rm(mediaFile(ctx, 'received', photo.mediaId), { force: true });
  }

  /** False if the photo cannot be decoded. */
  private async render(photo: Photo): Promise<boolean> {
    const { ctx } = this;
    const received = mediaFile(ctx, 'received', photo.mediaId);

    // A backup can hold a row from before its photo was processed, and the files from after.
    if (!existsSync(received)) {
      requireMedia(ctx);

      return MEDIA_SIZES.every((size) => existsSync(mediaFile(ctx, size, photo.mediaId)));
    }

    const images = await renderImage(received, photo);
    if (!images) {
      this.log.warn('A photo cannot be decoded');

      return false;
    }

    for (const size of MEDIA_SIZES) {
      await writeDurably(mediaFile(ctx, size, photo.mediaId), images[size]);
    }

    return true;
  }
}
