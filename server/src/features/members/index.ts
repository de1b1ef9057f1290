import { meApi } from '@cengia/core/members';

import type { Feature } from '../feature';
import { changeName } from './hiddenNames';
import { changeMember, loadMe, meRecords } from './queries';

export const membersFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(meApi.get, ({ caller }) => loadMe(ctx, caller.id));

    api.write(meApi.edit, ({ caller, body: { displayName, ...others } }) => {
      if (displayName) changeName(ctx, caller.id, displayName);
      changeMember(ctx, caller.id, others);

      return loadMe(ctx, caller.id);
    });
  },

  records: [meRecords],
};
