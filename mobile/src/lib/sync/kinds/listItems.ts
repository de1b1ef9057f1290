import { importId } from '@cengia/core/fields';
import {
  listItemApi,
  listItemFormSchema,
  listItemId,
  type ListItemKey,
  listItemKeySchema,
  listItemOrderSchema,
  newListItemSchema,
  repositioned,
  sortListItems,
} from '@cengia/core/lists';
import { z } from 'zod';

import { hasStatus } from '@/src/lib/api/errors';
import type { Draft } from '@/src/lib/sync/draft';
import { latestOfEach } from '@/src/lib/sync/lost';

import { type RecordKey, type Subject, writeKind } from './kind';
import { dropItem, listSubject, makersOfList } from './lists';

function target(key: ListItemKey): RecordKey {
  return `listItem:${listItemId(key)}`;
}

function parents({ listId }: ListItemKey): RecordKey[] {
  return makersOfList(listId);
}

async function subject({ listId, routeId }: ListItemKey, draft: Draft): Promise<Subject> {
  return { routeId, ...(await listSubject({ id: listId }, draft)) };
}

export const listItemKinds = {
  addListItem: writeKind({
    payload: newListItemSchema
      .required({ position: true })
      .extend({ listId: z.string(), importId }),
    effect: 'create',
    target,
    parents,
    subject,
    async apply({ importId: _, ...item }, draft) {
      if (await draft.get('list', item.listId)) await draft.add('listItem', listItemId(item), item);
    },
    send: ({ listId: id, importId: broughtBy, ...body }, call) =>
      call(listItemApi.add, { params: { id }, body }).catch((error: unknown) => {
        // Another phone has brought the same list, or undone its import.
        if (!broughtBy || !(hasStatus(error, 404) || hasStatus(error, 410))) throw error;
      }),
    resend: (lost) => lost.created('listItem', (item) => item),
  }),

  editListItem: writeKind({
    payload: listItemKeySchema.extend(listItemFormSchema.shape),
    effect: 'change',
    outlastsCreate: true,
    target,
    parents,
    subject: ({ routeId, note }) => ({ routeId, text: note ?? undefined }),
    apply: (item, draft) => draft.patch('listItem', listItemId(item), { note: item.note }),
    send: ({ listId: id, routeId, note }, call) =>
      call(listItemApi.edit, { params: { id, routeId }, body: { note } }),
    resend: (lost) => lost.edited('listItem', ['note'], (item) => item),
  }),

  reorderListItems: writeKind({
    payload: listItemOrderSchema.extend({ listId: z.string() }),
    effect: 'change',
    target: ({ listId }) => `list:${listId}/order`,
    // The server cannot place a route that it does not have yet.
    parents: ({ listId, routeIds }) => [
      ...makersOfList(listId),
      ...routeIds.map((routeId) => target({ listId, routeId })),
    ],
    subject: ({ listId }, draft) => listSubject({ id: listId }, draft),
    async apply({ listId, routeIds }, draft) {
      const items = await draft.where('listItem', 'listId', listId);

      for (const item of repositioned(items, ({ routeId }) => routeId, routeIds)) {
        await draft.put('listItem', listItemId(item), item);
      }
    },
    send: ({ listId: id, routeIds }, call) =>
      call(listItemApi.reorder, { params: { id }, body: { routeIds } }),
    resend(lost) {
      const items = sortListItems(lost.held('listItem'));
      const moves = lost.edited('listItem', ['position'], ({ listId }) => listId);

      return latestOfEach(moves).map(({ payload: listId, stamp }) => {
        const routeIds = items.filter((item) => item.listId === listId).map((item) => item.routeId);

        return { payload: { listId, routeIds }, stamp };
      });
    },
  }),

  removeListItem: writeKind({
    payload: listItemKeySchema,
    effect: 'remove',
    target,
    parents,
    subject,
    apply: dropItem,
    send: ({ listId: id, routeId }, call) => call(listItemApi.remove, { params: { id, routeId } }),
    resend: (lost) =>
      lost.removed('listItem', (id) => {
        const [listId = '', routeId = ''] = id.split('/');

        return { listId, routeId };
      }),
  }),
};
