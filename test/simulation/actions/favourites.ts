import { type Area, onSome, someRoute } from './area';

export const favourites: Area = {
  actions: {
    addFavourite: { make: ({ dice }) => ({ routeId: someRoute(dice) }) },
    removeFavourite: onSome('favourite', ({ routeId }) => ({ routeId })),
  },

  records: { favourite: { chosen: ({ routeId }) => [routeId] } },
};
