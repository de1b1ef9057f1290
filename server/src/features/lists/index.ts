import { type List, listApi, listItemApi } from '@cengia/core/lists';

import { requireOwn } from '../../records/ownership';
import type { Feature } from '../feature';
import { addItem, editItem, removeItem, reorderItems, setOwnNote } from './items';
import { createList, editList, readList, removeList, reorderLists } from './queries';
import { itemRecords, listRecords, noteRecords } from './records';

export const listsFeature: Feature = {
  serve(api) {
    const { ctx } = api;
    const kept = (userId: string, id: string): List => requireOwn(ctx, listRecords, userId, id);

    api.handle(listApi.get, ({ caller, params }) => readList(ctx, caller?.id ?? null, params.id));

    api.write(listApi.create, ({ caller, body }) => createList(ctx, caller.id, body));

    api.write(listApi.edit, ({ caller, params, body }) =>
      editList(ctx, kept(caller.id, params.id), body),
    );

    api.act(listApi.reorder, ({ caller, body }) => reorderLists(ctx, caller.id, body.ids));

    api.act(listApi.remove, ({ caller, params }) => removeList(ctx, caller.id, params.id));

    api.write(listItemApi.add, ({ caller, params, body }) =>
      addItem(ctx, kept(caller.id, params.id), body),
    );

    api.write(listItemApi.edit, ({ caller, params, body }) =>
      editItem(ctx, kept(caller.id, params.id), params.routeId, body.note),
    );

    api.act(listItemApi.setOwnNote, ({ caller, params: { id, routeId }, body }) =>
      setOwnNote(ctx, { userId: caller.id, listId: id, routeId }, body.note),
    );

    api.act(listItemApi.reorder, ({ caller, params, body }) =>
      reorderItems(ctx, kept(caller.id, params.id), body.routeIds),
    );

    api.act(listItemApi.remove, ({ caller, params }) =>
      removeItem(ctx, caller.id, { listId: params.id, routeId: params.routeId }),
    );
  },

  records: [listRecords, itemRecords, noteRecords],
};
