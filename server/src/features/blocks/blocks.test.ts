import { blockApi } from '@cengia/core/blocks';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';
import { describe, expect, it } from 'vitest';

import { TRIDENTINA } from '../../../../test/support/factories';
import { aReview, aTip } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember } from '../../../../test/support/testServer';

async function postsSeenBy({ call }: TestMember): Promise<number> {
  const page = { params: TRIDENTINA, query: {} };
  const [reviews, tips] = await Promise.all([
    call(reviewApi.ofRoute, page),
    call(tipApi.ofRoute, page),
  ]);

  return reviews.items.length + tips.items.length;
}

describe('blocking a member', () => {
  it('hides their posts from the blocker alone, until it is undone', async () => {
    const { member } = await serverForTest();
    const [ada, bea] = [member('Ada'), member('Bea')];
    await bea.call(reviewApi.create, { body: aReview() });
    await bea.call(tipApi.create, { body: aTip() });

    await ada.call(blockApi.create, { body: { blockedId: bea.id } });
    await ada.call(blockApi.create, { body: { blockedId: bea.id } });
    expect(await postsSeenBy(ada)).toBe(0);
    expect(await postsSeenBy(member('Cleo'))).toBe(2);

    await ada.call(blockApi.remove, { params: bea });
    expect(await postsSeenBy(ada)).toBe(2);
  });

  it('refuses oneself, and a member who does not exist', async () => {
    const { id, call } = (await serverForTest()).member('Ada');

    await expect(call(blockApi.create, { body: { blockedId: id } })).rejects.toThrow(
      'You cannot block yourself',
    );
    await expect(call(blockApi.create, { body: { blockedId: 'nobody' } })).rejects.toThrow(
      'Not found',
    );
  });
});
