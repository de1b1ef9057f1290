import { palettes } from '@cengia/core/colours';
import { ROLES } from '@cengia/core/members';
import type { Server } from '@cengia/server/server';
import { Eta } from 'eta';
import { z } from 'zod';

import { DEMO_ACCOUNTS, signInByName } from './accounts';

export const CHOOSER_PATH = '/dev/accounts';

const sessionBody = z.object({ name: z.string().trim().min(1), role: z.enum(ROLES).optional() });

/** The two ways in that only the dev server has: a page for people, and a call for scripts. */
export function serveTestLogins({ app, ctx }: Server, authorizeUrl: string): void {
  const templates = new Eta({ views: __dirname });

  app.get<{ Querystring: Record<string, string> }>(
    CHOOSER_PATH,
    { schema: { hide: true } },
    ({ query }, response) => {
      // Its form posts to the stand-in provider, which the server's policy would forbid.
      response.raw.removeHeader('Content-Security-Policy');

      return response.type('text/html').send(
        templates.render('chooser', {
          accounts: Object.values(DEMO_ACCOUNTS),
          action: authorizeUrl,
          request: Object.entries(query),
          palettes,
        }),
      );
    },
  );

  app.post<{ Body: z.infer<typeof sessionBody> }>(
    '/dev/session',
    { schema: { hide: true, body: sessionBody } },
    ({ body }) => signInByName(ctx, body.name, body.role),
  );
}
