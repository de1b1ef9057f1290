import { type Area, onSome } from './area';

export const profile: Area = {
  actions: {
    editMe: { make: ({ dice }) => ({ displayName: dice.text(), onboarded: true }) },
    blockMember: {
      make: ({ neighbour }) => ({ blockedId: neighbour.id, displayName: 'Bea' }),
      undoes: true,
    },
    unblockMember: onSome('block', ({ blockedId }) => ({ blockedId })),
  },

  records: {
    me: { chosen: ({ displayName, onboarded }) => [displayName, onboarded] },
    block: { chosen: ({ blockedId }) => [blockedId] },
  },
};
