import { bundledRoutes } from '@cengia/core/catalogue';
import { shiftDay } from '@cengia/core/days';
import { type Period, PERIODS, SUBJECT_TYPES, type SubjectType } from '@cengia/core/rankings';
import type { Contribution } from '@cengia/core/scores';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { aCheckIn, BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { aReview } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { Context } from '../../context';
import { checkInRecords } from '../checkins/records';
import { loadMe } from '../members/queries';
import { photoRecords } from '../photos/records';
import { loadRanking } from '../rankings/ranking';
import { reviewRecords } from '../reviews/records';
import { tipRecords } from '../tips/queries';

interface Deed {
  id: string;
  kind: Contribution;
  userId: string;
  routeId: string;
  createdAt: string;
  day: string;
}

const HOUR_MS = 3_600_000;
const WORTH = { checkIn: 10, review: 5, photo: 3, tip: 2 };
const KINDS = ['checkIn', 'checkIn', 'review', 'photo', 'tip'] as const;

/** Both clock changes, the year's end, and the end of its last week. */
const EDGES = ['2026-03-30', '2026-10-26', '2027-01-01', '2027-01-04'];

// The recount keeps its own calendar, and shares no code with the server's.
const inRome = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Rome' });

function firstDayOf(period: Period['period'], day: string): string {
  const sinceMonday = (new Date(day).getUTCDay() + 6) % 7;

  return period === 'week' ? shiftDay(day, -sinceMonday) : `${day.slice(0, 7)}-01`;
}

function pointsOf(deeds: Deed[]): number {
  return deeds.reduce((total, { kind }) => total + WORTH[kind], 0);
}

function recount(deeds: Deed[], type: SubjectType): { subjectId: string; position: number }[] {
  const field = type === 'user' ? 'userId' : 'routeId';
  const counted = deeds.filter(({ kind }) => type === 'user' || kind === 'checkIn');

  return [...new Set(counted.map((deed) => deed[field]))]
    .map((subjectId) => {
      const own = counted.filter((deed) => deed[field] === subjectId);
      const last = Math.max(...own.map(({ createdAt }) => Date.parse(createdAt)));

      return { subjectId, last, score: type === 'user' ? pointsOf(own) : own.length };
    })
    .sort((a, b) => b.score - a.score || a.last - b.last || (a.subjectId < b.subjectId ? -1 : 1))
    .map(({ subjectId, score }, index) => ({ subjectId, score, position: index + 1 }));
}

/** Deeds that are given points and lose them, in any order and more than once. */
function histories(members: string[]): fc.Arbitrary<{ deed: Deed; counts: boolean }[]> {
  const deedNear = (edge: string): fc.Arbitrary<Deed> =>
    fc
      .record({
        id: fc.noBias(fc.noShrink(fc.uuid())),
        kind: fc.constantFrom(...KINDS),
        userId: fc.constantFrom(...members),
        routeId: fc.constantFrom(TRIDENTINA.id, BENINI.id),
        hours: fc.constantFrom(-30, -23, -3, -2, -1, 0, 30),
        daysLate: fc.nat(2),
      })
      .map(({ hours, daysLate, ...deed }) => {
        const sent = new Date(Date.parse(edge) + hours * HOUR_MS);
        const day = shiftDay(inRome.format(sent), deed.kind === 'checkIn' ? -daysLate : 0);

        return { ...deed, day, createdAt: sent.toISOString() };
      });

  return fc
    .constantFrom(...EDGES)
    .chain((edge) => fc.array(deedNear(edge), { minLength: 1, maxLength: 30, size: 'max' }))
    .chain((deeds) => {
      const counts = fc.constantFrom(true, true, false);

      return fc.array(fc.record({ deed: fc.constantFrom(...deeds), counts }), { size: 'medium' });
    });
}

const RECORDS = {
  checkIn: checkInRecords,
  review: reviewRecords,
  photo: photoRecords,
  tip: tipRecords,
};

/** With the columns of all four tables. A member has one review a route, so each gets its own. */
function rowOf(deed: Deed, place: number): object {
  const routeId = deed.kind === 'review' ? bundledRoutes[place].id : deed.routeId;
  const photo = { mediaId: deed.id, width: 1, height: 1 };

  return {
    ...aCheckIn(),
    ...aReview(),
    ...photo,
    ...deed,
    routeId,
    date: deed.day,
    status: 'visible',
  };
}

function setCounting(ctx: Context, kind: Contribution, row: object, counts: boolean): void {
  const records = RECORDS[kind];

  if (!records.find(ctx, row)) records.insert(ctx, row);

  if (kind !== 'checkIn') records.update(ctx, row, { status: counts ? 'visible' : 'hidden' });
  else if (!counts) records.remove(ctx, row);
}

function expectRankings(ctx: Context, viewerId: string, day: string, deeds: Deed[]): void {
  for (const period of PERIODS) {
    const within = deeds.filter((deed) => firstDayOf(period, deed.day) === firstDayOf(period, day));

    for (const type of SUBJECT_TYPES) {
      const items = recount(within, type);
      const own = items.find(({ subjectId }) => subjectId === viewerId) ?? null;

      expect(loadRanking(ctx, viewerId, { period, type, day })).toMatchObject({ items, own });
    }
  }
}

it('keeps reputation, rankings and own places equal to a plain recount', async () => {
  const { ctx, member, setTime } = await serverForTest();
  const members = ['Ada', 'Bea', 'Cleo', 'Dino', 'Elio'].map((name) => member(name).id);
  setTime('2027-02-01T12:00:00Z');

  const agrees = fc.property(histories(members), (history) => {
    const counting = new Set<Deed>();

    for (const { deed, counts } of history) {
      const place = history.findIndex((step) => step.deed === deed);
      setCounting(ctx, deed.kind, rowOf(deed, place), counts);

      if (counts) counting.add(deed);
      else counting.delete(deed);
    }

    const deeds = [...counting];
    const days = new Set(history.map(({ deed }) => deed.day));

    for (const id of members) {
      expect(loadMe(ctx, id).reputation).toBe(pointsOf(deeds.filter((deed) => deed.userId === id)));
      for (const day of days) expectRankings(ctx, id, day, deeds);
    }
  });

  fc.assert(
    agrees
      .beforeEach(() => void ctx.db.$client.exec('begin'))
      .afterEach(() => void ctx.db.$client.exec('rollback')),
    { seed: 1, numRuns: 100 },
  );
});
