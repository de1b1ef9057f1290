import type { ServerOptions } from '@cengia/server/options';
import { buildServer, type Server } from '@cengia/server/server';
import cors from '@fastify/cors';

import { addDemoData } from '../demo';
import { startIdentityProvider } from './identityProvider';
import { freePort, LOOPBACK } from './ports';
import { CHOOSER_PATH, serveTestLogins } from './testLogins';

interface DevServerOptions extends Partial<ServerOptions> {
  dataDir: string;
  /** Any free one, if it is left out. */
  port?: number;
  demoData: boolean;
}

export interface DevServer extends Server {
  url: string;
}

/** The real server on loopback, with a stand-in for Google and the test logins added. */
export async function startDevServer({
  demoData,
  ...options
}: DevServerOptions): Promise<DevServer> {
  const provider = await startIdentityProvider();
  const port = options.port || (await freePort());
  const url = `http://${LOOPBACK}:${port}`;

  const { app, ctx } = await buildServer({
    publicUrl: url,
    identity: { ...provider.settings, authorizeUrl: url + CHOOSER_PATH },
    logLevel: 'warn',
    operator: { name: 'Demo Operator', email: 'operator@example.com' },
    // Demo data and simulations outrun any member.
    rateLimits: false,
    ...options,
  });
  const server = { app, ctx, url };

  // The preview is a page on another port. A phone has no origin, and needs none of this.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 3600,
  });
  serveTestLogins(server, provider.settings.authorizeUrl);
  app.addHook('onClose', provider.stop);

  await app.ready();
  if (demoData) await addDemoData(server);
  await app.listen({ host: LOOPBACK, port });

  return server;
}
