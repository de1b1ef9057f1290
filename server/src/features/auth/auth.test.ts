import { hash, randomBytes, randomUUID } from 'node:crypto';

import { authApi, AUTHORIZE_PATH } from '@cengia/core/auth';
import { meApi } from '@cengia/core/members';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  type StandInProvider,
  startIdentityProvider,
} from '../../../../dev/server/identityProvider';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestServer } from '../../../../test/support/testServer';
import { sessions } from '../../tables/auth';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 19_0 like Mac OS X)';
const ANDROID = 'Mozilla/5.0 (Linux; Android 16)';

let provider: StandInProvider;
let server: TestServer;

beforeEach(async () => {
  provider = await startIdentityProvider();
  onTestFinished(provider.stop);
  server = await serverForTest({ identity: provider.settings });
});

async function redirectOf(url: string, userAgent = IPHONE): Promise<string> {
  const response = await fetch(url, { redirect: 'manual', headers: { 'User-Agent': userAgent } });
  if (response.status !== 302) throw new Error(await response.text());

  return String(response.headers.get('location'));
}

/** Goes the way of the app and its browser, as far as the ID token. */
async function idTokenFor(
  name: string,
  { returnUrl = 'cengia://signed-in', userAgent = IPHONE } = {},
): Promise<{ idToken: string; nonce: string }> {
  const nonce = randomUUID();
  const verifier = randomBytes(40).toString('base64url');

  const start = new URLSearchParams({
    redirect_uri: returnUrl,
    state: 'the-app-state',
    nonce: hash('sha256', nonce),
    code_challenge: hash('sha256', verifier, 'base64url'),
    code_challenge_method: 'S256',
  });

  const atProvider = await redirectOf(`${server.url}${AUTHORIZE_PATH}?${start}`);
  const atCallback = await redirectOf(`${atProvider}&login_hint=${name}`);
  const code = String(new URL(await redirectOf(atCallback, userAgent)).searchParams.get('code'));

  return { nonce, ...(await server.guest(authApi.exchange, { body: { code, verifier } })) };
}

describe('signing in with Google', () => {
  it('makes one member of one Google account, and keeps no token in the clear', async () => {
    const first = await server.guest(authApi.signIn, { body: await idTokenFor('Ada') });
    const second = await server.guest(authApi.signIn, { body: await idTokenFor('Ada') });

    expect(first.user).toMatchObject({ displayName: 'Ada', termsAcceptedAt: expect.any(String) });
    expect(second.user.id).toBe(first.user.id);
    expect(JSON.stringify(server.ctx.db.select().from(sessions).all())).not.toContain(first.token);
  });

  it('takes an ID token once, and only with its own nonce', async () => {
    const body = await idTokenFor('Ada');
    const refused = { status: 401, code: 'sign_in_refused' };

    await expect(
      server.guest(authApi.signIn, { body: { ...body, nonce: randomUUID() } }),
    ).rejects.toMatchObject(refused);
    await server.guest(authApi.signIn, { body });
    await expect(server.guest(authApi.signIn, { body })).rejects.toMatchObject(refused);
  });

  it("logs Google's reason for a refusal, so that a wrong secret can be told", async () => {
    const warn = vi.spyOn(server.app.log, 'warn').mockReturnValue();
    const reason = { error: 'invalid_client', error_description: 'Unauthorized' };
    provider.refuseNext(reason);

    await expect(idTokenFor('Ada')).rejects.toMatchObject({ code: 'sign_in_refused' });
    expect(warn).toHaveBeenCalledWith({ status: 401, ...reason }, 'Google refused a sign-in');
  });

  it('refuses an ID token that has expired', async () => {
    const body = await idTokenFor('Ada');
    server.setTime('2099-01-01T00:00:00Z');

    await expect(server.guest(authApi.signIn, { body })).rejects.toMatchObject({ status: 401 });
  });

  it.each([{ clientId: 'another-app' }, { issuers: ['https://elsewhere.example'] }])(
    'refuses an ID token when it expects %o',
    async (expected) => {
      const body = await idTokenFor('Ada');
      const other = await serverForTest({ identity: { ...provider.settings, ...expected } });

      await expect(other.guest(authApi.signIn, { body })).rejects.toMatchObject({ status: 401 });
    },
  );

  it("does not blame the token when Google's keys cannot be fetched", async () => {
    const body = await idTokenFor('Ada');
    const keysUrl = `${provider.settings.keysUrl}-missing`;
    const other = await serverForTest({
      identity: { ...provider.settings, keysUrl },
      logLevel: 'silent',
    });

    await expect(other.guest(authApi.signIn, { body })).rejects.toMatchObject({ status: 503 });
  });

  it('returns the code only to its own addresses, and on Android only by the App Link', async () => {
    const appLink = { userAgent: ANDROID, returnUrl: `${server.url}/signed-in` };

    await expect(idTokenFor('Ada', { returnUrl: 'other://x' })).rejects.toThrow(
      'unknown_return_url',
    );
    await expect(idTokenFor('Ada', { userAgent: ANDROID })).rejects.toThrow('unknown_return_url');
    await expect(idTokenFor('Ada', appLink)).resolves.toHaveProperty('idToken');
  });
});

describe('a session', () => {
  it('lasts for a year from its last use', async () => {
    server.setTime('2025-01-01T00:00:00Z');
    const ada = server.member('Ada');

    for (const day of ['2025-12-01', '2026-11-01']) {
      server.setTime(day);
      await expect(ada.call(meApi.get, {})).resolves.toMatchObject({ id: ada.id });
    }

    server.setTime('2027-11-02');
    await expect(ada.call(meApi.get, {})).rejects.toMatchObject({ status: 401 });
  });

  it('ends at sign-out, on that phone alone', async () => {
    const [here, there] = [server.member('Ada'), server.member('Ada')];
    await here.call(authApi.signOut, {});

    await expect(here.call(meApi.get, {})).rejects.toMatchObject({ status: 401 });
    await expect(there.call(meApi.get, {})).resolves.toMatchObject({ id: there.id });
  });
});
