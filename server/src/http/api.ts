import { type Endpoint, errorSchema, type Received, type Reply } from '@cengia/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';

import type { Context } from '../context';
import { inSharedCommit } from '../db/sharedCommit';
import { inTransaction } from '../db/transaction';
import { type Caller, checkAccess, identify } from '../features/auth/callers';
import type { Feature } from '../features/feature';
import { changeOnce } from '../features/sync/receipts';
import type { ServerOptions } from '../options';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export type Call<E extends Endpoint> = Received<E> & {
  /** Null for a guest, which only a public endpoint lets in. */
  caller: E['access'] extends 'public' ? Caller | null : Caller;
  request: FastifyRequest;
  response: FastifyReply;
  /** Runs a change in one transaction, once for each `Idempotency-Key`. */
  commit: (change: () => Reply<E>) => Reply<E>;
};

/** Sets `request.caller` before anything else looks at a request, since limits depend on it. */
export function identifyCallers(app: FastifyInstance, ctx: Context): void {
  app.decorateRequest('caller', null);

  app.addHook('onRequest', (request, _response, done) => {
    request.caller = identify(ctx, request.headers.authorization);
    done();
  });
}

function schemaOf({ summary, access, params, query, body, form, reply }: Endpoint): FastifySchema {
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(form && { form }),
    response: { 200: reply, '4xx': errorSchema },
  };
}

/** Turns the contract's endpoints into routes: access, validation and replays are settled here. */
export class Api {
  constructor(
    readonly app: FastifyInstance,
    readonly ctx: Context,
    readonly options: ServerOptions,
    readonly features: readonly Feature[],
  ) {}

  /** For reads, and for writes that await something before they `commit`. */
  handle<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Reply<E> | Promise<Reply<E>> | FastifyReply,
  ): void {
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: (request, _response, done) => {
        checkAccess(this.ctx, request, endpoint.access);
        done();
      },
      handler: async (request, response) => {
        const { params, query, body, caller } = request;
        const commit = (change: () => Reply<E>): Reply<E> =>
          inTransaction(this.ctx.db, () => changeOnce(this.ctx, request, change));
        const call = { params, query, body, caller, request, response, commit };

        // Fastify has checked each part against the endpoint's own schemas.
        return await handler(call as unknown as Call<E>);
      },
    });
  }

  /** For a write that changes nothing but the database. Several can share a commit. */
  write<E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Reply<E>): void {
    this.handle(endpoint, (call) =>
      inSharedCommit(this.ctx.db, () => changeOnce(this.ctx, call.request, () => handler(call))),
    );
  }
}
