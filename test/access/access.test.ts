/// <reference types="vite/types/importMeta.d.ts" />
import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';
import { beforeAll, describe, expect, it } from 'vitest';

import { startTestServer, type TestServer } from '../support/testServer';
import { type Rule, type Rules, type Visitor, VISITORS } from './rule';

const areas = import.meta.glob<Rules>('./rules/*.ts', { eager: true, import: 'rules' });
const stated = Object.values(areas).flatMap((rules) => Object.entries(rules));

const registered = new Set<string>();
let server: TestServer;

// Fastify announces each new instance here, before it has any route.
subscribe('fastify.initialization', (message) => {
  const { fastify } = message as { fastify: FastifyInstance };

  fastify.addHook('onRoute', ({ method, url }) => {
    // The dev server's own: test logins, and the preflight for the preview's origin.
    if (url.startsWith('/dev/') || method === 'OPTIONS') return;

    // Each GET has a HEAD, which runs the same hooks and handler.
    for (const each of [method].flat()) registered.add(`${each === 'HEAD' ? 'GET' : each} ${url}`);
  });
});

beforeAll(async () => {
  server = await startTestServer();

  return server.stop;
});

async function statusFor(visitor: Visitor, route: string, { arrange }: Rule): Promise<number> {
  const cast = {
    server,
    owner: server.member(randomUUID()),
    other: server.member(randomUUID()),
    moderator: server.member(randomUUID(), 'moderator'),
  };
  const { params = {}, headers, ...parts } = (await arrange?.(cast)) ?? {};
  const [method, path] = route.split(' ') as ['GET' | 'POST' | 'PUT' | 'DELETE', string];
  const signIn = visitor !== 'guest' && { authorization: `Bearer ${cast[visitor].token}` };

  const response = await server.app.inject({
    ...parts,
    method,
    url: path.replace(/:(\w+)/g, (_, name: string) => String(Reflect.get(params, name))),
    headers: { ...headers, ...signIn },
  });

  return response.statusCode;
}

describe('who may call what', () => {
  it('states one rule for every route that the server has, and for no other', () => {
    expect(stated.map(([route]) => route).sort()).toEqual([...registered].sort());
  });

  it.each(stated)('%s', async (route, rule) => {
    const statuses: Partial<Rule['statuses']> = {};
    for (const visitor of VISITORS) statuses[visitor] = await statusFor(visitor, route, rule);

    expect(statuses).toEqual(rule.statuses);
  });
});
