import type { Group } from '@cengia/core/groups';

import { type Action, type Area, type Moment, onSome } from './area';

function onOwnGroup<Payload>(make: (group: Group, moment: Moment) => Payload): Action<Payload> {
  return onSome('group', (group, moment) =>
    group.ownerId === moment.neighbour.id ? undefined : make(group, moment),
  );
}

export const groups: Area = {
  alsoMakes: ['addListItem', 'setGroupNote'],

  actions: {
    createGroup: {
      make: ({ dice }) => ({ id: dice.id(), name: dice.text() }),
      // Sent again after a restore, when the other phone has brought it back and passed it on.
      refusals: ['id_taken'],
    },
    joinGroup: {
      make: ({ neighbour: { group } }) => ({ ...group, inviteCode: `${group.inviteCode}` }),
      resultLike: 'createGroup',
    },
    renameGroup: onOwnGroup(({ id }, { dice }) => ({ id, name: dice.text() })),
    removeGroupMember: onOwnGroup(({ id }, { neighbour }) => ({
      id,
      userId: neighbour.id,
      name: 'Bea',
    })),
    removeGroup: onOwnGroup(({ id }) => ({ id })),
    // The neighbour's list would keep its routes for a return, which no `apply` can foresee.
    leaveGroup: onOwnGroup(({ id }) => ({ id })),
  },

  records: { group: { chosen: ({ id, name }) => [id, name] } },
};
