import type { NewReview } from '../../reviews';
import type { Route } from '../../routes';
import type { OwnRecord } from '../../sync';
import type { NewTip } from '../../tips';
import type { OwnRouteFacts } from '../found';
import { ownKey } from '../review/logged';
import type { ReviewItem } from '../review/review';
import { type Belonging, BELONGINGS, type Exported, type StaysBehind } from './exported';
import { type FreshList, freshLists } from './lists';
import { type FreshPhoto, freshPhotos } from './photos';
import { freshReviews, freshTips } from './posts';
import { newAmong, oldestFirst, Sieve, type Stopped } from './sieve';

/** What the member has now. */
export type Held = { [Kind in Belonging]: readonly OwnRecord<Kind>[] };

/** What an import would add. Lists, reviews and tips still have the ids of the export. */
export interface Fresh {
  photo: FreshPhoto[];
  list: FreshList[];
  favourite: { routeId: string }[];
  review: NewReview[];
  tip: NewTip[];
  /** Those with no climb. The others come with theirs. */
  ownRoute: OwnRouteFacts[];
}

export interface BelongingsReview {
  fresh: Fresh;
  stopped: Stopped[];
  staysBehind: StaysBehind[];
}

interface Context {
  byId: ReadonlyMap<string, Route>;
  held: Held;
  items: readonly ReviewItem[];
  /** As for `freshPhotos`. */
  copies: ReadonlyMap<string, string>;
}

function asOne(exports: readonly Exported[]): Exported {
  const all = <Key extends keyof Exported>(key: Key): Exported[Key][number][] =>
    exports.flatMap((each): Exported[Key][number][] => each[key]);

  return {
    photo: all('photo'),
    list: all('list'),
    listItem: all('listItem'),
    favourite: all('favourite'),
    review: all('review'),
    tip: all('tip'),
    ownRoute: all('ownRoute'),
    staysBehind: [...new Set(all('staysBehind'))],
  };
}

/** Sets what exports hold beside their climbs against what the member has. Nothing is saved. */
export function reviewBelongings(
  exports: readonly Exported[],
  { byId, held, items, copies }: Context,
): BelongingsReview {
  const exported = asOne(exports);
  const sieve = new Sieve(byId);
  const isNewFavourite = newAmong(held.favourite.map(({ routeId }) => routeId));
  const isNewRoute = newAmong(held.ownRoute.map(({ name }) => ownKey(name)));

  const fresh: Fresh = {
    photo: freshPhotos(exported, { held: held.photo, items, copies }, sieve),
    list: freshLists(exported, held.list, sieve),
    favourite: sieve.sift('favourite', oldestFirst(exported.favourite), (favourite) => {
      const routeId = sieve.routeIdOf(favourite);
      if (!routeId) return 'no_route';

      return isNewFavourite(routeId) ? { routeId } : 'held';
    }),
    review: freshReviews(exported, held.review, sieve),
    tip: freshTips(exported, held.tip, sieve),
    ownRoute: sieve.sift('ownRoute', exported.ownRoute, (facts) =>
      isNewRoute(ownKey(facts.name)) ? facts : 'held',
    ),
  };

  return { fresh, stopped: sieve.stopped, staysBehind: exported.staysBehind };
}

/** Less the kinds that the member has turned off. */
export function chosenOf(fresh: Fresh, declined: readonly Belonging[] = []): Fresh {
  return { ...fresh, ...Object.fromEntries(declined.map((kind) => [kind, []])) };
}

export function countOf(fresh: Fresh): number {
  return BELONGINGS.reduce((sum, kind) => sum + fresh[kind].length, 0);
}
