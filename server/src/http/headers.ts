import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export async function addSecurityHeaders(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    // An opener policy would cut a sign-in window off from the page that opened it.
    crossOriginOpenerPolicy: false,
    // Photos are public, and link previews show them on other sites.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });

  // Most answers are private, or can become so. A handler whose answer may be kept says so.
  app.addHook('onRequest', (_request, response, done) => {
    response.header('Cache-Control', 'no-store');
    done();
  });
}
