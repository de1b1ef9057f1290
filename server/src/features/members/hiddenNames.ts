import { firstDisplayName } from '@cengia/core/members';

import type { Context } from '../../context';
import { found, Refusal } from '../../http/refusal';
import { inConsequence } from '../../records/redoing';
import { withdrawal } from '../../records/withdrawals';
import { findUser } from '../../tables/members';
import { dropReports } from '../posts/reports';
import { changeMember } from './queries';

/** A name is all that a member writes of their profile. Hidden, it is set aside for a plain one. */
export const setNameHidden = withdrawal('name hidden', (ctx, id: string, hidden: boolean) => {
  const user = found(findUser(ctx, id));
  const name = user.hiddenName ?? user.displayName;
  if (user.deletedAt) return;

  if (hidden) changeMember(ctx, id, { displayName: firstDisplayName(''), hiddenName: name });
  else changeMember(ctx, id, { displayName: name, hiddenName: null });
});

/** A new name starts afresh: it is not hidden, and the same members can report it. */
export function changeName(ctx: Context, id: string, displayName: string): void {
  const before = found(findUser(ctx, id));

  changeMember(ctx, id, { displayName });
  if (displayName === before.displayName) return;

  if (displayName.toLowerCase() === before.hiddenName?.toLowerCase()) {
    throw new Refusal(409, 'name_hidden', 'This name was hidden after reports. Choose another');
  }

  inConsequence(() => {
    const profile = { targetType: 'profile', targetId: id } as const;

    if (before.hiddenName) changeMember(ctx, id, { hiddenName: null });
    dropReports(ctx, profile, 'hidden');
    dropReports(ctx, profile, 'dismissed');
  });
}
