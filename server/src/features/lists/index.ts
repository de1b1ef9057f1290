import { listApi, listItemApi } from '@cengia/core/lists';

import type { Feature } from '../feature';
import { addItem, editItem, removeItem, reorderItems } from './items';
import { keptList } from './keepers';
import { createList, editList, forgetLists, readList, removeList, reorderLists } from './queries';
import { itemSource, listSource } from './sources';

export const listsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(listApi.get, ({ caller, params }) => readList(ctx, caller?.id ?? null, params.id));

    api.write(listApi.create, ({ caller, body }) => createList(ctx, caller.id, body));

    api.write(listApi.edit, ({ caller, params, body }) =>
      editList(ctx, keptList.beforeEdit(ctx, caller.id, params.id), body),
    );

    api.write(listApi.reorder, ({ caller, body }) => {
      reorderLists(ctx, caller.id, body.ids);

      return {};
    });

    api.write(listApi.remove, ({ caller, params }) => {
      removeList(ctx, caller.id, params.id);

      return {};
    });

    api.write(listItemApi.add, ({ caller, params, body }) =>
      addItem(ctx, keptList.beforeEdit(ctx, caller.id, params.id), body),
    );

    api.write(listItemApi.edit, ({ caller, params, body }) =>
      editItem(ctx, keptList.beforeEdit(ctx, caller.id, params.id), params.routeId, body.note),
    );

    api.write(listItemApi.reorder, ({ caller, params, body }) => {
      reorderItems(ctx, keptList.beforeEdit(ctx, caller.id, params.id), body.routeIds);

      return {};
    });

    api.write(listItemApi.remove, ({ caller, params }) => {
      removeItem(ctx, caller.id, { listId: params.id, routeId: params.routeId });

      return {};
    });
  },

  records: { list: listSource, listItem: itemSource },
  forget: forgetLists,
};
