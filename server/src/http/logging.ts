import {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import { Refusal } from './refusal';

/** Any other message can quote what a member wrote, as those of parsers and schemas do. */
function hasSafeMessage(error: FastifyError): boolean {
  return /^SQLITE_/.test(error.code) || 'syscall' in error || error instanceof Refusal;
}

function framesOf({ stack = '', message }: FastifyError): string {
  const lines = stack.replace(message, '').split('\n');

  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

/** One line for each request, once it is answered. Fastify's own log has two. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    req: FastifyRequest,
    res: FastifyReply,
  ): void {
    const line = { req, res, responseTime: res.elapsedTime };

    if (err) res.log.error({ ...line, err }, 'request errored');
    else res.log.info(line, 'request completed');
  }
}

/** Logs a request's pattern and never its address, which can hold a sign-in code or an invite. */
export function loggerOptions(level = 'info'): FastifyServerOptions['logger'] {
  return {
    level,
    // On a full disk, pino's own stream would keep every line in memory.
    stream: process.stdout,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: hasSafeMessage(error) ? error.message : '(not logged)',
        stack: framesOf(error),
      }),
    },
  };
}
