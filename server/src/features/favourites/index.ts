import { favouriteApi } from '@cengia/core/favourites';

import { favourites } from '../../tables/favourites';
import type { Feature } from '../feature';
import { ownRow } from '../sync/sources';
import { addFavourite, forgetFavourites, removeFavourite } from './queries';

export const favouritesFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(favouriteApi.add, ({ caller, body }) => addFavourite(ctx, caller.id, body.routeId));

    api.write(favouriteApi.remove, ({ caller, params }) => {
      removeFavourite(ctx, caller.id, params.routeId);

      return {};
    });
  },

  records: { favourite: ownRow(favourites, favourites.userId, favourites.routeId) },
  forget: forgetFavourites,
};
