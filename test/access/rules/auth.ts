import { SIGNED_IN_PATH } from '@cengia/core/auth';

import { alikeForAll, anyMember, type Rules } from '../rule';

export const rules: Rules = {
  'GET /auth/google/start': alikeForAll(302, ({ server }) => ({
    query: {
      redirect_uri: `${server.url}/${SIGNED_IN_PATH}`,
      state: 'any-state',
      nonce: 'a'.repeat(64),
      code_challenge: 'A'.repeat(43),
      code_challenge_method: 'S256',
    },
  })),
  'GET /auth/google/callback': alikeForAll(302, () => ({ query: { state: '1.any-state' } })),

  // A session is no substitute for Google's word.
  'POST /auth/google/token': alikeForAll(401, () => ({
    body: { code: 'made-up', verifier: 'a'.repeat(43) },
  })),
  'POST /auth/google': alikeForAll(401, () => ({
    body: { idToken: 'made-up', nonce: 'a'.repeat(16) },
  })),

  'DELETE /auth/session': anyMember(),
};
