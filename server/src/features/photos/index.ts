import { photoApi } from '@cengia/core/photos';
import multipart from '@fastify/multipart';

import { photoLikes, photos } from '../../tables/photos';
import type { Feature } from '../feature';
import { ownRow } from '../sync/sources';
import { servePhoto } from './download';
import { galleryOf, photosOf } from './gallery';
import { likePhoto, unlikePhoto } from './likes';
import { PhotoProcessor } from './processor';
import { forgetPhotos, removePhoto, sweepAbandoned, sweepDiscarded } from './removal';
import { makeMediaFolders } from './storage';
import { receivePhoto } from './upload';

export const photosFeature: Feature = {
  async serve(api) {
    const { app, ctx } = api;
    const processor = new PhotoProcessor(ctx, app.log);

    await makeMediaFolders(ctx);
    await app.register(multipart);
    app.addHook('onReady', () => processor.wake());
    app.addHook('onClose', () => processor.stop());

    api.handle(photoApi.upload, async (call) => {
      const photo = await receivePhoto(ctx, call);
      processor.wake();

      return photo;
    });

    api.handle(photoApi.file, (call) => servePhoto(ctx, call));

    api.handle(photoApi.remove, ({ caller, params, commit }) => {
      const done = commit(() => {
        removePhoto(ctx, caller.id, params.id);

        return {};
      });
      sweepDiscarded(ctx);

      return done;
    });

    api.write(photoApi.setLike, ({ caller, params, body }) => {
      if (body.liked) likePhoto(ctx, caller.id, params.id);
      else unlikePhoto(ctx, caller.id, params.id);

      return {};
    });

    api.handle(photoApi.gallery, ({ caller, params, query }) =>
      galleryOf(ctx, params.id, { ...query, viewerId: caller?.id ?? null }),
    );

    api.handle(photoApi.ofMember, ({ caller, params, query }) =>
      photosOf(ctx, params.id, { ...query, viewerId: caller?.id ?? null }),
    );
  },

  records: {
    photo: ownRow(photos, photos.userId, photos.id),
    photoLike: ownRow(photoLikes, photoLikes.userId, photoLikes.photoId),
  },
  forget: forgetPhotos,

  tidy(ctx) {
    sweepDiscarded(ctx);
    sweepAbandoned(ctx);
  },
};
