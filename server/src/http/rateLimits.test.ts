import { randomUUID } from 'node:crypto';

import { localDay } from '@cengia/core/days';
import { subDays } from 'date-fns/subDays';
import type { InjectOptions } from 'fastify';
import { describe, expect, it } from 'vitest';

import { aCheckIn } from '../../../test/support/factories';
import { serverForTest } from '../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../test/support/testServer';

async function statusesOf({ app }: TestServer, requests: InjectOptions[]): Promise<number[]> {
  const statuses = [];
  for (const request of requests) statuses.push((await app.inject(request)).statusCode);

  return statuses;
}

function by({ token }: Pick<TestMember, 'token'>): InjectOptions {
  return { url: '/me', headers: { authorization: `Bearer ${token}` } };
}

function forwardedFor(addresses: string): InjectOptions {
  return { url: '/health', headers: { 'x-forwarded-for': addresses } };
}

describe('a hut full of phones on one address', () => {
  it('sends 500 queued writes and loads 4,000 thumbnails within the usual limits', async () => {
    const server = await serverForTest({ rateLimits: {} });
    const write = { ...by(server.member('Ada')), method: 'POST', url: '/checkins' } as const;

    const statuses = await statusesOf(server, [
      ...Array.from({ length: 500 }, (_, daysAgo) => ({
        ...write,
        payload: aCheckIn({ date: localDay(subDays(new Date(), daysAgo)) }),
      })),
      ...Array.from({ length: 4000 }, () => ({ url: `/media/${randomUUID()}?size=thumb` })),
      { url: '/health' },
    ]);

    expect(new Set(statuses)).toEqual(new Set([200, 404]));
  });

  it('has an allowance for each member, apart from that of its guests', async () => {
    const server = await serverForTest({ rateLimits: { member: 1, guest: 1 } });
    const guest = { url: '/health' };
    const members = ['Ada', 'Ada', 'Ben'].map((name) => by(server.member(name)));

    expect(await statusesOf(server, [guest, guest, ...members])).toEqual([200, 429, 200, 429, 200]);
  });
});

describe('a guest over the limit', () => {
  it('is told when to come back', async () => {
    const { app } = await serverForTest({ rateLimits: { guest: 0 } });
    const response = await app.inject('/health');

    expect(response.json()).toMatchObject({ code: 'too_many_requests' });
    expect(response.headers['retry-after']).toBe('60');
  });

  it('gains nothing from made-up tokens or paths', async () => {
    const server = await serverForTest({ rateLimits: { guest: 2 } });
    const requests = [by({ token: 'a' }), { url: '/nowhere' }, by({ token: 'b' })];

    expect(await statusesOf(server, requests)).toEqual([401, 404, 429]);
  });

  it.each([
    ['no proxy is trusted', undefined],
    ['another proxy is trusted', ['192.0.2.200']],
  ])('gains nothing from a forged address when %s', async (_when, trustedProxies) => {
    const rateLimits = { guest: 1 };
    const server = await serverForTest({ rateLimits, trustedProxies, logLevel: 'error' });

    expect(await statusesOf(server, ['192.0.2.1', '192.0.2.2'].map(forwardedFor))).toEqual([
      200, 429,
    ]);
  });

  it('is known behind a trusted proxy by the address that it adds, or by the IPv6 network', async () => {
    const server = await serverForTest({ rateLimits: { guest: 1 }, trustedProxies: ['loopback'] });
    const chains = ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2', '2001:db8::1', '2001:db8::2'];

    expect(await statusesOf(server, chains.map(forwardedFor))).toEqual([200, 429, 200, 200, 429]);
  });
});
