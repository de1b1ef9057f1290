import { AUTHORIZE_PATH, SIGNED_IN_PATH } from '@cengia/core/auth';
import { APP_SCHEME } from '@cengia/core/links';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Api } from '../../http/api';
import { Refusal } from '../../http/refusal';

export const CALLBACK_PATH = '/auth/google/callback';

const SCHEME_RETURN_URL = `${APP_SCHEME}://${SIGNED_IN_PATH}`;

const startQuery = z.object({
  redirect_uri: z.string(),
  state: z.string().min(8).max(200),
  nonce: z.hash('sha256'),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256'),
});

const callbackQuery = z.object({
  state: z.string().max(300),
  code: z.string().optional(),
  error: z.string().default('access_denied'),
});

function unknownReturnUrl(): Refusal {
  return new Refusal(400, 'unknown_return_url', 'A sign-in cannot return to this address');
}

// Any Android app can claim a scheme. Only Apple's sign-in sheet returns to the app that opened it.
function mayReturnTo(returnUrl: string, userAgent = ''): boolean {
  return returnUrl !== SCHEME_RETURN_URL || /iPhone|iPad|Macintosh/.test(userAgent);
}

/** The browser's way to Google and back. Google redirects only to https, so it passes here. */
export function serveBrowserHop({ app, options }: Api): void {
  const { identity, publicUrl, extraReturnUrls = [] } = options;
  const returnUrls = [SCHEME_RETURN_URL, `${publicUrl}/${SIGNED_IN_PATH}`, ...extraReturnUrls];
  const pages = app.withTypeProvider<ZodTypeProvider>();

  pages.get(
    AUTHORIZE_PATH,
    { schema: { summary: 'Forwards the browser to Google', querystring: startQuery } },
    ({ query }, response) => {
      const returnIndex = returnUrls.indexOf(query.redirect_uri);
      if (returnIndex === -1) throw unknownReturnUrl();

      const request = new URLSearchParams({
        ...query,
        state: `${returnIndex}.${query.state}`,
        redirect_uri: publicUrl + CALLBACK_PATH,
        client_id: identity.clientId,
        response_type: 'code',
        scope: 'openid profile',
        prompt: 'select_account',
      });

      return response.redirect(`${identity.authorizeUrl}?${request}`);
    },
  );

  pages.get(
    CALLBACK_PATH,
    { schema: { summary: "Hands Google's answer back to the app", querystring: callbackQuery } },
    ({ query, headers }, response) => {
      const [returnIndex, ...appState] = query.state.split('.');
      const returnUrl = returnUrls[Number(returnIndex)];
      if (!returnUrl || !mayReturnTo(returnUrl, headers['user-agent'])) throw unknownReturnUrl();

      const answer = new URLSearchParams({
        state: appState.join('.'),
        ...(query.code ? { code: query.code } : { error: query.error }),
      });

      return response.redirect(`${returnUrl}?${answer}`);
    },
  );
}
