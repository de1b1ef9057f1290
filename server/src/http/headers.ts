import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** They are the same for every answer, so Helmet is asked once. */
function securityHeaders(): OutgoingHttpHeaders {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));

  const setHeaders = helmet({
    // An opener policy would cut a sign-in window off from the page that opened it.
    crossOriginOpenerPolicy: false,
    // Photos are public, and link previews show them on other sites.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  setHeaders(sample.req, sample, () => {});

  return sample.getHeaders();
}

export function addSecurityHeaders(app: FastifyInstance): void {
  // Most answers are private, or can become so. A handler whose answer may be kept says so.
  const headers = { ...securityHeaders(), 'cache-control': 'no-store' };

  app.addHook('onRequest', (_request, response, done) => {
    response.headers(headers);
    done();
  });
}
