import { PAGE_SIZE, type Received } from '@cengia/core/api';
import { rankedDay, type Ranking, type rankingApi, type RankingEntry } from '@cengia/core/rankings';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { currentFigures } from '../routes/figures';
import { periodOf, romeDay } from '../scores/periods';
import { positionOf, type Standing, standingsBehind, viewerStanding } from './queries';

type Query = Received<typeof rankingApi.list>['query'];

// It holds its day, so that a page fetched after midnight still belongs to the same period.
const cursorKey = z
  .tuple([rankedDay, z.int32(), z.int(), z.string(), z.string()])
  .transform(([day, position, score, reachedAt, subjectId]) => {
    return { day, position, score, reachedAt, subjectId };
  });

export function loadRanking(ctx: Context, viewerId: string | null, query: Query): Ranking {
  const today = romeDay(ctx.now());
  const last = readCursor(ctx, query.cursor, cursorKey);
  const { day = query.day ?? today, position: passed = 0 } = last ?? {};

  const { period, periodKey, firstDay, lastDay } = periodOf(query.period, day);
  const subjectType = query.type;
  const board = { periodKey, subjectType, viewerId };
  const figures = currentFigures(ctx);

  function entryAt(position: number, standing: Standing): RankingEntry {
    const { subjectId, score, avatarUrl } = standing;
    const name = standing.displayName ?? figures.of(subjectId).name;

    return { period, periodKey, subjectType, subjectId, score, position, name, avatarUrl };
  }

  const page = toPage(standingsBehind(ctx, board, last), PAGE_SIZE, (end) =>
    writeCursor(ctx, day, passed + PAGE_SIZE, end.score, end.reachedAt, end.subjectId),
  );
  const own = viewerStanding(ctx, board);

  return {
    period,
    periodKey,
    firstDay,
    lastDay,
    ended: lastDay < today,
    // A blocked member keeps their place, so that everyone sees the same positions.
    items: page.items.flatMap((row, index) =>
      row.shown === 0 ? [] : entryAt(passed + index + 1, row),
    ),
    next: page.next,
    blockedCount: page.items.filter((row) => row.shown === 0).length,
    own: own ? entryAt(positionOf(ctx, board, own), own) : null,
  };
}
