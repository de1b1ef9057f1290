import { favouriteApi } from '@cengia/core/favourites';

import { SyncedRecords } from '../../records/syncedRecords';
import { favourites } from '../../tables/favourites';
import type { Feature } from '../feature';
import { requireRouteId } from '../routes/queries';

const favouriteRecords = new SyncedRecords({
  type: 'favourite',
  table: favourites,
  key: ['userId', 'routeId'],
  owner: 'userId',
});

export const favouritesFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(favouriteApi.add, ({ caller, body }) => {
      const routeId = requireRouteId(ctx, body.routeId);
      const favourite = { ...body, userId: caller.id, routeId, createdAt: ctx.now().toISOString() };

      return favouriteRecords.keep(ctx, favourite) ?? favouriteRecords.insert(ctx, favourite);
    });

    api.act(favouriteApi.remove, ({ caller, params }) =>
      favouriteRecords.remove(ctx, { userId: caller.id, routeId: params.routeId }),
    );
  },

  records: [favouriteRecords],
};
