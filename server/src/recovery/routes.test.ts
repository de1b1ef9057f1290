import { correctionApi } from '@cengia/core/corrections';
import { favouriteApi } from '@cengia/core/favourites';
import { editLogApi } from '@cengia/core/moderation';
import { ownRouteApi } from '@cengia/core/ownRoutes';
import { reviewApi } from '@cengia/core/reviews';
import { type Route, routeApi } from '@cengia/core/routes';
import { trackApi } from '@cengia/core/tracks';
import { beforeEach, describe, expect, it } from 'vitest';

import { aNewRoute, suggest } from '../../../test/support/corrections';
import { BENINI, TRIDENTINA } from '../../../test/support/factories';
import { byBackup } from '../../../test/support/goingBack';
import { aGpxTrack, attachGpx, pointsAt } from '../../../test/support/gpx';
import { addOwnRoute } from '../../../test/support/ownRoutes';
import { aReview } from '../../../test/support/posts';
import { recordsOf } from '../../../test/support/records';
import { serverForTest } from '../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../test/support/testServer';
import { appendToJournal } from '../journal';
import { nextSeq } from '../records/sequence';

const onRoute = { params: TRIDENTINA, query: {} };

let server: TestServer;
let ada: TestMember;
let moderator: TestMember;

function takeUp(started: TestServer): void {
  server = started;
  [ada, moderator] = [server.member('Ada'), server.member('Moderator', 'moderator')];
}

async function restoreToBefore<Result>(meanwhile: () => Promise<Result>): Promise<Result> {
  const back = await byBackup(server.ctx);
  const result = await meanwhile();
  takeUp(await back(server));

  return result;
}

beforeEach(async () => takeUp(await serverForTest()));

describe('a restore', () => {
  it('keeps routes merged, without what was taken off the one that stayed', async () => {
    await ada.call(favouriteApi.add, { body: { routeId: BENINI.id } });
    await ada.call(reviewApi.create, { body: aReview({ routeId: BENINI.id }) });

    await restoreToBefore(async () => {
      await moderator.call(routeApi.merge, { params: BENINI, body: { into: TRIDENTINA.id } });
      await ada.call(favouriteApi.remove, { params: { routeId: TRIDENTINA.id } });
    });

    expect(await recordsOf(ada, 'favourite')).toEqual([]);
    expect(await recordsOf(ada, 'review')).toMatchObject([{ routeId: TRIDENTINA.id }]);
  });

  it('keeps a route closed or retired, by an edit that can still be reverted', async () => {
    const closure = { reason: 'Test rockfall', checkedOn: '2026-07-01' };

    async function revertLatest({ id }: { id: string }): Promise<Route> {
      const [edit] = (await moderator.call(editLogApi.list, { params: { id }, query: {} })).items;

      return moderator.call(editLogApi.revert, { params: { id, editId: edit.id }, body: {} });
    }

    const reopened = await restoreToBefore(async () => {
      await moderator.call(routeApi.edit, { params: TRIDENTINA, body: { closure, retired: true } });
      await moderator.call(routeApi.edit, { params: BENINI, body: { closure } });

      return revertLatest(BENINI);
    });

    expect(await server.guest(routeApi.get, onRoute)).toMatchObject({ closure, retired: true });
    expect(await revertLatest(TRIDENTINA)).toMatchObject({ retired: false });
    expect(await server.guest(routeApi.get, { params: BENINI })).toEqual({
      ...reopened,
      updatedAt: expect.any(String),
    });
  });

  it("keeps moderators' routes, edits, tracks and decisions, with their history", async () => {
    const [added, suggestion] = [aNewRoute(), await suggest(ada)];
    const proposal = await addOwnRoute(ada, { proposed: true });

    const read = (): Promise<unknown> =>
      Promise.all([
        ...[added, TRIDENTINA].flatMap(({ id }) => [
          server
            .guest(routeApi.get, { params: { id } })
            .then(({ updatedAt, gpxUrl, ...rest }) => rest),
          moderator.call(editLogApi.list, { params: { id }, query: {} }),
        ]),
        server.guest(trackApi.download, onRoute),
        recordsOf(ada, 'correction'),
        recordsOf(ada, 'ownRoute'),
      ]);

    const before = await restoreToBefore(async () => {
      await moderator.call(routeApi.create, { body: added });
      await moderator.call(routeApi.edit, { params: added, body: { gainM: 321 } });
      await moderator.call(ownRouteApi.decide, { params: proposal, body: { routeId: added.id } });
      await moderator.call(correctionApi.decide, {
        params: suggestion,
        body: { status: 'accepted' },
      });
      await attachGpx(moderator, TRIDENTINA.id, aGpxTrack(pointsAt([46.5456, 46.544])));

      return read();
    });

    expect(await read()).toEqual(before);
  });

  it('keeps a closure as 0.1.3 noted it', async () => {
    const closure = { reason: 'Test rockfall', checkedOn: '2026-07-01' };
    const args = [TRIDENTINA.id, { closure }, { edited: closure, settledOn: '2026-06-30' }];

    await restoreToBefore(async () => {
      const seq = nextSeq(server.ctx);

      appendToJournal(server.ctx.dataDir, [
        { seq, stamp: seq, name: 'route access changed', args },
      ]);
    });

    expect(await server.guest(routeApi.get, onRoute)).toMatchObject({ closure });
  });
});
