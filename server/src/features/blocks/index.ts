import { type Block, blockApi } from '@cengia/core/blocks';
import { eq, or } from 'drizzle-orm';

import type { Context } from '../../context';
import { found, notFound, Refusal } from '../../http/refusal';
import { SyncedRecords } from '../../records/syncedRecords';
import { blocks } from '../../tables/blocks';
import { findUser } from '../../tables/members';
import type { Feature } from '../feature';
import { clearNoticesFrom } from '../inbox/queries';
import { followBlock } from '../outings/leaving';

function present(ctx: Context, block: typeof blocks.$inferSelect): Block {
  return { ...block, displayName: found(findUser(ctx, block.blockedId)).displayName };
}

const blockRecords = new SyncedRecords({
  type: 'block',
  table: blocks,
  key: ['userId', 'blockedId'],
  owner: 'userId',
  erasedWith: (userId) => or(eq(blocks.userId, userId), eq(blocks.blockedId, userId)),
  restricts: true,
  present,

  afterChange(ctx, { userId, blockedId }) {
    followBlock(ctx, userId, blockedId);
    clearNoticesFrom(ctx, userId, blockedId);
  },
});

function blockMember(ctx: Context, userId: string, blockedId: string): Block {
  if (blockedId === userId) throw new Refusal(422, 'own_account', 'You cannot block yourself');
  if (found(findUser(ctx, blockedId)).deletedAt) throw notFound();

  const block = { userId, blockedId, createdAt: ctx.now().toISOString() };

  return present(ctx, blockRecords.keep(ctx, block) ?? blockRecords.insert(ctx, block));
}

export const blocksFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.write(blockApi.create, ({ caller, body }) => blockMember(ctx, caller.id, body.blockedId));

    api.act(blockApi.remove, ({ caller, params }) =>
      blockRecords.remove(ctx, { userId: caller.id, blockedId: params.id }),
    );
  },

  records: [blockRecords],
};
