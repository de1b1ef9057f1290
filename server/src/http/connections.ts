import type { FastifyInstance } from 'fastify';

const GRACE_MS = 10_000;
const IDLE_CHECK_MS = 100;

export const CONNECTION_TIMEOUTS = {
  http: { headersTimeout: 20_000, connectionsCheckingInterval: 5000 },
  /** With no byte moving either way. */
  connectionTimeout: 60_000,
  /** For a whole upload. */
  requestTimeout: 15 * 60_000,
};

/** Lets the requests in hand finish when the server stops, but waits for none of them for long. */
export function drainOnClose(app: FastifyInstance): void {
  const { server } = app;

  app.addHook('preClose', (done) => {
    // Node would keep a connection open after its last answer, in case another request came.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS).unref();
    setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();

    server.once('close', () => clearInterval(idleCheck));
    done();
  });
}
