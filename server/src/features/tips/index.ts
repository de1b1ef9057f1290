import { tipApi } from '@cengia/core/tips';

import { removeOwn } from '../../records/ownership';
import { tips } from '../../tables/tips';
import type { Feature } from '../feature';
import { listingOf } from '../posts/listing';
import { createTip, editTip, tipRecords } from './queries';

const listTips = listingOf(tips);

export const tipsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(tipApi.ofRoute, (call) => listTips(ctx, call));

    api.write(tipApi.create, ({ caller, body }) => createTip(ctx, caller.id, body));

    api.write(tipApi.edit, ({ caller, params, body }) =>
      editTip(ctx, caller.id, params.id, body.text),
    );

    api.act(tipApi.remove, ({ caller, params }) =>
      removeOwn(ctx, tipRecords, caller.id, params.id),
    );
  },

  records: [tipRecords],
};
