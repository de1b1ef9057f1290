import { randomUUID } from 'node:crypto';

import { type List, listApi, listItemApi, sortLists } from '@cengia/core/lists';

import { recordsOf } from './records';
import type { TestMember } from './testServer';

export async function makeList(
  owner: TestMember,
  name: string,
  routeIds: string[] = [],
): Promise<List> {
  const list = await owner.call(listApi.create, { body: { id: randomUUID(), name } });

  for (const routeId of routeIds) {
    await owner.call(listItemApi.add, { params: list, body: { routeId } });
  }

  return list;
}

/** The routes of a list in order, as the server has them. */
export async function routesOn(member: TestMember, list: { id: string }): Promise<string[]> {
  const { items } = await member.call(listApi.get, { params: list });

  return items.map(({ routeId }) => routeId);
}

/** The lists that a new phone of the member would get, in order. */
export async function listsOf(member: TestMember): Promise<List[]> {
  return sortLists(await recordsOf(member, 'list'));
}
