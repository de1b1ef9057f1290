import { lineOfferApi, type OfferedLine } from '@cengia/core/lineOffers';

import { CROWD, nth } from './cast';
import { DEMO_ROUTES } from './routes';
import { demoId, type Stage } from './stage';
import { drawClimb } from './tracks';

/** A made-up day on the Ledges, from its car park and back, which waits for a moderator. */
export async function addLineOffer(stage: Stage): Promise<void> {
  const { id: routeId, climb } = DEMO_ROUTES.ledges;
  const carPark = { lat: DEMO_ROUTES.ledges.parkingLat, lng: DEMO_ROUTES.ledges.parkingLng };
  const toStart = { start: carPark, northM: 900, eastM: 1005, bottomM: 1500, topM: climb.bottomM };

  const approach = drawClimb({ ...toStart, walls: 3 });
  const cable = drawClimb(climb);
  const wayBack = drawClimb({
    ...toStart,
    northM: toStart.northM + climb.northM,
    eastM: toStart.eastM + climb.eastM,
    topM: climb.topM,
    walls: 1,
  }).reverse();

  const line: OfferedLine = {
    points: [...approach, ...cable, ...wayBack].map(({ lat, lng, heightM }) => [
      lat,
      lng,
      Math.round(Number(heightM)),
    ]),
    cable: [approach.length, approach.length + cable.length - 1],
  };

  await stage.call({ by: nth(CROWD, 3), on: stage.daysAgo(1) }, lineOfferApi.create, {
    body: { id: demoId('lineOffer', routeId), routeId, line },
  });
}
