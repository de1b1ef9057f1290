import { tipApi } from '@cengia/core/tips';

import { tips } from '../../tables/tips';
import type { Feature } from '../feature';
import { listingOf } from '../posts/listing';
import { ownRow } from '../sync/sources';
import { createTip, editTip, forgetTips, removeTip } from './queries';

const listTips = listingOf(tips);

export const tipsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(tipApi.ofRoute, (call) => listTips(ctx, call));

    api.write(tipApi.create, ({ caller, body }) => createTip(ctx, caller.id, body));

    api.write(tipApi.edit, ({ caller, params, body }) =>
      editTip(ctx, caller.id, params.id, body.text),
    );

    api.write(tipApi.remove, ({ caller, params }) => {
      removeTip(ctx, caller.id, params.id);

      return {};
    });
  },

  records: { tip: ownRow(tips, tips.userId, tips.id) },
  forget: forgetTips,
};
