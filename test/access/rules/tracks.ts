import { GPX_MIME_TYPE } from '@cengia/core/tracks';

import { TRIDENTINA } from '../../support/factories';
import { aGpxTrack, attachGpx, pointsAt } from '../../support/gpx';
import { anyone, type Attempt, type Cast, moderatorOnly, type Rules } from '../rule';

const GPX = aGpxTrack(pointsAt([46.545, 46.544]));

async function onTrack({ moderator }: Cast): Promise<Attempt> {
  return { params: await attachGpx(moderator, TRIDENTINA.id, GPX) };
}

export const rules: Rules = {
  'GET /routes/:id/gpx': anyone(onTrack),
  'PUT /routes/:id/gpx': moderatorOnly(() => ({
    params: TRIDENTINA,
    body: GPX,
    headers: { 'content-type': GPX_MIME_TYPE },
  })),
  'DELETE /routes/:id/gpx': moderatorOnly(onTrack),
};
