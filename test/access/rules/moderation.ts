import { randomUUID } from 'node:crypto';

import { tipApi } from '@cengia/core/tips';

import { aTip } from '../../support/posts';
import { answers, anyMember, type Attempt, type Cast, moderatorOnly, type Rules } from '../rule';

async function aboutTip({ owner }: Cast, fields: object): Promise<Attempt> {
  const { id } = await owner.call(tipApi.create, { body: aTip() });

  return { body: { targetType: 'tip', targetId: id, ...fields } };
}

export const rules: Rules = {
  'POST /reports': answers({ guest: 401, other: 200, owner: 403, moderator: 200 }, (cast) =>
    aboutTip(cast, { id: randomUUID(), reason: 'spam' }),
  ),

  'POST /blocks': anyMember(({ server }) => ({ body: { blockedId: server.member('Bea').id } })),
  'DELETE /blocks/:id': anyMember(({ server }) => ({ params: server.member('Bea') })),

  'GET /moderation/queue': moderatorOnly(),
  'GET /moderation/hidden': moderatorOnly(),
  'POST /moderation/verdicts': moderatorOnly((cast) => aboutTip(cast, { action: 'hide' })),
};
