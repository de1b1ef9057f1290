import type { FastifyBaseLogger } from 'fastify';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { Refusal } from '../../http/refusal';
import { sha256 } from '../../sha256';
import type { IdentityProvider } from './provider';

/** Under the app's own 15 s, so that it hears why a sign-in failed. */
const TIMEOUT_MS = 10_000;

const tokenReply = z.object({ id_token: z.string() });

/** `invalid_client` is a wrong id or secret, and `invalid_grant` a code that is spent or stale. */
const refusalReply = z.object({ error: z.string(), error_description: z.string().optional() });

const claimsSchema = z.object({
  sub: z.string(),
  exp: z.number(),
  nonce: z.string(),
  name: z.string().default(''),
});
type Claims = z.infer<typeof claimsSchema>;

export function signInRefused(): Refusal {
  return new Refusal(401, 'sign_in_refused', 'Google did not confirm this sign-in');
}

function unreachable(): Refusal {
  return new Refusal(503, 'google_unreachable', 'Google cannot be reached. Try again shortly');
}

/** This server's two calls to Google. */
export class GoogleClient {
  private readonly keySet: JWTVerifyGetKey;

  constructor(
    private readonly provider: IdentityProvider,
    private readonly callbackUrl: string,
    private readonly log: FastifyBaseLogger,
  ) {
    this.keySet = createRemoteJWKSet(new URL(provider.keysUrl), { timeoutDuration: TIMEOUT_MS });
  }

  async exchange(code: string, verifier: string): Promise<string> {
    const response = await fetch(this.provider.tokenUrl, {
      method: 'POST',
      signal: AbortSignal.timeout(TIMEOUT_MS),
      body: new URLSearchParams({
        grant_type: 'authorization_code',
        code,
        code_verifier: verifier,
        redirect_uri: this.callbackUrl,
        client_id: this.provider.clientId,
        client_secret: this.provider.clientSecret,
      }),
    }).catch(() => null);

    if (!response || response.status >= 500) throw unreachable();

    if (!response.ok) {
      const reason = refusalReply.safeParse(await response.json().catch(() => null)).data;
      this.log.warn({ status: response.status, ...reason }, 'Google refused a sign-in');

      throw signInRefused();
    }

    return tokenReply.parse(await response.json()).id_token;
  }

  /** Google only ever saw the nonce's hash, so a stolen ID token is no use without the app. */
  async verify(idToken: string, rawNonce: string, now: Date): Promise<Claims> {
    const { payload } = await jwtVerify(idToken, this.findKey, {
      algorithms: ['RS256'],
      issuer: this.provider.issuers,
      audience: this.provider.clientId,
      currentDate: now,
    }).catch((error: unknown) => {
      throw error instanceof Refusal ? error : signInRefused();
    });

    const claims = claimsSchema.safeParse(payload).data;
    if (claims?.nonce !== sha256(rawNonce)) throw signInRefused();

    return claims;
  }

  // Keys that cannot be fetched say nothing about the token.
  private readonly findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await this.keySet(header, token);
    } catch (error) {
      throw error instanceof errors.JWKSNoMatchingKey ? signInRefused() : unreachable();
    }
  };
}
