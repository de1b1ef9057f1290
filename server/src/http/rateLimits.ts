import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { RateLimits, ServerOptions } from '../options';
import { Refusal } from './refusal';

const USUAL_LIMITS: RateLimits = {
  // A week of queued writes is sent in one go.
  member: 2000,
  // A whole hut, or a mobile carrier's customers, can share one address.
  guest: 3000,
  media: 12_000,
  // A sign-in is four requests, one of which calls Google.
  signIn: 300,
};

const CALLERS_REMEMBERED = 50_000;

function kindOf({ routeOptions, caller }: FastifyRequest): keyof RateLimits {
  if (routeOptions.url?.startsWith('/media/')) return 'media';
  if (routeOptions.url?.startsWith('/auth/google')) return 'signIn';

  return caller ? 'member' : 'guest';
}

/** Behind a proxy that is not trusted, all guests have its address, and share one allowance. */
function warnOfUntrustedProxy(app: FastifyInstance): void {
  let hasWarned = false;

  app.addHook('onRequest', ({ headers }, _response, done) => {
    if (!hasWarned && headers['x-forwarded-for']) {
      hasWarned = true;
      app.log.warn('X-Forwarded-For is ignored, since TRUSTED_PROXIES is not set');
    }

    done();
  });
}

/** Counts every request, also one that is then refused or leads nowhere. */
export async function limitRates(
  app: FastifyInstance,
  { rateLimits, trustedProxies }: ServerOptions,
): Promise<void> {
  if (rateLimits === false) return;
  if (!trustedProxies) warnOfUntrustedProxy(app);

  const limits = { ...USUAL_LIMITS, ...rateLimits };

  await app.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    cache: CALLERS_REMEMBERED,
    max: (request) => limits[kindOf(request)],
    keyGenerator: (request) =>
      `${kindOf(request)} ${request.caller?.id ?? normalizeIP(request.ip)}`,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${after}`),
  });

  app.addHook('onRequest', app.rateLimit());
}
