import { checkInApi } from '@cengia/core/checkins';
import { and, eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { aCheckIn } from '../../../test/support/factories';
import { serverForTest } from '../../../test/support/serverForTest';
import { checkIns } from '../tables/checkins';
import { authorColumns, users } from '../tables/members';
import { prepared } from './prepared';

it('gives the rows that Drizzle gives, and misses no value in silence', async () => {
  const { ctx, member } = await serverForTest();
  const ada = member('Ada');
  await ada.call(checkInApi.create, { body: aCheckIn({ conditions: ['dry'], rating: 4 }) });
  await ada.call(checkInApi.create, { body: aCheckIn({ note: 'Windy' }) });

  const query = ctx.db
    .select({
      author: authorColumns,
      twice: sql<number | null>`${checkIns.rating} * ${2}`,
      checkIn: checkIns,
    })
    .from(checkIns)
    .innerJoin(users, eq(users.id, checkIns.userId))
    .where(and(eq(users.id, sql.placeholder('id')), eq(checkIns.imported, false)));
  const statement = prepared(() => query)(ctx.db);
  const rows = query.all({ id: ada.id });

  expect(rows).toHaveLength(2);
  expect(statement.all(ada)).toStrictEqual(rows);
  expect(statement.get(ada)).toStrictEqual(rows[0]);
  expect(statement.get({ id: 'no one' })).toBeUndefined();
  expect(() => statement.get({})).toThrow('No value for id');
});
