import type { News } from '@cengia/core/inbox';
import type { ReportedContent } from '@cengia/core/moderation';
import type { Photo } from '@cengia/core/photos';
import type { ReportTarget, TargetKey } from '@cengia/core/reports';

import type { Context } from '../../context';
import { notify } from '../inbox/notify';
import { retractNotice } from '../inbox/queries';
import { photoRecords } from '../photos/records';
import { findReview, reviewRecords } from '../reviews/records';
import { tipRecords } from '../tips/queries';

/** A photo, review or tip that has been published. */
export type Target = ReportedContent & {
  id: string;
  userId: string;
  routeId: string;
  status: string;
};

interface TargetKind {
  find: (ctx: Context, id: string) => Target | undefined;
  setStatus: (ctx: Context, target: Target, status: 'visible' | 'hidden') => void;
}

function findPublishedPhoto(ctx: Context, id: string): Photo | undefined {
  const photo = photoRecords.find(ctx, { id });

  return photo?.status === 'visible' || photo?.status === 'hidden' ? photo : undefined;
}

function typed<const Type, Row extends object>(
  type: Type,
  row?: Row,
): (Row & { type: Type }) | undefined {
  return row && { ...row, type };
}

const kinds: Record<ReportTarget, TargetKind> = {
  photo: {
    find: (ctx, id) => typed('photo', findPublishedPhoto(ctx, id)),
    setStatus: (ctx, photo, status) => photoRecords.update(ctx, photo, { status }),
  },
  review: {
    find: (ctx, id) => typed('review', findReview(ctx, id)),
    setStatus: (ctx, review, status) => reviewRecords.update(ctx, review, { status }),
  },
  tip: {
    find: (ctx, id) => typed('tip', tipRecords.find(ctx, { id })),
    setStatus: (ctx, tip, status) => tipRecords.update(ctx, tip, { status }),
  },
};

export function findTarget(ctx: Context, { targetType, targetId }: TargetKey): Target | undefined {
  return kinds[targetType].find(ctx, targetId);
}

function newsOfHiding({ type, routeId }: Target): News {
  return { kind: 'content_hidden', targetType: type, routeId };
}

/** Takes an item and its points away, and tells its author. */
export function hideTarget(ctx: Context, target: Target): void {
  if (target.status === 'hidden') return;

  kinds[target.type].setStatus(ctx, target, 'hidden');
  notify(ctx, target.userId, newsOfHiding(target));
}

export function restoreTarget(ctx: Context, target: Target): void {
  if (target.status !== 'hidden') return;

  kinds[target.type].setStatus(ctx, target, 'visible');
  retractNotice(ctx, target.userId, newsOfHiding(target));
}
