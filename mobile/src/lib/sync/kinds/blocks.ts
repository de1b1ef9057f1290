import { blockApi, blockSchema } from '@cengia/core/blocks';

import { type RecordKey, writeKind } from './kind';
import { partOutings } from './outings';
import { unlessGone } from './unlessGone';

function target({ blockedId }: { blockedId: string }): RecordKey {
  return `block:${blockedId}`;
}

export const blockKinds = {
  blockMember: writeKind({
    payload: blockSchema.pick({ blockedId: true, displayName: true }),
    effect: 'create',
    target,
    subject: ({ displayName }) => ({ text: displayName }),
    async apply(block, draft, { createdAt }) {
      await draft.add('block', block.blockedId, { ...block, createdAt });
      await partOutings(block.blockedId, draft);

      for (const { id } of await draft.where('notice', 'actorId', block.blockedId)) {
        await draft.remove('notice', id);
      }
    },
    send: ({ blockedId }, call) => unlessGone(call(blockApi.create, { body: { blockedId } })),
    resend: (lost) => lost.created('block', (block) => block),
  }),

  unblockMember: writeKind({
    payload: blockSchema.pick({ blockedId: true }),
    effect: 'remove',
    target,
    subject: async ({ blockedId }, draft) => ({
      text: (await draft.get('block', blockedId))?.displayName,
    }),
    apply: ({ blockedId }, draft) => draft.remove('block', blockedId),
    send: ({ blockedId }, call) => call(blockApi.remove, { params: { id: blockedId } }),
    resend: (lost) => lost.removed('block', (blockedId) => ({ blockedId })),
  }),
};
