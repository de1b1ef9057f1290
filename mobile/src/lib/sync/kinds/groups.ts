import { idParams } from '@cengia/core/fields';
import { groupApi, inviteCodeSchema, newGroupSchema } from '@cengia/core/groups';
import { z } from 'zod';

import type { Draft } from '@/src/lib/sync/draft';

import { type RecordKey, type Subject, writeKind } from './kind';
import { dropList, listSubject } from './lists';
import { releaseOutings, withdrawOutings } from './outings';

function target({ id }: { id: string }): RecordKey {
  return `group:${id}`;
}

function named({ name }: { name?: string }): Subject {
  return { text: name };
}

async function dropGroup({ id }: { id: string }, draft: Draft): Promise<void> {
  await dropList({ id }, draft);
  await draft.remove('group', id);
}

export const groupKinds = {
  createGroup: writeKind({
    payload: newGroupSchema,
    effect: 'create',
    target,
    subject: named,
    async apply({ id, name }, draft, { userId: ownerId, createdAt }) {
      const both = { id, ownerId, name, createdAt };

      await draft.add('group', id, { ...both, inviteCode: null, memberCount: 1 });
      await draft.add('list', id, { ...both, groupId: id, note: null, shared: false, position: 0 });
    },
    send: (body, call) => call(groupApi.create, { body }),
    resend: (lost, memberId) =>
      lost.created('group', (group) => group.ownerId === memberId && group),
  }),

  joinGroup: writeKind({
    // A link that is opened with no signal gives the code and nothing more.
    payload: inviteCodeSchema.extend(newGroupSchema.partial().shape),
    effect: 'create',
    target: ({ id, inviteCode }) => target({ id: id ?? inviteCode }),
    subject: named,
    // Only the server knows whether there is room, so the group comes with the next pull.
    apply: () => Promise.resolve(),
    send: ({ inviteCode }, call) => call(groupApi.join, { body: { inviteCode } }),
    resend: (lost, memberId) =>
      lost.created(
        'group',
        ({ id, name, ownerId, inviteCode }) =>
          inviteCode !== null && ownerId !== memberId && { id, name, inviteCode },
      ),
  }),

  renameGroup: writeKind({
    payload: newGroupSchema,
    effect: 'change',
    target,
    subject: named,
    async apply({ id, name }, draft) {
      await draft.patch('group', id, { name });
      await draft.patch('list', id, { name });
    },
    send: ({ id, name }, call) => call(groupApi.rename, { params: { id }, body: { name } }),
    resend: (lost, memberId) =>
      lost.edited('group', ['name'], (group) => group.ownerId === memberId && group),
  }),

  removeGroupMember: writeKind({
    payload: idParams.extend({ userId: z.string(), name: z.string() }),
    effect: 'remove',
    target: ({ id, userId }) => `group:${id}/${userId}`,
    parents: (group) => [target(group)],
    subject: named,
    // The members are not kept on the phone. Their list marks this one until the server has it.
    apply: () => Promise.resolve(),
    send: ({ id, userId }, call) => call(groupApi.removeMember, { params: { id, userId } }),
  }),

  leaveGroup: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject: listSubject,
    async apply(group, draft, { userId }) {
      await withdrawOutings(group.id, userId, draft);
      await dropGroup(group, draft);
    },
    send: (params, call) => call(groupApi.leave, { params }),
    resend: (lost) => lost.left('group', (id) => ({ id })),
  }),

  removeGroup: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject: listSubject,
    async apply(group, draft) {
      await releaseOutings(group.id, draft);
      await dropGroup(group, draft);
    },
    send: (params, call) => call(groupApi.remove, { params }),
    resend: (lost) => lost.removed('group', (id) => ({ id })),
  }),
};
