import { blockApi } from '@cengia/core/blocks';

import type { Feature } from '../feature';
import { blockMember, findBlock, forgetBlocks, unblockMember } from './queries';

export const blocksFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(blockApi.create, ({ caller, body }) => blockMember(ctx, caller.id, body.blockedId));

    api.write(blockApi.remove, ({ caller, params }) => {
      unblockMember(ctx, caller.id, params.id);

      return {};
    });
  },

  records: { block: findBlock },
  forget: forgetBlocks,
};
