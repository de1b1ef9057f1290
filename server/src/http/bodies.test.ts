import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import type { LightMyRequestResponse } from 'fastify';
import { beforeEach, describe, expect, it } from 'vitest';

import { serverForTest } from '../../../test/support/serverForTest';
import type { TestServer } from '../../../test/support/testServer';
import { JSON_BODY_MAX_BYTES } from './bodies';

describe('a request body', () => {
  let server: TestServer;

  beforeEach(async () => {
    server = await serverForTest();
  });

  function send(
    method: 'PUT' | 'DELETE',
    url: string,
    payload: string,
    type = 'application/json',
  ): Promise<LightMyRequestResponse> {
    const headers = { authorization: `Bearer ${server.member('Ada').token}`, 'content-type': type };

    return server.app.inject({ method, url, headers, payload });
  }

  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'may be empty although it is said to be %s',
    async (type) => {
      expect((await send('DELETE', `/checkins/${randomUUID()}`, '', type)).statusCode).toBe(200);
      expect((await send('PUT', '/me', '', type)).json()).toMatchObject({ displayName: 'Ada' });
    },
  );

  it.each([
    ['nested without end', '['.repeat(100_000) + ']'.repeat(100_000), 400, 'nested'],
    ['made of countless values', JSON.stringify(Array(50_000).fill(0)), 413, 'values'],
    ['too large', '{}'.padEnd(JSON_BODY_MAX_BYTES + 1), 413, 'too large'],
    ['cut short', '{"displayName": "A', 400, 'not valid JSON'],
    ['aimed at prototypes', '{"__proto__": {"role": "moderator"}}', 400, 'not valid JSON'],
  ])('is refused when it is %s', async (_what, payload, status, reason) => {
    const response = await send('PUT', '/me', payload);

    expect(response.statusCode).toBe(status);
    expect(response.json().message).toContain(reason);
  });

  it('is refused as XML where JSON belongs', async () => {
    expect((await send('PUT', '/me', '<name>Eva</name>', 'text/xml')).statusCode).toBe(415);
  });
});

describe('a body that stops arriving', () => {
  it.each([
    ['/auth/google', 408],
    ['/checkins', 401],
  ])('loses its connection to %s, after a %i', async (path, status) => {
    const { hostname, port } = new URL((await serverForTest({ bodyTimeoutMs: 50 })).url);
    const socket = connect(Number(port), hostname);

    socket.write(`POST ${path} HTTP/1.1\r\nHost: ${hostname}\r\n`);
    socket.write('Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{');

    expect(await text(socket)).toContain(`HTTP/1.1 ${status}`);
  });
});
