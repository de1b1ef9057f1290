import type { Reply } from '@cengia/core/api';
import type { Route } from '@cengia/core/routes';
import { GPX_MIME_TYPE, gpxFileName, trackApi, writeGpx } from '@cengia/core/tracks';

import { found } from '../../http/refusal';
import type { Feature } from '../feature';
import { presentRoute, requireRoute } from '../routes/queries';
import { attachTrack, findTrack, removeTrack } from './queries';
import { asRefusal } from './refusal';
import { acceptGpxBodies, receiveGpx } from './upload';

export const tracksFeature: Feature = {
  serve(api) {
    const { app, ctx, options } = api;
    const present = (id: string): Route => presentRoute(requireRoute(ctx, id), options.publicUrl);

    acceptGpxBodies(app);

    api.handle(trackApi.download, ({ params, response }) => {
      const { name } = requireRoute(ctx, params.id).facts;
      const { track } = found(findTrack(ctx, params.id));

      response
        .type(`${GPX_MIME_TYPE}; charset=utf-8`)
        .header('Content-Disposition', `attachment; filename="${gpxFileName(name)}"`)
        .header('Cache-Control', 'no-cache');

      return writeGpx(name, track);
    });

    // Clients send text, which is read here as a stream.
    const { body, ...streamedAttach } = trackApi.attach;

    api.handle(streamedAttach, async ({ params, request, commit }) => {
      try {
        const track = await receiveGpx(request);

        const reply = (): Reply<typeof trackApi.attach> => ({
          ...present(params.id),
          leftOut: track.leftOut,
        });

        return commit(() => {
          attachTrack(ctx, { routeId: params.id, source: 'gpx', track });

          return reply();
        }, reply);
      } catch (error) {
        throw asRefusal(error);
      }
    });

    api.write(
      trackApi.remove,
      ({ params }) => {
        removeTrack(ctx, params.id);

        return present(params.id);
      },
      ({ params }) => present(params.id),
    );
  },
};
