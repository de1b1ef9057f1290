import type { ServerOptions } from '@cengia/server/options';
import { buildServer, type Server } from '@cengia/server/server';
import cors from '@fastify/cors';

import { addDemoData, type DemoData } from '../demo';
import { startIdentityProvider } from './identityProvider';
import { holdPort, LOOPBACK } from './ports';
import { CHOOSER_PATH, serveTestLogins } from './testLogins';

interface DevServerOptions extends Partial<ServerOptions> {
  dataDir: string;
  /** Loopback, unless a phone must reach it over the network. */
  host?: string;
  /** Any free one, if it is left out. */
  port?: number;
  demoData: DemoData;
}

export interface DevServer extends Server {
  url: string;
}

/** The real server, with a stand-in for Google and the test logins added. */
export async function startDevServer({
  demoData,
  host = LOOPBACK,
  ...options
}: DevServerOptions): Promise<DevServer> {
  const provider = await startIdentityProvider();
  const { port, release } = await holdPort(options.port ?? 0);
  const url = `http://${host}:${port}`;

  const { app, ctx } = await buildServer({
    publicUrl: url,
    identity: { ...provider.settings, authorizeUrl: url + CHOOSER_PATH },
    logLevel: 'warn',
    operator: { name: 'Demo Operator', email: 'operator@example.com' },
    // Tests and simulations outrun any member.
    rateLimits: false,
    ...options,
  });
  const server = { app, ctx, url };

  // The preview is a page on another port. A phone has no origin, and needs none of this.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After', 'Sync-Stamp'],
    maxAge: 3600,
  });
  serveTestLogins(server, provider.settings.authorizeUrl);
  app.addHook('onClose', provider.stop);

  await app.ready();
  await addDemoData(server, demoData);

  await release();
  await app.listen({ host, port });

  return server;
}
