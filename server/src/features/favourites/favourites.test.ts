import { favouriteApi } from '@cengia/core/favourites';
import { syncApi } from '@cengia/core/sync';
import { expect, it } from 'vitest';

import { TRIDENTINA } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';

const key = { routeId: TRIDENTINA.id };

it('marks a favourite once, takes it back, and marks it again', async () => {
  const ada = (await serverForTest()).member('Ada');

  async function synced(): Promise<unknown[]> {
    const { items } = await ada.call(syncApi.pull, { query: {} });

    return items.filter(({ type }) => type === 'favourite').map(({ record }) => record);
  }

  const first = await ada.call(favouriteApi.add, { body: key });
  await ada.call(favouriteApi.add, { body: key });
  expect(await synced()).toEqual([first]);

  await ada.call(favouriteApi.remove, { params: key });
  await ada.call(favouriteApi.remove, { params: key });
  expect(await synced()).toEqual([null]);

  await ada.call(favouriteApi.add, { body: key });
  expect(await synced()).toMatchObject([key]);
});

it('refuses a route that does not exist', async () => {
  const ada = (await serverForTest()).member('Ada');
  const marking = ada.call(favouriteApi.add, { body: { routeId: 'nowhere' } });

  await expect(marking).rejects.toMatchObject({ status: 404 });
});
