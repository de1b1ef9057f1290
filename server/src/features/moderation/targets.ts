import { isPublic } from '@cengia/core/checkins';
import type { ReportedContent } from '@cengia/core/moderation';
import type { ReportTarget, TargetKey } from '@cengia/core/reports';

import type { Context } from '../../context';
import { found } from '../../http/refusal';
import { findUser } from '../../tables/members';
import { checkInRecords } from '../checkins/records';
import { conditionRecords, hiddenRecords } from '../conditions/queries';
import { itemsOf, listRecords } from '../lists/records';
import { setNameHidden } from '../members/hiddenNames';
import { readyStatus } from '../photos/privacy';
import { photoRecords } from '../photos/records';
import { findReview, reviewRecords } from '../reviews/records';
import { tipRecords } from '../tips/queries';

/** Something that a member has made public. */
export type Target = ReportedContent & {
  id: string;
  userId: string;
  routeId?: string;
  hidden: boolean;
};

interface TargetKind {
  /** Gives nothing for what is private, so that no report can bring it before a moderator. */
  find: (ctx: Context, id: string) => Target | undefined;
  setHidden: (ctx: Context, target: Target, hidden: boolean) => void;
}

function asTarget<const Type, Post extends { status: string }>(
  type: Type,
  post?: Post,
): (Post & { type: Type; hidden: boolean }) | undefined {
  const isPublished = post?.status === 'visible' || post?.status === 'hidden';

  return isPublished ? { ...post, type, hidden: post.status === 'hidden' } : undefined;
}

function asStatus(hidden: boolean): { status: 'hidden' | 'visible' } {
  return { status: hidden ? 'hidden' : 'visible' };
}

const kinds: Record<ReportTarget, TargetKind> = {
  photo: {
    find(ctx, id) {
      const photo = photoRecords.find(ctx, { id });

      return photo?.keptPrivate ? undefined : asTarget('photo', photo);
    },

    setHidden(ctx, target, hidden) {
      const photo = found(photoRecords.find(ctx, target));

      photoRecords.update(ctx, photo, { status: hidden ? 'hidden' : readyStatus(photo) });
    },
  },

  review: {
    find: (ctx, id) => asTarget('review', findReview(ctx, id)),
    setHidden: (ctx, { userId, routeId = '' }, hidden) =>
      reviewRecords.update(ctx, { userId, routeId }, asStatus(hidden)),
  },

  tip: {
    find: (ctx, id) => asTarget('tip', tipRecords.find(ctx, { id })),
    setHidden: (ctx, tip, hidden) => tipRecords.update(ctx, tip, asStatus(hidden)),
  },

  conditions: {
    find(ctx, id) {
      const checkIn = checkInRecords.find(ctx, { id });
      const sighting = checkIn && isPublic(checkIn) ? checkIn : conditionRecords.find(ctx, { id });
      if (!sighting?.conditions.length) return undefined;

      const { userId, routeId, date, conditions } = sighting;
      const hidden = hiddenRecords.find(ctx, { userId, id }) !== undefined;

      return { type: 'conditions', id, userId, routeId, date, conditions, hidden };
    },

    setHidden(ctx, { userId, id }, hidden) {
      if (hidden) hiddenRecords.insert(ctx, { userId, id });
      else hiddenRecords.remove(ctx, { userId, id });
    },
  },

  profile: {
    find(ctx, id) {
      const user = findUser(ctx, id);
      if (!user || user.deletedAt) return undefined;

      const displayName = user.hiddenName ?? user.displayName;

      return { type: 'profile', id, userId: id, displayName, hidden: user.hiddenName !== null };
    },

    setHidden: (ctx, { id }, hidden) => setNameHidden(ctx, id, hidden),
  },

  list: {
    find(ctx, id) {
      const list = listRecords.find(ctx, { id });
      if (!list?.shared) return undefined;

      const { ownerId: userId, name, hidden } = list;
      const notes = [list, ...itemsOf(ctx, id)].flatMap(({ note }) => note ?? []);

      return { type: 'list', id, userId, name, notes, hidden };
    },

    setHidden: (ctx, list, hidden) => listRecords.update(ctx, list, { hidden }),
  },
};

export function findTarget(ctx: Context, { targetType, targetId }: TargetKey): Target | undefined {
  return kinds[targetType].find(ctx, targetId);
}

export function setHidden(ctx: Context, target: Target, hidden: boolean): void {
  kinds[target.type].setHidden(ctx, target, hidden);
}
