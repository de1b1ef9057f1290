import { randomUUID } from 'node:crypto';

import { listApi, listItemApi } from '@cengia/core/lists';

import { TRIDENTINA } from '../../support/factories';
import { startGroup } from '../../support/groups';
import { answers, anyMember, type Attempt, type Cast, ownerOnly, type Rules } from '../rule';

const routeId = TRIDENTINA.id;

async function onPrivateList({ owner }: Cast, body?: object): Promise<Attempt> {
  const id = randomUUID();
  await owner.call(listApi.create, { body: { id, name: 'Summer' } });
  await owner.call(listItemApi.add, { params: { id }, body: { routeId } });

  return { params: { id, routeId }, body };
}

async function onGroupList({ owner }: Cast): Promise<Attempt> {
  const { id } = await startGroup(owner);
  await owner.call(listItemApi.add, { params: { id }, body: { routeId } });

  return { params: { id, routeId }, body: { note: 'I drive' } };
}

export const rules: Rules = {
  'POST /favourites': anyMember(() => ({ body: { routeId } })),
  'DELETE /favourites/:routeId': anyMember(() => ({ params: { routeId } })),

  'POST /lists': anyMember(() => ({ body: { id: randomUUID(), name: 'Summer' } })),
  'PUT /lists/order': anyMember(() => ({ body: { ids: [] } })),
  'GET /lists/:id': answers({ guest: 403, other: 403, owner: 200, moderator: 403 }, onPrivateList),
  'PUT /lists/:id': ownerOnly((cast) => onPrivateList(cast, { shared: true })),
  'DELETE /lists/:id': ownerOnly(onPrivateList),

  'POST /lists/:id/items': ownerOnly((cast) => onPrivateList(cast, { routeId })),
  'PUT /lists/:id/order': ownerOnly((cast) => onPrivateList(cast, { routeIds: [routeId] })),
  'PUT /lists/:id/items/:routeId': ownerOnly((cast) => onPrivateList(cast, { note: 'In July' })),
  'PUT /lists/:id/items/:routeId/note': ownerOnly(onGroupList),
  'DELETE /lists/:id/items/:routeId': ownerOnly(onPrivateList),
};
