import { createHash } from 'node:crypto';

import { authApi } from '@cengia/core/auth';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Platform } from 'react-native';

import { signInReturnUrlFor } from '@/src/lib/device/signInReturn';

import { signInWithGoogle } from './google';

// expo-auth-session runs as it is, over a browser that the tests play.
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

jest.mock('expo-crypto', () => {
  const node = jest.requireActual('node:crypto');

  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: node.randomUUID,
    getRandomValues: node.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string, { encoding = 'hex' } = {}) =>
      node.createHash(algorithm).update(text).digest(encoding),
  };
});

const apiUrl = 'https://cengia.example';
const signInReturnUrl = Platform.OS === 'ios' ? 'cengia://signed-in' : `${apiUrl}/signed-in`;

const CLOSED = Platform.OS === 'ios' ? WebBrowserResultType.CANCEL : WebBrowserResultType.DISMISS;

const showPage = jest.mocked(openAuthSessionAsync);
const call = jest.fn();

function signIn(): Promise<unknown> {
  return signInWithGoogle({ apiUrl, signInReturnUrl: signInReturnUrlFor(apiUrl) }, call);
}

/** With no answer, the person closes the browser. */
function browserAnswers(answer: Record<string, string> | null): void {
  showPage.mockImplementation(async (page: string) => {
    const state = new URL(page).searchParams.get('state') ?? '';
    const url = answer && `${signInReturnUrl}?${new URLSearchParams({ state, ...answer })}`;

    return url ? { type: 'success', url } : { type: CLOSED };
  });
}

beforeEach(() => {
  call.mockReset().mockResolvedValueOnce({ idToken: 'id' }).mockResolvedValueOnce('a session');
});

it('trades the code for a session, with secrets that the browser never saw', async () => {
  browserAnswers({ code: '4/0A+b' });

  expect(await signIn()).toBe('a session');
  expect(call.mock.calls).toMatchObject([
    [authApi.exchange, { body: { code: '4/0A+b' } }],
    [authApi.signIn, { body: { idToken: 'id' } }],
  ]);

  const page = new URL(showPage.mock.lastCall?.[0] ?? '');
  const [{ verifier }, { nonce }] = call.mock.calls.map(([, { body }]) => body);

  expect(page.origin + page.pathname).toBe('https://cengia.example/auth/google/start');
  expect(Object.fromEntries(page.searchParams)).toMatchObject({
    redirect_uri: signInReturnUrl,
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    nonce: createHash('sha256').update(nonce).digest('hex'),
  });
});

it.each([
  ['closes the browser', null],
  ["declines on Google's page", { error: 'access_denied' }],
])('shows no error to someone who %s', async (_what, answer) => {
  browserAnswers(answer);

  expect(await signIn()).toBeNull();
  expect(call).not.toHaveBeenCalled();
});

it.each<[string, Record<string, string>]>([
  ['Google reports a fault', { error: 'server_error' }],
  ['the answer is for another sign-in', { code: 'theirs', state: 'another' }],
])('refuses when %s', async (_what, answer) => {
  browserAnswers(answer);

  await expect(signIn()).rejects.toMatchObject({ code: 'sign_in_refused' });
  expect(call).not.toHaveBeenCalled();
});

it('signs in once when the button is tapped twice', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  browserAnswers({ code: 'once' });

  expect(await Promise.all([signIn(), signIn()])).toEqual(['a session', null]);
});

it('can be tried again after the browser would not open', async () => {
  showPage.mockRejectedValueOnce(new Error('No matching browser activity found'));
  await expect(signIn()).rejects.toThrow('browser');

  browserAnswers({ code: 'second try' });
  expect(await signIn()).toBe('a session');
});
