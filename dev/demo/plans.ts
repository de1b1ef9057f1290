import { bundledRoutes } from '@cengia/core/catalogue';
import { favouriteApi } from '@cengia/core/favourites';
import { groupApi } from '@cengia/core/groups';
import { listApi, listItemApi } from '@cengia/core/lists';

import { CROWD, nth, POPULAR, realRoutes, SEASONED } from './cast';
import { DEMO_ROUTES } from './routes';
import { type Actor, demoId, type Stage } from './stage';

const MEMBER_NOTES = ['Demo note: I can drive.', 'Demo note: any Sunday suits me.'];
const ITEM_NOTES = ['Demo note: this one first.', null, 'Demo note: ask Anna along.', null, null];

const LISTS = [
  {
    name: 'Demo weekend',
    note: 'Three made-up routes with tracks. Save them for offline, then cut the connection.',
    routes: Object.values(DEMO_ROUTES),
  },
  {
    name: 'A week in the Brenta',
    note: 'A demo list that anyone with the link can read.',
    shared: true,
    routes: bundledRoutes
      .filter(({ massif, gainM, closure }) => massif?.includes('Brenta') && gainM && !closure)
      .slice(0, 7),
  },
  { name: 'The hard ones', routes: realRoutes(5, 6).slice(6, 15) },
];

const GROUPS = [
  { name: 'Demo Rope Team', owner: SEASONED, members: CROWD.slice(0, 5), routes: realRoutes(3) },
  {
    name: 'Demo Alpine Club',
    owner: nth(CROWD, 3),
    members: [SEASONED, ...CROWD.slice(4)],
    routes: realRoutes(2),
  },
];

async function fillList(
  stage: Stage,
  turn: { by: Actor; on: string },
  { id, routes }: { id: string; routes: { id: string }[] },
): Promise<void> {
  for (const [index, route] of routes.entries()) {
    const body = { routeId: route.id, note: nth(ITEM_NOTES, index) };

    await stage.call(turn, listItemApi.add, { params: { id }, body });
  }
}

export async function addLists(stage: Stage): Promise<void> {
  const turn = { by: SEASONED, on: stage.daysAgo(20) };

  for (const { name, note, shared, routes } of LISTS) {
    const id = demoId('list', name);

    await stage.call(turn, listApi.create, { body: { id, name, note } });
    await fillList(stage, turn, { id, routes });
    if (shared) await stage.call(turn, listApi.edit, { params: { id }, body: { shared } });
  }

  for (const routeId of POPULAR.slice(0, 6).reverse()) {
    await stage.call(turn, favouriteApi.add, { body: { routeId } });
  }
}

export async function addGroups(stage: Stage): Promise<void> {
  for (const { name, owner, members, routes } of GROUPS) {
    const founding = { by: owner, on: stage.daysAgo(80) };
    const { id, inviteCode } = await stage.call(founding, groupApi.create, {
      body: { id: demoId('group', name), name },
    });
    await fillList(stage, founding, { id, routes: routes.slice(7, 12) });

    for (const [index, by] of members.entries()) {
      const on = stage.daysAgo(1 + (members.length - 1 - index) * 9);

      await stage.call({ by, on }, groupApi.join, { body: { inviteCode: String(inviteCode) } });

      const note = MEMBER_NOTES[index];
      const params = { id, routeId: nth(routes, 8).id };
      if (note) await stage.call({ by, on }, listItemApi.setOwnNote, { params, body: { note } });
    }
  }
}
