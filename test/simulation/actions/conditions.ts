import { CONDITIONS } from '@cengia/core/conditions';

import { type Area, onSome, someRoute } from './area';

export const conditions: Area = {
  actions: {
    createConditionReport: {
      make: ({ dice, today }) => ({
        id: dice.id(),
        routeId: someRoute(dice),
        date: today,
        conditions: [dice.pick(CONDITIONS)],
      }),
      refusals: ['future_date', 'day_full'],
    },
    removeConditionReport: onSome('conditionReport', ({ id }) => ({ id })),
  },

  records: {
    conditionReport: {
      chosen: (report) => [report.id, report.routeId, report.date, report.conditions],
    },
  },
};
