import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

export async function protect(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    // An opener policy would cut a sign-in window off from the page that opened it.
    crossOriginOpenerPolicy: false,
    // Photos are public, and link previews show them on other sites.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}
