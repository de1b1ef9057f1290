import {
  type Access,
  type doneSchema,
  type Endpoint,
  errorSchema,
  type Received,
  type Reply,
} from '@cengia/core/api';
import type { Role } from '@cengia/core/members';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';

import type { Context } from '../context';
import type { ServerOptions } from '../options';

/** The member behind a request. */
export interface Caller {
  id: string;
  role: Role;
  tokenHash: string;
}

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
  /**
   * Runs a change in one transaction, once for each `Idempotency-Key`. `again` answers a repeat,
   * and is needed unless the reply is empty or one of the caller's own records.
   */
  commit: (change: () => Reply<E>, again?: () => Reply<E>) => Reply<E>;
};

export interface Write {
  endpoint: Endpoint;
  request: FastifyRequest;
  response: FastifyReply;
  change: () => unknown;
  again?: () => unknown;
}

/** What every request passes, whichever feature serves it. */
export interface Gate {
  admit: (request: FastifyRequest, access: Access) => void;
  commit: (write: Write) => unknown;
}

type Handler<E extends Endpoint, Result = Reply<E>> = (call: Call<E>) => Result;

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
    private readonly gate: Gate,
  ) {}

  /** For reads, and for writes that await something before they `commit`. */
  handle<E extends Endpoint>(
    endpoint: E,
    handler: Handler<E, Reply<E> | Promise<Reply<E>> | FastifyReply>,
  ): void {
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),

      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: (request, _response, done) => {
        this.gate.admit(request, endpoint.access);
        done();
      },

      handler: async (request, response) => {
        const { params, query, body, caller } = request;
        const commit = (change: Write['change'], again: Write['again']): unknown =>
          this.gate.commit({ endpoint, request, response, change, again });
        const call = { params, query, body, caller, request, response, commit };

        // Fastify has checked each part against the endpoint's own schemas.
        return await handler(call as unknown as Call<E>);
      },
    });
  }

  /** For a write that is one `commit` and nothing else. */
  write<E extends Endpoint>(endpoint: E, change: Handler<E>, again?: Handler<E>): void {
    this.handle(endpoint, (call) => call.commit(() => change(call), again && (() => again(call))));
  }

  /** For such a write that has nothing to reply. */
  act<E extends Endpoint & { reply: typeof doneSchema }>(
    endpoint: E,
    change: (call: Call<E>) => void,
  ): void {
    this.write(endpoint, (call) => {
      change(call);

      return {} as Reply<E>;
    });
  }
}
