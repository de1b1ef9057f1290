import { photoApi } from '@cengia/core/photos';
import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';

import { inSteps } from '../../db/transaction';
import { removeOwn } from '../../records/ownership';
import { photoQuotas } from '../../tables/photos';
import type { Feature } from '../feature';
import { servePhoto } from './download';
import { ageAllLikes } from './featured';
import { galleryOf, photosOf } from './gallery';
import { likePhoto } from './likes';
import { PhotoProcessor } from './processor';
import { likeRecords, photoRecords } from './records';
import { sweepAbandoned, sweepMedia } from './removal';
import { prepareMedia } from './storage';
import { receivePhoto } from './upload';

export const photosFeature: Feature = {
  async serve(api) {
    const { app, ctx } = api;
    const processor = new PhotoProcessor(ctx, app.log);

    prepareMedia(ctx);
    await app.register(multipart);
    app.addHook('onReady', () => processor.wake());
    app.addHook('onClose', () => processor.stop());

    api.handle(photoApi.upload, async (call) => {
      const photo = await receivePhoto(ctx, call);
      processor.wake();

      return photo;
    });

    api.handle(photoApi.file, (call) => servePhoto(ctx, call));

    api.handle(photoApi.remove, async ({ caller, params, commit }) => {
      const done = commit(() => {
        removeOwn(ctx, photoRecords, caller.id, params.id);

        return {};
      });

      await sweepMedia(ctx);

      return done;
    });

    api.act(photoApi.setLike, ({ caller, params, body }) => {
      if (body.liked) likePhoto(ctx, caller.id, params.id);
      else likeRecords.remove(ctx, { userId: caller.id, photoId: params.id });
    });

    api.handle(photoApi.gallery, ({ caller, params, query }) =>
      galleryOf(ctx, params.id, { ...query, viewerId: caller?.id ?? null }),
    );

    api.handle(photoApi.ofMember, ({ caller, params, query }) =>
      photosOf(ctx, params.id, { ...query, viewerId: caller?.id ?? null }),
    );
  },

  records: [photoRecords, likeRecords],

  forget(ctx, userId) {
    ctx.db.delete(photoQuotas).where(eq(photoQuotas.userId, userId)).run();
  },

  async tidy(ctx) {
    await inSteps(ctx.db, ageAllLikes(ctx));
    await sweepMedia(ctx);
    sweepAbandoned(ctx);
  },
};
