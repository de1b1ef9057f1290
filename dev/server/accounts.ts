import type { SignIn } from '@cengia/core/auth';
import type { Role } from '@cengia/core/members';
import type { Context } from '@cengia/server/context';
import { openSession } from '@cengia/server/features/auth/sessions';
import { changeMember, loadMe } from '@cengia/server/features/members/queries';

/** The accounts that the chooser offers. The demo data gives the last two their past. */
export const DEMO_ACCOUNTS = {
  newcomer: { name: 'Demo Newcomer', about: 'A new member, with an empty logbook' },
  seasoned: { name: 'Demo Member', about: 'Several seasons of climbs, lists and groups' },
  moderator: { name: 'Demo Moderator', about: 'Reviews reports and edits routes' },
};

/** A test login is known by its name, so the same name is the same member on any phone. */
export function subjectOf(name: string): string {
  return `demo:${name}`;
}

/** Signs a member in without the browser. */
export function signInByName(ctx: Context, name: string, role?: Role): SignIn {
  const { token, user } = openSession(ctx, { provider: 'google', subject: subjectOf(name), name });
  changeMember(ctx, user.id, { role, onboarded: true });

  return { token, user: loadMe(ctx, user.id) };
}
