import { authApi, AUTHORIZE_PATH, type SignIn } from '@cengia/core/auth';
import { APP_SCHEME } from '@cengia/core/links';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CallApi } from '@/src/lib/api/client';
import { ApiError } from '@/src/lib/api/errors';
import type { Services } from '@/src/lib/services';

/** Takes the person through Google in the browser. Gives null if they turn back. */
export async function signInWithGoogle(
  { apiUrl, signInReturnUrl }: Pick<Services, 'apiUrl' | 'signInReturnUrl'>,
  call: CallApi,
): Promise<SignIn | null> {
  const nonce = randomUUID();

  const request = new AuthRequest({
    // Our server puts its own Google client in the place of this one.
    clientId: APP_SCHEME,
    redirectUri: signInReturnUrl,
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
  });

  const result = await request.promptAsync({ authorizationEndpoint: apiUrl + AUTHORIZE_PATH });

  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new ApiError(401, 'sign_in_refused', 'Google did not confirm this sign-in');
  }
  if (result.type !== 'success') return null;

  const grant = { code: result.params.code ?? '', verifier: request.codeVerifier ?? '' };
  const { idToken } = await call(authApi.exchange, { body: grant });

  return call(authApi.signIn, { body: { idToken, nonce } });
}
