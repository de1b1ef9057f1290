import { checkInSchema, completeCheckIn, isTick, NO_TIMES } from '@cengia/core/checkins';

import { type Area, onSome, someRating, someRoute } from './area';

const chosenFields = checkInSchema.omit({ userId: true, createdAt: true });

export const checkIns: Area = {
  actions: {
    createCheckIn: {
      make: ({ dice, today }) => ({
        id: dice.id(),
        routeId: someRoute(dice),
        date: today,
        note: dice.text(),
        rating: dice.pick([null, someRating(dice)]),
        conditions: dice.oneIn(2) ? ['dry'] : [],
        imported: dice.oneIn(4),
        ...dice.pick([{}, {}, { keptPrivate: true }, { datePrecision: 'month' as const }]),
      }),
      refusals: ['future_date', 'day_full'],
      skipsWhatIsThere: (checkIn) => isTick(completeCheckIn(checkIn)),
    },
    editCheckIn: {
      ...onSome('checkIn', ({ id }, { dice, today }) => ({
        id,
        changes: dice.pick([
          { note: dice.text() },
          { rating: someRating(dice) },
          { date: dice.pick([today, '2025-07-12']), datePrecision: 'day' as const },
          { date: '2016-01-01', datePrecision: 'year' as const },
          { keptPrivate: dice.oneIn(2) },
          { partners: ['Anna'], times: { ...NO_TIMES, totalMin: 1 + dice.below(600) } },
        ]),
      })),
      refusals: ['future_date', 'day_full'],
    },
    removeCheckIn: onSome('checkIn', ({ id }) => ({ id })),
  },

  records: {
    checkIn: {
      chosen: (checkIn) => [chosenFields.parse(checkIn)],
      // The other phone may have logged its route first.
      mayNotReturn: isTick,
    },
  },
};
