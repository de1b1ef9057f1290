import { coversTheDay } from '@cengia/core/guide';
import {
  type LineOffer,
  type NewLineOffer,
  type OfferDecision,
  OPEN_OFFERS_MAX,
  segmentOf,
} from '@cengia/core/lineOffers';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import { found, Refusal } from '../../http/refusal';
import { madeBefore } from '../../records/ownership';
import { redoing } from '../../records/redoing';
import { SyncedRecords } from '../../records/syncedRecords';
import { lineOffers } from '../../tables/lineOffers';
import { notify } from '../inbox/notify';
import { requireRoute } from '../routes/queries';
import { checkNearRoute } from '../tracks/nearness';
import { attachTrack, findTrack } from '../tracks/queries';
import { refusingFaults } from '../tracks/refusal';

/** A line that was accepted outlives its offer, as a track in which nothing names its member. */
export const lineOfferRecords = new SyncedRecords({
  type: 'lineOffer',
  table: lineOffers,
  key: ['id'],
  owner: 'userId',
  guards: { status: true },
});

function checkRoomForMore(ctx: Context, userId: string): void {
  const waiting = and(eq(lineOffers.userId, userId), eq(lineOffers.status, 'open'));
  if (countRows(ctx.db, lineOffers, waiting) < OPEN_OFFERS_MAX) return;

  const message = `You already have ${OPEN_OFFERS_MAX} lines waiting for a moderator`;
  throw new Refusal(409, 'too_many_offers', message);
}

export function createOffer(ctx: Context, userId: string, input: NewLineOffer): LineOffer {
  const existing = madeBefore(ctx, lineOfferRecords, userId, input.id);
  if (existing) return existing;

  const { facts } = requireRoute(ctx, input.routeId);
  const present = findTrack(ctx, input.routeId);

  // One that is given back after a restore may be that very line.
  if (present && !redoing() && coversTheDay(present.track, facts)) {
    throw new Refusal(409, 'line_not_needed', 'The route already has a line for the whole day');
  }

  refusingFaults(() => checkNearRoute([segmentOf(input.line)], facts));
  checkRoomForMore(ctx, userId);

  const createdAt = ctx.now().toISOString();

  return lineOfferRecords.insert(ctx, { ...input, userId, status: 'open', createdAt });
}

/** The first decision stands. Making it again changes nothing, so it cannot replace a later track. */
export function decideOffer(ctx: Context, id: string, { status }: OfferDecision): LineOffer {
  const offer = found(lineOfferRecords.find(ctx, { id }));
  if (offer.status === status) return offer;

  if (offer.status !== 'open') {
    throw new Refusal(409, 'already_decided', 'This offer has already been decided');
  }

  const { userId, routeId, line } = offer;
  const accepted = status === 'accepted';
  const track = { segments: [segmentOf(line)], creditsOsm: false };

  if (accepted) refusingFaults(() => attachTrack(ctx, { routeId, source: 'gpx', track }));
  notify(ctx, userId, { kind: 'line_decided', routeId, accepted });

  return lineOfferRecords.update(ctx, offer, { status });
}
