import type { FastifyError, FastifyServerOptions } from 'fastify';

import { Refusal } from './refusal';

/** Any other message can quote what a member wrote, as those of parsers and schemas do. */
function hasSafeMessage(error: FastifyError): boolean {
  return /^SQLITE_/.test(error.code) || 'syscall' in error || error instanceof Refusal;
}

function framesOf({ stack = '', message }: FastifyError): string {
  const lines = stack.replace(message, '').split('\n');

  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

/** Logs a request's pattern and never its address, which can hold a sign-in code or an invite. */
export function loggerOptions(level = 'info'): FastifyServerOptions['logger'] {
  return {
    level,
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
