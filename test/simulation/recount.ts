import type { Context } from '@cengia/server/context';
import { loadMe } from '@cengia/server/features/members/queries';
import { expect } from 'vitest';

// Plain SQL over the content tables, which shares no code with the server's own counting.
const RANKED = `check_ins where not imported and not kept_private and date_precision = 'day'`;
const EARNS = `status = 'visible' and import_id is null`;

const CONTRIBUTIONS = `
  with contributions as (
    select user_id, route_id, 10 as points, date from ${RANKED}
    union all select user_id, route_id, 5, null from reviews where ${EARNS}
    union all select user_id, route_id, 3, null from photos where ${EARNS}
    union all select user_id, route_id, 2, null from tips where ${EARNS}
  )`;

const MEMBERS = `${CONTRIBUTIONS}
  select users.id, (select total(points) from contributions where user_id = users.id) as reputation,
    count(distinct route_id) as completedCount, coalesce(max(facts ->> 'altMaxM'), 0) as maxAltitudeM,
    total(facts ->> 'gainM') as totalGainM, count(distinct facts ->> 'region') as regionsCount,
    count(distinct route_id) filter (where facts ->> 'gainM' is null) as withoutGainCount,
    count(distinct route_id) filter (where facts ->> 'altMaxM' is null) as withoutAltitudeCount
  from users left join check_ins on user_id = users.id left join routes on routes.id = route_id
  group by 1`;

/** For each total, the rows that the server keeps and the rows of a recount. */
const TOTALS = {
  'rankings of members': [
    `select subject_id, period, sum(score) from ranking_entries
     where subject_type = 'user' group by 1, 2`,
    `${CONTRIBUTIONS} select user_id, value, sum(points)
     from contributions, json_each('["week", "month"]') group by 1, 2`,
  ],
  'monthly rankings of routes': [
    `select subject_id, period_key, score from ranking_entries
     where subject_type = 'route' and period = 'month'`,
    `select route_id, substr(date, 1, 7), count(*) from ${RANKED} group by 1, 2`,
  ],
  'check-ins of routes': [
    'select id, checkin_count from routes where checkin_count != 0',
    'select route_id, count(*) from check_ins where not kept_private group by 1',
  ],
  'ratings of routes': [
    'select id, rating_sum, rating_count from routes where rating_sum != 0 or rating_count != 0',
    `select route_id, sum(rating), count(*) from (
       select route_id, rating, max(precedence) from (
         select user_id, route_id, rating, 'review' as precedence
         from reviews where status = 'visible'
         union all
         select user_id, route_id, rating, date || format('%09d', rowid)
         from check_ins where rating is not null and not kept_private
       ) group by user_id, route_id
     ) group by 1`,
  ],

  'likes of photos': [
    'select id, like_count, recent_like_count from photos where like_count or recent_like_count',
    'select photo_id, count(*), sum(recent) from photo_likes where counted group by 1',
  ],
};

export function expectTotalsToEqualRecount(ctx: Context): void {
  for (const { id, ...recounted } of ctx.db.$client.prepare<[], { id: string }>(MEMBERS).all()) {
    const { reputation, stats } = loadMe(ctx, id);
    expect({ reputation, ...stats }, 'A recount differs: a member').toEqual(recounted);
  }

  for (const [name, queries] of Object.entries(TOTALS)) {
    const [kept, recounted] = queries.map((query) =>
      ctx.db.$client.prepare(`${query} order by 1, 2`).raw().all(),
    );

    expect(kept, `A recount differs: ${name}`).toEqual(recounted);
  }
}
