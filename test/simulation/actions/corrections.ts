import { type Area, onSome, someRoute } from './area';

export const corrections: Area = {
  actions: {
    suggestCorrection: {
      make: ({ dice }) => ({
        id: dice.id(),
        routeId: someRoute(dice),
        changes: { gainM: dice.below(1000) },
        note: dice.text(),
      }),
      refusals: ['too_many_corrections'],
    },
    withdrawCorrection: onSome('correction', ({ id }) => ({ id })),
  },

  records: {
    correction: { chosen: ({ id, routeId, changes, note }) => [id, routeId, changes, note] },
  },
};
