import type { Route } from '@cengia/core/routes';
import {
  GPX_MAX_BYTES,
  GPX_MIME_TYPE,
  gpxFileName,
  readGpx,
  trackApi,
  TrackFault,
  writeGpx,
} from '@cengia/core/tracks';

import { found, Refusal } from '../../http/refusal';
import type { Feature } from '../feature';
import { presentRoute, requireRoute } from '../routes/queries';
import { attachTrack, findTrack, removeTrack } from './queries';

const XML_TYPES = [GPX_MIME_TYPE, 'application/xml', 'text/xml'];

export const tracksFeature: Feature = {
  serve(api) {
    const { app, ctx, options } = api;
    const present = (id: string): Route => presentRoute(requireRoute(ctx, id), options.publicUrl);

    // As bytes: read as a string, a file with Latin-1 names would not match its stated length.
    app.addContentTypeParser(XML_TYPES, { parseAs: 'buffer' }, (_request, bytes, done) =>
      done(null, bytes.toString()),
    );

    api.handle(trackApi.download, ({ params, response }) => {
      const { name } = requireRoute(ctx, params.id).facts;
      const { track } = found(findTrack(ctx, params.id));

      response
        .type(`${GPX_MIME_TYPE}; charset=utf-8`)
        .header('Content-Disposition', `attachment; filename="${gpxFileName(name)}"`)
        .header('Cache-Control', 'no-cache');

      return writeGpx(name, track);
    });

    api.handle(
      trackApi.attach,
      ({ params, body, commit }) => {
        try {
          // Outside the transaction, so that a large file does not hold the write lock.
          const track = readGpx(body);

          return commit(() => {
            attachTrack(ctx, { routeId: params.id, source: 'gpx', track });

            return present(params.id);
          });
        } catch (error) {
          throw error instanceof TrackFault ? new Refusal(422, error.code, error.message) : error;
        }
      },
      { bodyLimit: GPX_MAX_BYTES },
    );

    api.write(trackApi.remove, ({ params }) => {
      removeTrack(ctx, params.id);

      return present(params.id);
    });
  },
};
