import { join } from 'node:path';

import { SIGNED_IN_PATH } from '@cengia/core/auth';
import serveFiles from '@fastify/static';
import Fastify from 'fastify';

import { PREVIEW_ROOT } from '../../../dev/launch/expo';
import { startTestServer, type TestServer, type TestServerOptions } from '../../support/testServer';

export interface Site extends TestServer {
  appUrl: string;
}

interface SiteOptions extends TestServerOptions {
  /** False leaves out the map's contours, borders, water and towns, which are slow to load. */
  basemap?: boolean;
}

const NO_FEATURES = { type: 'FeatureCollection', features: [] };

/** A fresh server, and the built preview pointed at it. */
export async function startSite({ basemap = true, ...options }: SiteOptions): Promise<Site> {
  const preview = Fastify({ forceCloseConnections: true });

  await preview.register(serveFiles, { root: join(PREVIEW_ROOT, 'dist'), maxAge: '1h' });
  preview.get('/preview-:port.json', () => ({ apiUrl: server.url }));
  if (!basemap) preview.get('/basemap/:name.json', () => NO_FEATURES);
  preview.setNotFoundHandler((_request, response) => response.sendFile('index.html'));

  const appUrl = await preview.listen({ host: '127.0.0.1', port: 0 });
  const server = await startTestServer({
    ...options,
    extraReturnUrls: [`${appUrl}/${SIGNED_IN_PATH}`],
  });

  async function stop(): Promise<void> {
    await preview.close();
    await server.stop();
  }

  return { ...server, appUrl, stop };
}
