import { favouriteApi } from '@cengia/core/favourites';

import { refuseIfUndone } from '../../records/copies';
import type { Feature } from '../feature';
import { requireRouteId } from '../routes/queries';
import { favouriteRecords } from './records';

export const favouritesFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(favouriteApi.add, ({ caller, body }) => {
      refuseIfUndone(ctx, caller.id, body);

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
