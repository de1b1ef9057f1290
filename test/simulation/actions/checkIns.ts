import { type Area, onSome, someRating, someRoute } from './area';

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
      }),
      refusals: ['future_date', 'day_full'],
    },
    editCheckIn: {
      ...onSome('checkIn', ({ id }, { dice, today }) => ({
        id,
        changes: dice.pick([
          { note: dice.text() },
          { rating: someRating(dice) },
          { date: dice.pick([today, '2025-07-12']) },
        ]),
      })),
      refusals: ['future_date', 'day_full'],
    },
    removeCheckIn: onSome('checkIn', ({ id }) => ({ id })),
  },

  records: {
    checkIn: {
      chosen: ({ id, routeId, date, note, rating, conditions, imported }) => [
        { id, routeId, date, note, rating, conditions, imported },
      ],
      // The other phone may have logged its route first.
      mayNotReturn: ({ imported }) => imported,
    },
  },
};
