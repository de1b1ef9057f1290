import type { FastifyInstance } from 'fastify';

import type { Context } from './context';
import { inTransaction } from './db/transaction';
import { checkAccess, identify } from './features/auth/callers';
import { type Feature, recordsOf } from './features/feature';
import { changeOnce } from './features/sync/receipts';
import type { Gate } from './http/api';

/** Sets `request.caller` before anything else looks at a request, since limits depend on it. */
export function identifyCallers(app: FastifyInstance, ctx: Context): void {
  app.decorateRequest('caller', null);

  app.addHook('onRequest', (request, _response, done) => {
    request.caller = identify(ctx, request.headers.authorization);
    done();
  });
}

export function gateTo(ctx: Context, features: readonly Feature[]): Gate {
  const kinds = recordsOf(features);

  return {
    admit: (request, access) => checkAccess(ctx, request, access),

    commit: (write) =>
      inTransaction(ctx.db, () => {
        // A body can take minutes to arrive, in which its sender may have lost their account.
        const { headers } = write.request;
        const caller = identify(ctx, headers.authorization);
        checkAccess(ctx, { caller, headers }, write.endpoint.access);

        return changeOnce(ctx, kinds, write);
      }),
  };
}
