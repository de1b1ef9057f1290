import type { z } from 'zod';

/**
 * Who may call an endpoint. `owner` is a member whom the handler also checks against the record:
 * its author, or someone in its group.
 */
export type Access = 'public' | 'member' | 'owner' | 'moderator';

/** One call of the API. The server's routes, its OpenAPI page and the app's client all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The fields of a multipart upload, beside its file. The handler reads and checks them. */
  form?: z.ZodObject;
  reply: z.ZodType;
}

export type Endpoints = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type Sent<E extends Endpoint> = { [P in keyof E & Part]: z.input<E[P]> };

/** What the handler receives, once it is checked and tidied. */
export type Received<E extends Endpoint> = { [P in keyof E & Part]: z.output<E[P]> };

export type Reply<E extends Endpoint> = z.output<E['reply']>;
