import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from './refusal';

export const JSON_BODY_MAX_BYTES = 256 * 1024;

const JSON_MAX_DEPTH = 16;
const JSON_MAX_VALUES = 10_000;
const BODY_TIMEOUT_MS = 20_000;

/** Checked before the schemas see a body, since their work grows with both measures. */
function findExcess(body: unknown): Refusal | null {
  let level = [body];
  let values = 0;

  for (let depth = 0; level.length > 0; depth++) {
    values += level.length;

    if (depth > JSON_MAX_DEPTH) {
      return new Refusal(400, 'invalid', `body: nested more than ${JSON_MAX_DEPTH} deep`);
    }
    if (values > JSON_MAX_VALUES) {
      return new Refusal(413, 'too_large', `body: more than ${JSON_MAX_VALUES} values`);
    }

    level = level.flatMap((value) => (typeof value === 'object' ? Object.values(value ?? {}) : []));
  }

  return null;
}

function hasBody(headers: FastifyRequest['headers']): boolean {
  return Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
}

export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many clients name the type on every request, whether it has a body or not.
      if (text === '') return done(null, {});

      return parseJson(request, text, (error, body) => done(error ?? findExcess(body), body));
    },
  );

  // curl and axios name this type when they are told none.
  app.addContentTypeParser('application/x-www-form-urlencoded', ({ headers }, _stream, done) => {
    if (hasBody(headers)) done(new Refusal(415, 'wrong_type', "Set the body's Content-Type"));
    else done(null, {});
  });
}

/** A member's photo or track can take minutes on one bar, and has only the connection's limits. */
function mustArriveQuickly({ headers, caller }: FastifyRequest): boolean {
  const isUpload =
    caller !== null && /^(multipart\/|[^;]*xml)/i.test(headers['content-type'] ?? '');

  return hasBody(headers) && !isUpload;
}

/** A body that comes a byte at a time would otherwise hold its connection for minutes. */
export function refuseSlowBodies(app: FastifyInstance, timeoutMs = BODY_TIMEOUT_MS): void {
  app.addHook('onRequest', (request, response, done) => {
    function giveUp(): void {
      if (request.raw.complete) return;
      if (response.sent) return void request.raw.destroy();

      response
        .header('Connection', 'close')
        .send(new Refusal(408, 'too_slow', 'The request took too long to arrive'));
    }

    if (mustArriveQuickly(request)) {
      const timer = setTimeout(giveUp, timeoutMs).unref();
      const stopWaiting = (): void => clearTimeout(timer);

      request.raw.once('end', stopWaiting).once('close', stopWaiting);
    }

    done();
  });
}
