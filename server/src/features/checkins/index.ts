import { checkInApi } from '@cengia/core/checkins';

import type { Feature } from '../feature';
import { createCheckIn, editCheckIn, removeCheckIn } from './queries';
import { checkInRecords } from './records';

export const checkinsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(checkInApi.create, ({ caller, body }) => createCheckIn(ctx, caller.id, body));

    api.write(checkInApi.edit, ({ caller, params, body }) =>
      editCheckIn(ctx, caller.id, params.id, body),
    );

    api.act(checkInApi.remove, ({ caller, params }) => removeCheckIn(ctx, caller.id, params.id));
  },

  records: [checkInRecords],
};
