import type { Import } from '@cengia/core/imports';
import { and, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { favourites } from '../../tables/favourites';
import { lists } from '../../tables/lists';
import { photos } from '../../tables/photos';
import { reviews } from '../../tables/reviews';
import { tips } from '../../tables/tips';
import { favouriteRecords } from '../favourites/records';
import { listRecords } from '../lists/records';
import { photoRecords } from '../photos/records';
import { removeReview } from '../reviews/writes';
import { tipRecords } from '../tips/queries';

/** Removes what an import brought from an export. Whoever undoes it may not know of the latest. */
export function* removeBelongings(ctx: Context, undone: Pick<Import, 'id' | 'userId'>): Steps {
  function its({ importId }: { importId: SQLiteColumn }, owner: SQLiteColumn): SQL | undefined {
    return and(eq(owner, undone.userId), eq(importId, undone.id));
  }

  yield* photoRecords.removeInSteps(ctx, its(photos, photos.userId));
  yield* tipRecords.removeInSteps(ctx, its(tips, tips.userId));
  yield* listRecords.removeInSteps(ctx, its(lists, lists.ownerId));
  yield* favouriteRecords.removeInSteps(ctx, its(favourites, favourites.userId));

  // A hidden review keeps its row, so that it cannot be posted afresh.
  const isThere = and(its(reviews, reviews.userId), eq(reviews.deleted, false));

  for (const { id } of ctx.db.select({ id: reviews.id }).from(reviews).where(isThere).all()) {
    yield removeReview(ctx, undone.userId, id);
  }
}
