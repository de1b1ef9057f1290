import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { notFound, Refusal } from './refusal';

/** A phone's five retries then outlast the rewrite of a large database. */
const RETRY_AFTER_SECONDS = 30;

const CODES_BY_STATUS: Record<number, string> = {
  413: 'too_large',
  415: 'wrong_type',
  429: 'too_many_requests',
};

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;

  if (error.code === 'SQLITE_READONLY' || error.code === 'SQLITE_BUSY') {
    return new Refusal(503, 'busy', 'The server cannot save anything just now. Try again shortly');
  }

  if (error.validation) {
    const word = error.validation.map(({ params }) => params.offensiveWord).find(Boolean);
    if (typeof word === 'string') {
      return new Refusal(422, 'offensive_word', `Other people can read this. Take out "${word}"`);
    }

    const faults = error.validation.slice(0, 5).map(({ instancePath, message }) => {
      return `${instancePath.slice(1) || error.validationContext}: ${message}`;
    });

    return new Refusal(400, 'invalid', faults.join('; '));
  }

  const status = error.statusCode ?? 500;
  if (status < 500) return new Refusal(status, CODES_BY_STATUS[status] ?? 'invalid', error.message);

  return new Refusal(500, 'server_error', 'Something went wrong on the server');
}

/** Makes every error a `{ code, message }`, and keeps the details of our own faults in the log. */
export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  response: FastifyReply,
): void {
  const { status, code, message, retryAfterSeconds } = asRefusal(error);
  const wait = status === 503 ? RETRY_AFTER_SECONDS : retryAfterSeconds;

  if (wait !== undefined) response.header('Retry-After', wait);
  if (status >= 500) request.log.error(error, 'A request failed');

  response.status(status).type('application/json').send({ code, message });
}

export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(answerError);

  app.setNotFoundHandler(() => {
    throw notFound();
  });
}
