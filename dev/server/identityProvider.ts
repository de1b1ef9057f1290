import type { IncomingMessage } from 'node:http';

import type { IdentityProvider } from '@cengia/server/features/auth/provider';
import {
  type JWK,
  JWKStore,
  type MutableRedirectUri,
  type MutableToken,
  OAuth2Server,
} from 'oauth2-mock-server';

import { subjectOf } from './accounts';

export interface StandInProvider {
  settings: IdentityProvider;
  /** Has the next exchange of a code refused, with this body. */
  refuseNext: (body: Record<string, string>) => void;
  stop: () => Promise<void>;
}

let sharedKey: Promise<JWK> | undefined;

/** An RSA key takes longer to make than a server takes to start, so a process makes only one. */
function signingKey(): Promise<JWK> {
  sharedKey ??= new JWKStore().generate('RS256');

  return sharedKey;
}

/** A real OpenID provider on loopback, which signs in whoever `login_hint` names. */
export async function startIdentityProvider(): Promise<StandInProvider> {
  const server = new OAuth2Server();
  const namesByCode = new Map<string | null, string | null>();

  server.service.on(
    'beforeAuthorizeRedirect',
    ({ url }: MutableRedirectUri, request: IncomingMessage) => {
      const asked = new URLSearchParams(request.url?.split('?')[1]);
      namesByCode.set(url.searchParams.get('code'), asked.get('login_hint'));
    },
  );

  server.service.on(
    'beforeTokenSigning',
    ({ payload }: MutableToken, { body }: { body: { code: string } }) => {
      const name = namesByCode.get(body.code) ?? '';
      Object.assign(payload, { sub: subjectOf(name), name });
    },
  );

  await server.issuer.keys.add(await signingKey());
  await server.start(0, '127.0.0.1');

  const url = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = url;

  return {
    settings: {
      authorizeUrl: `${url}/authorize`,
      tokenUrl: `${url}/token`,
      keysUrl: `${url}/jwks`,
      issuers: [url],
      clientId: 'cengia-preview',
      clientSecret: 'not-a-secret',
    },
    refuseNext(body) {
      server.service.once('beforeResponse', (reply: object) =>
        Object.assign(reply, { statusCode: 401, body }),
      );
    },
    stop: () => server.stop(),
  };
}
