import { photoApi } from '@cengia/core/photos';
import multipart from '@fastify/multipart';

import type { Feature } from '../feature';
import { servePhoto } from './download';
import { galleryOf, photosOf } from './gallery';
import { likePhoto, loadLike, unlikePhoto } from './likes';
import { PhotoProcessor } from './processor';
import { ownPhoto } from './queries';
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

  records: { photo: ownPhoto.load, photoLike: loadLike },
  forget: forgetPhotos,

  tidy(ctx) {
    sweepDiscarded(ctx);
    sweepAbandoned(ctx);
  },
};
