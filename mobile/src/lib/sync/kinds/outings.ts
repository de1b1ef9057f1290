import { idParams } from '@cengia/core/fields';
import {
  newOutingSchema,
  outingApi,
  outingChangesSchema,
  withoutPerson,
} from '@cengia/core/outings';
import { z } from 'zod';

import type { Draft } from '@/src/lib/sync/draft';

import { type RecordKey, type Subject, writeKind } from './kind';

function target({ id }: { id: string }): RecordKey {
  return `outing:${id}`;
}

function groupOf({ groupId }: { groupId?: string | null }): RecordKey[] {
  return groupId ? [`group:${groupId}`] : [];
}

export async function outingSubject({ id }: { id: string }, draft: Draft): Promise<Subject> {
  return { routeId: (await draft.get('outing', id))?.routeIds[0] };
}

/** Takes away the member's own answer and kit. */
export async function dropOwnPart(outingId: string, draft: Draft): Promise<void> {
  for (const { item } of await draft.where('kitTick', 'outingId', outingId)) {
    await draft.remove('kitTick', `${outingId}/${item}`);
  }

  await draft.remove('outingAnswer', outingId);
}

async function dropOuting({ id }: { id: string }, draft: Draft): Promise<void> {
  await dropOwnPart(id, draft);
  await draft.remove('outing', id);
}

/** As on the server, an outing stands without a group that its organiser has lost. */
async function checkGroup(id: string, draft: Draft): Promise<void> {
  const { groupId } = (await draft.get('outing', id)) ?? {};

  if (groupId && !(await draft.get('group', groupId))) {
    await draft.patch('outing', id, { groupId: null });
  }
}

/** The outings of a deleted group stay with those who have answered. */
export async function releaseOutings(groupId: string, draft: Draft): Promise<void> {
  for (const { id } of await draft.where('outing', 'groupId', groupId)) {
    if (await draft.get('outingAnswer', id)) await draft.patch('outing', id, { groupId: null });
    else await dropOuting({ id }, draft);
  }
}

/** Whoever leaves a group keeps the outings that they organise, or have joined by the link. */
export async function withdrawOutings(
  groupId: string,
  userId: string,
  draft: Draft,
): Promise<void> {
  for (const { id, organiserId } of await draft.where('outing', 'groupId', groupId)) {
    if (organiserId === userId) await draft.patch('outing', id, { groupId: null });
    else if (!(await draft.get('outingAnswer', id))?.byLink) await dropOuting({ id }, draft);
  }
}

/** A member leaves what someone whom they block organises, and sees them in no other outing. */
export async function partOutings(blockedId: string, draft: Draft): Promise<void> {
  for (const outing of await draft.all('outing')) {
    const people = outing.people.filter(({ member }) => member.id !== blockedId);

    if (outing.organiserId === blockedId) await dropOuting(outing, draft);
    else if (people.length < outing.people.length)
      await draft.patch('outing', outing.id, { people });
  }
}

export const outingKinds = {
  createOuting: writeKind({
    payload: newOutingSchema,
    effect: 'create',
    target,
    parents: groupOf,
    subject: ({ routeIds }) => ({ routeId: routeIds[0] }),
    async apply(outing, draft, { userId: organiserId, createdAt }) {
      const { id } = outing;
      const unsent = { cancelled: false, inviteCode: null, people: [], goingCount: 0 };
      const going = { outingId: id, answer: 'going', note: null, byLink: false } as const;

      await draft.add('outing', id, { ...outing, ...unsent, organiserId, createdAt });
      await draft.add('outingAnswer', id, going);
      await checkGroup(id, draft);
    },
    send: (body, call) => call(outingApi.create, { body }),
    resend: (lost, memberId) =>
      lost.created('outing', (outing) => outing.organiserId === memberId && outing),
  }),

  editOuting: writeKind({
    payload: idParams.extend({ changes: outingChangesSchema }),
    effect: 'change',
    target,
    parents: ({ changes }) => groupOf(changes),
    subject: async (edit, draft) => ({
      ...(await outingSubject(edit, draft)),
      text: edit.changes.meetingPlace ?? undefined,
    }),
    async apply({ id, changes }, draft) {
      await draft.patch('outing', id, changes);
      await checkGroup(id, draft);
    },
    send: ({ id, changes }, call) => call(outingApi.edit, { params: { id }, body: changes }),
    resend: (lost, memberId) =>
      lost.edited(
        'outing',
        outingChangesSchema.keyof().options,
        ({ id, organiserId }, changes) => organiserId === memberId && { id, changes },
      ),
  }),

  removeFromOuting: writeKind({
    payload: idParams.extend({ userId: z.string(), name: z.string() }),
    effect: 'remove',
    target: ({ id, userId }) => `outing:${id}/${userId}`,
    parents: (outing) => [target(outing)],
    subject: async (removal, draft) => ({
      ...(await outingSubject(removal, draft)),
      text: removal.name,
    }),
    async apply({ id, userId }, draft) {
      const outing = await draft.get('outing', id);

      if (outing) await draft.put('outing', id, withoutPerson(outing, userId));
    },
    send: ({ id, userId }, call) => call(outingApi.removeMember, { params: { id, userId } }),
  }),

  removeOuting: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject: outingSubject,
    apply: dropOuting,
    send: (params, call) => call(outingApi.remove, { params }),
    resend: (lost) => lost.removed('outing', (id) => ({ id })),
  }),
};
