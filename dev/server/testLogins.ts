import { palettes } from '@cengia/core/colours';
import { ROLES } from '@cengia/core/members';
import type { Server } from '@cengia/server/server';
import { Eta } from 'eta';
import { z } from 'zod';

import { DEMO_ACCOUNTS, signInByName } from './accounts';

export const CHOOSER_PATH = '/dev/accounts';
export const CHOICE_PATH = '/dev/accounts/chosen';

const sessionBody = z.object({ name: z.string().trim().min(1), role: z.enum(ROLES).optional() });

/** The two ways in that only the dev server has: a page for people, and a call for scripts. */
export function serveTestLogins({ app, ctx }: Server, authorizeUrl: string): void {
  const templates = new Eta({ views: __dirname });

  app.get<{ Querystring: Record<string, string> }>(
    CHOOSER_PATH,
    { schema: { hide: true } },
    ({ query }, response) => {
      // Its form ends up in the app, which the server's policy would forbid.
      response.removeHeader('Content-Security-Policy');

      return response.type('text/html').send(
        templates.render('chooser', {
          accounts: Object.values(DEMO_ACCOUNTS),
          action: CHOICE_PATH,
          request: Object.entries(query),
          palettes,
        }),
      );
    },
  );

  // The provider is asked from here, so that a phone has only this server to reach.
  app.get<{ Querystring: Record<string, string> }>(
    CHOICE_PATH,
    { schema: { hide: true } },
    async ({ query }, response) => {
      const request = `${authorizeUrl}?${new URLSearchParams(query)}`;
      const { status, headers } = await fetch(request, { redirect: 'manual' });

      return response.redirect(headers.get('location') ?? CHOOSER_PATH, status);
    },
  );

  app.post<{ Body: z.infer<typeof sessionBody> }>(
    '/dev/session',
    { schema: { hide: true, body: sessionBody } },
    ({ body }) => signInByName(ctx, body.name, body.role),
  );
}
