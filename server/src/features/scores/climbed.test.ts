import { checkInApi } from '@cengia/core/checkins';
import { expect, it } from 'vitest';

import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';
import { openContext } from '../../context';
import { editRoute } from '../routes/facts';
import { routesClimbedBy } from './climbed';

it("counts a route's figures as another process left them, and none that were rolled back", async () => {
  const { ctx, member } = await serverForTest();
  const ada = member('Ada');
  await ada.call(checkInApi.create, { body: aCheckIn() });

  const elsewhere = openContext(ctx.dataDir);
  editRoute(elsewhere, TRIDENTINA.id, { gainM: 111 });
  elsewhere.db.$client.close();
  expect(routesClimbedBy(ctx, ada.id).self).toMatchObject([{ gainM: 111, times: 1 }]);

  ctx.db.$client.exec('begin');
  editRoute(ctx, TRIDENTINA.id, { gainM: 222 });
  ctx.db.$client.exec('rollback');
  expect(routesClimbedBy(ctx, ada.id).self).toMatchObject([{ gainM: 111 }]);
});
