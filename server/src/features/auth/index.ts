import { authApi } from '@cengia/core/auth';
import { eq, lt } from 'drizzle-orm';

import { inTransaction } from '../../db/transaction';
import { ensureIdKey, identities, sessions, spentNonces } from '../../tables/auth';
import type { Feature } from '../feature';
import { CALLBACK_PATH, serveBrowserHop } from './browserHop';
import { GoogleClient, signInRefused } from './google';
import { retireMemberId } from './memberIds';
import { closeSession, closeSessionsOfDeleted, openSession } from './sessions';

export const authFeature: Feature = {
  serve(api) {
    const { app, ctx, options } = api;
    const google = new GoogleClient(options.identity, options.publicUrl + CALLBACK_PATH, app.log);

    ensureIdKey(ctx.db);
    serveBrowserHop(api);

    api.handle(authApi.exchange, async ({ body }) => ({
      idToken: await google.exchange(body.code, body.verifier),
    }));

    api.handle(authApi.signIn, async ({ body }) => {
      const claims = await google.verify(body.idToken, body.nonce, ctx.now());
      const nonce = { hash: claims.nonce, expiresAt: new Date(claims.exp * 1000).toISOString() };

      // Not through `commit`: its receipt would store the session token.
      return inTransaction(ctx.db, () => {
        const spent = ctx.db.insert(spentNonces).values(nonce).onConflictDoNothing().run();
        if (spent.changes === 0) throw signInRefused();

        return openSession(ctx, { provider: 'google', subject: claims.sub, name: claims.name });
      });
    });

    api.act(authApi.signOut, ({ caller }) => closeSession(ctx, caller.tokenHash));
  },

  forget(ctx, userId) {
    closeSessionsOfDeleted(ctx, userId);
    retireMemberId(ctx, userId);
    ctx.db.delete(identities).where(eq(identities.userId, userId)).run();
  },

  tidy(ctx) {
    const now = ctx.now().toISOString();

    ctx.db.delete(sessions).where(lt(sessions.expiresAt, now)).run();
    ctx.db.delete(spentNonces).where(lt(spentNonces.expiresAt, now)).run();
  },
};
