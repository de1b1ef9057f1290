import { idParams } from '@cengia/core/fields';
import {
  listApi,
  listChangesSchema,
  listEditSchema,
  listItemId,
  type ListItemKey,
  listOrderSchema,
  newListSchema,
  repositioned,
  sortLists,
} from '@cengia/core/lists';

import type { Draft } from '@/src/lib/sync/draft';
import { latestOfEach } from '@/src/lib/sync/lost';

import { parentsOfCopy } from './copies';
import { type RecordKey, type Subject, writeKind } from './kind';

function target({ id }: { id: string }): RecordKey {
  return `list:${id}`;
}

/** A list comes into being by itself, or with the group whose id it has. */
export function makersOfList(id: string): RecordKey[] {
  return [`list:${id}`, `group:${id}`];
}

export async function listSubject({ id }: { id: string }, draft: Draft): Promise<Subject> {
  return { text: (await draft.get('list', id))?.name };
}

export async function dropItem(key: ListItemKey, draft: Draft): Promise<void> {
  await draft.remove('groupNote', listItemId(key));
  await draft.remove('listItem', listItemId(key));
}

export async function dropList({ id }: { id: string }, draft: Draft): Promise<void> {
  // A pull that was cut short can have brought a note without its item.
  for (const type of ['listItem', 'groupNote'] as const) {
    for (const key of await draft.where(type, 'listId', id)) await dropItem(key, draft);
  }

  await draft.remove('list', id);
}

export const listKinds = {
  createList: writeKind({
    payload: newListSchema.required({ position: true }),
    effect: 'create',
    target,
    parents: parentsOfCopy,
    subject: ({ name }) => ({ text: name }),
    apply: (list, draft, { userId: ownerId, createdAt }) =>
      draft.add('list', list.id, { ...list, ownerId, groupId: null, shared: false, createdAt }),
    send: (body, call) => call(listApi.create, { body }),
    resend: (lost) => lost.created('list', (list) => list.groupId === null && list),
  }),

  editList: writeKind({
    payload: idParams.extend({ changes: listChangesSchema, basedOn: listEditSchema.shape.basedOn }),
    effect: 'change',
    target,
    parents: ({ id }) => makersOfList(id),
    subject({ id, changes }, draft) {
      // After a refusal, this is the only place where the typed words can still be read.
      const text = [changes.name, changes.note].filter(Boolean).join('\n');

      return text ? { text } : listSubject({ id }, draft);
    },
    apply: ({ id, changes }, draft) => draft.patch('list', id, changes),
    send: ({ id, changes, basedOn }, call) =>
      call(listApi.edit, { params: { id }, body: { ...changes, basedOn } }),
    // It is never shared again: this phone may have missed that it was made private.
    resend: (lost) => [
      ...lost.edited(
        'list',
        listChangesSchema.keyof().options,
        ({ id, groupId }, changes) =>
          !changes.shared && !(groupId && changes.name) && { id, changes },
      ),
      // The server has gone back to a link that the member ended.
      ...lost.edited('list', ['linkKey'], ({ id }) => ({ id, changes: { shared: false } })),
    ],
  }),

  reorderLists: writeKind({
    payload: listOrderSchema,
    effect: 'change',
    target: () => 'list:order',
    // The server cannot place a list that it does not have yet.
    parents: ({ ids }) => ids.map((id) => target({ id })),
    async apply({ ids }, draft) {
      const moved = repositioned(await draft.all('list'), ({ id }) => id, ids);

      for (const list of moved) await draft.put('list', list.id, list);
    },
    send: (body, call) => call(listApi.reorder, { body }),
    resend(lost) {
      const ids = sortLists(lost.held('list')).flatMap(({ id, groupId }) => (groupId ? [] : id));
      const order = { ids };

      return latestOfEach(lost.edited('list', ['position'], () => order));
    },
  }),

  removeList: writeKind({
    payload: idParams,
    effect: 'remove',
    target,
    subject: listSubject,
    apply: dropList,
    send: (params, call) => call(listApi.remove, { params }),
    resend: (lost) => lost.removed('list', (id) => ({ id })),
  }),
};
