import { checkInApi } from '@cengia/core/checkins';

import { checkIns } from '../../tables/checkins';
import type { Feature } from '../feature';
import { ownRow } from '../sync/sources';
import { createCheckIn, editCheckIn, forgetCheckIns, removeCheckIn } from './queries';

export const checkinsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(checkInApi.create, ({ caller, body }) => createCheckIn(ctx, caller.id, body));

    api.write(checkInApi.edit, ({ caller, params, body }) =>
      editCheckIn(ctx, caller.id, params.id, body),
    );

    api.write(checkInApi.remove, ({ caller, params }) => {
      removeCheckIn(ctx, caller.id, params.id);

      return {};
    });
  },

  records: { checkIn: ownRow(checkIns, checkIns.userId, checkIns.id) },
  forget: forgetCheckIns,
};
