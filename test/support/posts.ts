import { randomUUID } from 'node:crypto';

import { meApi } from '@cengia/core/members';
import { reportApi, type TargetKey } from '@cengia/core/reports';
import type { NewReview } from '@cengia/core/reviews';
import type { NewTip } from '@cengia/core/tips';

import { TRIDENTINA } from './factories';
import type { TestMember } from './testServer';

export function aReview(changes: Partial<NewReview> = {}): NewReview {
  const text = 'A fine day out, with wide views.';

  return { id: randomUUID(), routeId: TRIDENTINA.id, rating: 4, text, ...changes };
}

export function aTip(changes: Partial<NewTip> = {}): NewTip {
  return { id: randomUUID(), routeId: TRIDENTINA.id, text: 'Start early.', ...changes };
}

/** Has each of the members report the item, one after another. */
export async function reportBy(
  members: TestMember[],
  target: TargetKey,
  reason = 'spam',
): Promise<void> {
  for (const member of members) {
    await member.call(reportApi.create, { body: { id: randomUUID(), ...target, reason } });
  }
}

export async function reputationOf(member: TestMember): Promise<number> {
  return (await member.call(meApi.get, {})).reputation;
}
