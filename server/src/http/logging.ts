import type { FastifyServerOptions } from 'fastify';

/** Logs a request's pattern and never its address, which can hold a sign-in code or an invite. */
export function loggerOptions(level = 'info'): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
    },
  };
}
