import { PAGE_SIZE, type Received } from '@cengia/core/api';
import { rankedDay, type Ranking, type rankingApi } from '@cengia/core/rankings';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { periodOf, romeDay } from '../scores/periods';
import { positionOf } from '../scores/tiers';
import { standingsBehind, viewerStanding } from './queries';

type Query = Received<typeof rankingApi.list>['query'];

// It holds its day, so that a page fetched after midnight still belongs to the same period.
const cursorKey = z.tuple([rankedDay, z.int32(), z.int(), z.string(), z.string()]);

export function loadRanking(ctx: Context, viewerId: string | null, query: Query): Ranking {
  const today = romeDay(ctx.now());
  const top = [query.day ?? today, 0, Infinity, '', ''] as const;
  const [day, passed, score, reachedAt, subjectId] = readCursor(query.cursor, cursorKey) ?? top;

  const period = periodOf(query.period, day);
  const board = { ...period, subjectType: query.type, viewerId };

  const rows = standingsBehind(ctx, board, { score, reachedAt, subjectId }).map((row, index) => ({
    position: passed + index + 1,
    ...board,
    ...row,
  }));
  const { items, next } = toPage(rows, PAGE_SIZE, (last) =>
    writeCursor(day, last.position, last.score, last.reachedAt, last.subjectId),
  );
  const own = viewerStanding(ctx, board);

  return {
    ...period,
    ended: period.lastDay < today,
    // A blocked member keeps their place, so that everyone sees the same positions.
    items: items.filter(({ shown }) => shown),
    next,
    own: own ? { ...board, ...own, position: positionOf(ctx, { ...board, ...own }) } : null,
  };
}
