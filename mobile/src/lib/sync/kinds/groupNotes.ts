import {
  groupNoteFormSchema,
  listItemApi,
  listItemId,
  listItemKeySchema,
} from '@cengia/core/lists';

import { writeKind } from './kind';
import { makersOfList } from './lists';

export const groupNoteKinds = {
  setGroupNote: writeKind({
    payload: listItemKeySchema.extend(groupNoteFormSchema.shape),
    effect: 'change',
    target: (key) => `groupNote:${listItemId(key)}`,
    parents: (key) => [...makersOfList(key.listId), `listItem:${listItemId(key)}`],
    subject: ({ routeId, note }) => ({ routeId, text: note ?? undefined }),
    async apply(note, draft) {
      const id = listItemId(note);

      if (await draft.get('listItem', id)) await draft.put('groupNote', id, note);
    },
    send: ({ listId: id, routeId, note }, call) =>
      call(listItemApi.setOwnNote, { params: { id, routeId }, body: { note } }),
    resend: (lost) => [
      ...lost.created('groupNote', (note) => note),
      ...lost.edited('groupNote', ['note'], (note) => note),
    ],
  }),
};
