import { type Group, groupApi } from '@cengia/core/groups';
import { type Outing, outingApi } from '@cengia/core/outings';
import { photoApi } from '@cengia/core/photos';
import { tipApi } from '@cengia/core/tips';

import type { CallApi } from '../../mobile/src/lib/api/client';
import { isRefusal } from '../../mobile/src/lib/api/errors';
import type { OwnStore } from '../../mobile/src/lib/sync/store';
import { planOuting } from '../support/outings';
import { sharePhoto } from '../support/photos';
import { aTip } from '../support/posts';
import { Dice } from './dice';

/** Another member, whose things can be liked, reported and joined. */
export interface Neighbour {
  id: string;
  call: CallApi;
  group: Group;
  outing: Outing;
  photoId: string;
  tipId: string;
}

export async function addNeighbour(call: CallApi): Promise<Neighbour> {
  const dice = new Dice(-1);
  const group = await call(groupApi.create, { body: { id: dice.id(), name: 'Rope team' } });
  const photo = await sharePhoto({ call }, { id: dice.id() });
  const tip = await call(tipApi.create, { body: aTip({ id: dice.id() }) });
  const outing = await planOuting({ call }, { id: dice.id(), date: '2099-07-18' });

  return { id: group.ownerId, call, group, outing, photoId: photo.id, tipId: tip.id };
}

/** The neighbour joins a group and an outing, and likes a photo, that a phone shows. */
export async function visit({ call }: Neighbour, store: OwnStore, dice: Dice): Promise<void> {
  const inviteCode = dice.pick(await store.read((draft) => draft.all('group')))?.inviteCode;
  const photo = dice.pick(await store.read((draft) => draft.all('photo')));
  const outing = dice.pick(await store.read((draft) => draft.all('outing')));

  try {
    if (inviteCode) await call(groupApi.join, { body: { inviteCode } });
    if (photo) await call(photoApi.setLike, { params: { id: photo.id }, body: { liked: true } });
    if (outing?.inviteCode) await call(outingApi.join, { body: { inviteCode: outing.inviteCode } });
  } catch (error) {
    if (!isRefusal(error)) throw error;
  }
}
