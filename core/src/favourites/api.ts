import { doneSchema, type Endpoints } from '../api';
import { favouriteKeySchema, favouriteSchema, newFavouriteSchema } from './schema';

export const favouriteApi = {
  add: {
    method: 'POST',
    path: '/favourites',
    summary: 'Mark a route as a favourite. Doing so again changes nothing.',
    access: 'member',
    body: newFavouriteSchema,
    reply: favouriteSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/favourites/:routeId',
    summary: "Take a route out of the member's favourites",
    access: 'member',
    params: favouriteKeySchema,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
