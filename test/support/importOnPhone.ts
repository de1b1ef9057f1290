import { randomUUID } from 'node:crypto';

import { bundledRoutes } from '@cengia/core/catalogue';
import {
  type BelongingsReview,
  fileOf,
  type Logbook,
  loggedClimbsOf,
  reviewBelongings,
  type ReviewItem,
  reviewOf,
} from '@cengia/core/importing';
import { sortListItems, sortLists } from '@cengia/core/lists';

import type { Account } from '../../mobile/src/lib/auth/account';
import { climbsOf, readFindings } from '../../mobile/src/lib/importing/findings';
import { PhotoCopies } from '../../mobile/src/lib/importing/photoCopies';
import { type Holdings, writesOfImport } from '../../mobile/src/lib/importing/writes';
import { enqueue } from '../../mobile/src/lib/sync/queue';

const today = '2025-12-31';
const byId = new Map(bundledRoutes.map((route) => [route.id, route]));

export interface Reviewed extends BelongingsReview {
  items: ReviewItem[];
  photos: PhotoCopies;
}

export function logbookOn({ store }: Account): Promise<Logbook> {
  return store.read(async (draft) => ({
    checkIns: await draft.all('checkIn'),
    ownRoutes: await draft.all('ownRoute'),
    ownClimbs: await draft.all('ownClimb'),
  }));
}

export async function holdingsOn(account: Account): Promise<Holdings> {
  const logbook = await logbookOn(account);
  const held = await account.store.read(async (draft) => ({
    photo: await draft.all('photo'),
    list: await draft.all('list'),
    favourite: await draft.all('favourite'),
    review: await draft.all('review'),
    tip: await draft.all('tip'),
    ownRoute: logbook.ownRoutes,
  }));

  return { ...logbook, held };
}

/** All that its member would notice of an account. */
export async function contentsOn(account: Account): Promise<Record<string, unknown[]>> {
  const { checkIns, held } = await holdingsOn(account);
  const items = sortListItems(await account.store.read((draft) => draft.all('listItem')));

  return {
    photos: held.photo
      .map(({ width, status, checkInId }) => [
        width,
        status,
        checkIns.find(({ id }) => id === checkInId)?.date,
      ])
      .sort(),
    lists: sortLists(held.list.filter(({ groupId }) => !groupId)).map(({ id, name, note }) => [
      name,
      note,
      items.filter(({ listId }) => listId === id).map((item) => [item.routeId, item.note]),
    ]),
    favourites: held.favourite.map(({ routeId }) => routeId),
    reviews: held.review.map(({ routeId, text, rating }) => [routeId, text, rating]),
    tips: held.tip.map(({ routeId, text }) => [routeId, text]),
    ownRoutes: held.ownRoute.map(({ name, place }) => [name, place]),
  };
}

/** What the review shows for a file before anything is answered. */
export async function reviewOn(
  account: Account,
  file: string | Uint8Array,
  name = 'a.csv',
): Promise<Reviewed> {
  const photos = new PhotoCopies(account.store);
  const findings = await readFindings([fileOf(name, Buffer.from(file))], bundledRoutes, photos);
  const { held, ...logbook } = await holdingsOn(account);

  const context = { byId, logbook: loggedClimbsOf(logbook), today };
  const { items } = reviewOf(climbsOf(findings), { verdicts: {} }, context);
  const belongings = reviewBelongings(findings.exports, { byId, held, items, copies: photos.ids });

  return { ...belongings, items, photos };
}

export async function saveOn(account: Account, { items, fresh }: Reviewed): Promise<void> {
  const options = { name: 'a.csv', holdings: await holdingsOn(account), today, newId: randomUUID };

  await enqueue(account.store, writesOfImport(items, fresh, options));
}

export async function bringOn(
  account: Account,
  file: string | Uint8Array,
  name?: string,
): Promise<void> {
  await saveOn(account, await reviewOn(account, file, name));
  await account.sync.now();
}
