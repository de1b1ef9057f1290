import { meApi } from '@cengia/core/members';

import type { Feature } from '../feature';
import { changeMember, loadMe, meRecords } from './queries';

export const membersFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(meApi.get, ({ caller }) => loadMe(ctx, caller.id));

    api.write(meApi.edit, ({ caller, body }) => {
      changeMember(ctx, caller.id, body);

      return loadMe(ctx, caller.id);
    });
  },

  records: [meRecords],
};
