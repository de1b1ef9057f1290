import { type List, nextPosition } from '@cengia/core/lists';

import type { Draft } from '../../../mobile/src/lib/sync/draft';
import { type Area, onSome, someRoute } from './area';

async function personalLists(draft: Draft): Promise<List[]> {
  return (await draft.all('list')).filter(({ groupId }) => groupId === null);
}

export const lists: Area = {
  actions: {
    createList: {
      async make({ dice, draft }) {
        const siblings = await personalLists(draft);
        if (siblings.length >= 3) return undefined;

        return { id: dice.id(), name: dice.text(), note: null, position: nextPosition(siblings) };
      },
    },
    editList: onSome('list', ({ id, groupId }, { dice }) => ({
      id,
      changes: groupId || dice.oneIn(2) ? { note: dice.text() } : { name: dice.text() },
    })),
    reorderLists: {
      async make({ dice, draft }) {
        const ids = dice.shuffled(await personalLists(draft)).map(({ id }) => id);

        return ids.length > 1 ? { ids } : undefined;
      },
    },
    removeList: onSome('list', ({ id, groupId }, { dice }) =>
      groupId || dice.oneIn(2) ? undefined : { id },
    ),

    addListItem: {
      ...onSome('list', async ({ id }, { dice, draft }) => ({
        listId: id,
        routeId: someRoute(dice),
        note: dice.pick([null, dice.text()]),
        position: nextPosition(await draft.where('listItem', 'listId', id)),
      })),
      firstWins: ({ note }) => note !== null,
    },
    editListItem: onSome('listItem', (item, { dice }) => ({ ...item, note: dice.text() })),
    setGroupNote: onSome('listItem', async ({ listId, routeId }, { dice, draft }) => {
      const note = dice.oneIn(4) ? null : dice.text();

      return (await draft.get('group', listId)) && { listId, routeId, note };
    }),
    reorderListItems: onSome('listItem', async ({ listId }, { dice, draft }) => {
      const items = await draft.where('listItem', 'listId', listId);

      return { listId, routeIds: dice.shuffled(items).map(({ routeId }) => routeId) };
    }),
    removeListItem: onSome('listItem', ({ listId, routeId }) => ({ listId, routeId })),
  },

  // A lost order is sent again, which numbers the positions anew.
  records: {
    list: {
      chosen: ({ id, name, note, position }) => [id, name, note, position],
      lasting: ({ id, name, note }) => [id, name, note],
    },
    groupNote: { chosen: ({ listId, routeId, note }) => [listId, routeId, note] },
    listItem: {
      chosen: ({ listId, routeId, note, position }) => [listId, routeId, note, position],
      lasting: ({ listId, routeId, note }) => [listId, routeId, note],
    },
  },
};
