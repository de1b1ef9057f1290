import { type Area, onSome, someRating, someRoute } from './area';

export const posts: Area = {
  actions: {
    postReview: {
      make: ({ dice }) => ({
        id: dice.id(),
        routeId: someRoute(dice),
        rating: someRating(dice),
        text: dice.text(),
      }),
    },
    editReview: onSome('review', ({ routeId }, { dice }) => ({
      routeId,
      changes: dice.oneIn(2) ? { text: dice.text() } : { rating: someRating(dice) },
    })),
    removeReview: onSome('review', ({ routeId }) => ({ routeId })),

    createTip: {
      make: ({ dice }) => ({ id: dice.id(), routeId: someRoute(dice), text: dice.text() }),
    },
    editTip: onSome('tip', ({ id }, { dice }) => ({ id, text: dice.text() })),
    removeTip: onSome('tip', ({ id }) => ({ id })),

    createReport: {
      make: ({ dice, neighbour }) => ({
        id: dice.id(),
        targetType: 'tip',
        targetId: neighbour.tipId,
        reason: 'spam',
      }),
    },
  },

  records: {
    review: { chosen: ({ routeId, rating, text }) => [routeId, rating, text] },
    tip: { chosen: ({ id, routeId, text }) => [id, routeId, text] },
    // Two reports of one item merge, under the id of whichever came first.
    report: {
      identity: ({ targetId }) => targetId,
      chosen: ({ targetId }) => [targetId],
      mayNotReturn: () => true,
    },
  },
};
