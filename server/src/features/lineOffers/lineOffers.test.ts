import { accountApi } from '@cengia/core/account';
import { stretchesOf } from '@cengia/core/guide';
import {
  lineOfferApi,
  type OfferDecision,
  OFFERED_POINTS_MAX,
  OPEN_OFFERS_MAX,
  segmentOf,
} from '@cengia/core/lineOffers';
import { routeApi } from '@cengia/core/routes';
import { readGpx, trackApi } from '@cengia/core/tracks';
import { describe, expect, it } from 'vitest';

import { BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { aLineOffer, offerLine } from '../../../../test/support/lineOffers';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember } from '../../../../test/support/testServer';
import { offerLine as importOsmLine } from '../tracks/osm/offerLine';

const params = { id: TRIDENTINA.id };

function decide(by: TestMember, id: string, status: OfferDecision['status']): Promise<unknown> {
  return by.call(lineOfferApi.decide, { params: { id }, body: { status } });
}

async function waitingFor(moderator: TestMember): Promise<unknown[]> {
  return (await moderator.call(lineOfferApi.waiting, { query: {} })).items;
}

describe('an offered line', () => {
  it('becomes the track, with cable and walk apart, and outlasts imports and its author', async () => {
    const server = await serverForTest();
    const [ada, mara] = [server.member('Ada'), server.member('Mara', 'moderator')];
    const { id, line } = await offerLine(ada, aLineOffer(TRIDENTINA.id, OFFERED_POINTS_MAX));

    expect(await waitingFor(mara)).toMatchObject([{ id, line, author: { displayName: 'Ada' } }]);
    await decide(mara, id, 'accepted');

    expect(await recordsOf(ada, 'notice')).toMatchObject([
      { news: { kind: 'line_decided', accepted: true } },
    ]);
    await expect(offerLine(ada)).rejects.toMatchObject({ code: 'line_not_needed' });

    importOsmLine(server.ctx, TRIDENTINA.id, [segmentOf(aLineOffer().line)], true);
    await ada.call(accountApi.remove, {});

    const [segment = []] = readGpx(await mara.call(trackApi.download, { params })).segments;
    expect(stretchesOf(segment).map(({ kind, points }) => [kind, points.length])).toEqual([
      ['walk', 2],
      ['cable', OFFERED_POINTS_MAX - 2],
      ['walk', 2],
    ]);
  });

  it('leaves the route alone when it is declined or withdrawn', async () => {
    const server = await serverForTest();
    const [ada, mara] = [server.member('Ada'), server.member('Mara', 'moderator')];
    const [declined, withdrawn] = [await offerLine(ada), await offerLine(ada)];

    await decide(mara, declined.id, 'declined');
    await ada.call(lineOfferApi.withdraw, { params: withdrawn });

    await expect(decide(mara, declined.id, 'accepted')).rejects.toMatchObject({ status: 409 });
    await expect(decide(mara, withdrawn.id, 'accepted')).rejects.toMatchObject({ status: 404 });
    expect(await recordsOf(ada, 'notice')).toMatchObject([{ news: { accepted: false } }]);
    expect(await ada.call(routeApi.get, { params })).toMatchObject({ gpxUrl: null });
    expect(await waitingFor(mara)).toEqual([]);
  });

  it('follows a merged route, and is not accepted far from it', async () => {
    const server = await serverForTest();
    const mara = server.member('Mara', 'moderator');
    const { id } = await offerLine(server.member('Ada'));

    await mara.call(routeApi.merge, { params, body: { into: BENINI.id } });

    expect(await waitingFor(mara)).toMatchObject([{ id, route: { id: BENINI.id } }]);
    await expect(decide(mara, id, 'accepted')).rejects.toMatchObject({ code: 'track_too_far' });
  });

  it('is refused past each limit', async () => {
    const ada = (await serverForTest()).member('Ada');
    const offer = aLineOffer();

    for (const [body, code] of [
      [{ ...offer, routeId: BENINI.id }, 'track_too_far'],
      [{ ...offer, line: { ...offer.line, cable: [3, 5] as [number, number] } }, 'invalid'],
      [aLineOffer(TRIDENTINA.id, OFFERED_POINTS_MAX + 1), 'invalid'],
    ] as const) {
      await expect(offerLine(ada, body)).rejects.toMatchObject({ code });
    }

    for (let count = 0; count < OPEN_OFFERS_MAX; count++) await offerLine(ada);
    await expect(offerLine(ada)).rejects.toMatchObject({ code: 'too_many_offers' });
  });
});
