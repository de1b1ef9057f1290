import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';

import { checkInApi } from '@cengia/core/checkins';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn } from '../support/factories';
import { Host } from './host';

let host: Host;

beforeEach(async () => {
  host = await Host.install();
});

describe("the server's build", () => {
  it('refuses to start, and names each setting that is missing or wrong', async () => {
    const settings = {
      DATA_DIR: 'data',
      PUBLIC_URL: 'cengia.example',
      GOOGLE_CLIENT_ID: undefined,
      OPERATOR_NAME: ' ',
    };

    await expect(host.start(settings)).rejects.toThrow(
      'Exit 1: Check the settings: DATA_DIR must be an absolute path; PUBLIC_URL must be an https address; GOOGLE_CLIENT_ID is not set; OPERATOR_NAME is not set.',
    );
  });

  it('serves its pages with security headers, and has no test login', async () => {
    const { url } = await host.start();
    const page = await fetch(`${url}/privacy`);

    expect(await page.text()).toContain('Test Operator');
    expect(Object.fromEntries(page.headers)).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });

    expect((await fetch(`${url}/dev/session`, { method: 'POST' })).status).toBe(404);
    expect((await fetch(`${url}/dev/accounts`)).status).toBe(404);
  });

  it('tells phones which app may open its links', async () => {
    const { url } = await host.start({
      APPLE_TEAM_ID: 'A1B2C3D4E5',
      ANDROID_CERT_FINGERPRINTS: `${'ab'.repeat(32)}, ${'0F:'.repeat(31)}0F`,
    });
    const read = async (name: string): Promise<unknown> =>
      (await fetch(`${url}/.well-known/${name}`)).json();

    const components = [
      { '/': '/route/*' },
      { '/': '/massif/*' },
      { '/': '/list/*' },
      { '/': '/group/join/*' },
      { '/': '/outing/join/*' },
    ];
    const fingerprints = [`${'AB:'.repeat(31)}AB`, `${'0F:'.repeat(31)}0F`];

    expect(await read('apple-app-site-association')).toEqual({
      applinks: { details: [{ appIDs: ['A1B2C3D4E5.app.cengia.mobile'], components }] },
    });
    expect(await read('assetlinks.json')).toMatchObject([
      { target: { package_name: 'app.cengia.mobile', sha256_cert_fingerprints: fingerprints } },
    ]);
  });

  it("logs requests and faults, but no token, code or member's text", async () => {
    const server = await host.start();
    const token = host.signIn('Secret Ada');
    const body = aCheckIn({ note: 'A secret note' });
    const checkIn = (): Promise<unknown> =>
      server.clientFor(token)(checkInApi.create, { body }, { headers: { 'Idempotency-Key': '1' } });

    const paths = [
      '/auth/google/callback?state=1.a&code=secret',
      '/group/join/secret',
      '/secret',
      '/route/secret%zz',
    ];
    for (const path of paths) await fetch(server.url + path, { redirect: 'manual' });

    // The parser's error will quote this text.
    await checkIn();
    host.inDatabase(({ db }) =>
      db.$client.exec("update check_ins set conditions = 'A secret note'"),
    );
    await expect(checkIn()).rejects.toMatchObject({ status: 500 });

    server.process.kill('SIGTERM');
    await server.ended;

    expect(server.log()).toContain('"url":"/group/join/:id"');
    expect(server.log()).toContain('"type":"SyntaxError"');
    expect(server.log()).not.toMatch(/secret/i);
    expect(server.log()).not.toContain(token);
  });

  it('finishes the write in hand when it is told to stop, and takes no new one', async () => {
    const server = await host.start();
    const write = request(`${server.url}/checkins`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${host.signIn('Ada')}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    const isServing = (): Promise<boolean> =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );

    await once(write, 'continue');
    server.process.kill('SIGTERM');
    await expect.poll(isServing, { timeout: 8000 }).toBe(false);

    const [answer] = (await once(write.end(JSON.stringify(aCheckIn())), 'response')) as [
      IncomingMessage,
    ];

    expect(answer.resume().statusCode).toBe(200);
    expect(await server.ended).toEqual([0, null]);
  });
});
