import { newOwnRouteSchema, ownClimbSchema } from '@cengia/core/ownRoutes';

import { type Area, onSome, someRating } from './area';

const chosenFields = ownClimbSchema.omit({ userId: true, createdAt: true });

export const ownRoutes: Area = {
  actions: {
    createOwnRoute: {
      make: ({ dice }) => newOwnRouteSchema.parse({ id: dice.id(), name: dice.text() }),
    },
    editOwnRoute: onSome('ownRoute', ({ id }, { dice }) => ({
      id,
      changes: dice.pick([{ place: dice.text() }, { proposed: dice.oneIn(2) }]),
    })),
    removeOwnRoute: onSome('ownRoute', ({ id }, { dice }) => (dice.oneIn(2) ? { id } : undefined)),

    createOwnClimb: {
      ...onSome('ownRoute', ({ id }, { dice, today }) => ({
        id: dice.id(),
        ownRouteId: id,
        date: today,
        note: dice.text(),
        rating: null,
        imported: dice.oneIn(4),
      })),
      refusals: ['future_date'],
    },
    editOwnClimb: onSome('ownClimb', ({ id }, { dice }) => ({
      id,
      changes: dice.pick([
        { rating: someRating(dice) },
        { date: '2016-08-01', datePrecision: 'month' as const },
      ]),
    })),
    removeOwnClimb: onSome('ownClimb', ({ id }) => ({ id })),
  },

  records: {
    ownRoute: { chosen: ({ id, name, place, proposed }) => [id, name, place, proposed] },
    ownClimb: { chosen: (climb) => [chosenFields.parse(climb)] },
  },
};
