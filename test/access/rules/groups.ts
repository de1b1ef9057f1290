import { randomUUID } from 'node:crypto';

import { joinGroup, startGroup } from '../../support/groups';
import {
  answers,
  anyMember,
  anyone,
  type Attempt,
  type Cast,
  ownerOnly,
  type Rules,
} from '../rule';

/** A group that holds its owner and one further member, who is none of the visitors. */
async function onGroup({ owner, server }: Cast, body?: object): Promise<Attempt> {
  const group = await startGroup(owner);
  const companion = server.member(randomUUID());
  await joinGroup(companion, group);

  return { params: { ...group, userId: companion.id }, body };
}

const unknownToOutsiders = answers({ guest: 401, other: 404, owner: 200, moderator: 404 }, onGroup);

export const rules: Rules = {
  'POST /groups': anyMember(() => ({ body: { id: randomUUID(), name: 'Sunday club' } })),
  'PUT /groups/:id': ownerOnly((cast) => onGroup(cast, { name: 'Monday club' })),
  'POST /groups/:id/invite': ownerOnly(onGroup),
  'DELETE /groups/:id': ownerOnly(onGroup),
  'DELETE /groups/:id/members/:userId': ownerOnly(onGroup),

  'GET /groups/:id': unknownToOutsiders,
  'GET /groups/:id/feed': unknownToOutsiders,
  'GET /groups/:id/experience': unknownToOutsiders,

  'GET /invites/:inviteCode': anyone(onGroup),
  'POST /groups/join': anyMember(async ({ owner }) => ({ body: await startGroup(owner) })),
  'DELETE /me/groups/:id': anyMember(onGroup),
};
