import { setTimeout } from 'node:timers/promises';

import { type Photo, photoApi } from '@cengia/core/photos';
import { photoByMedia } from '@cengia/server/features/photos/queries';

import { CROWD, nth, POPULAR, SEASONED } from './cast';
import type { Outing } from './climbs';
import { drawPicture } from './pictures';
import { demoId, type Stage } from './stage';

/** How many of the crowd's photos each of the popular routes has. */
const GALLERY_SIZES = [7, 4, 3, 1];
const SEASONED_PHOTOS = 9;
const LIKES = [3, 7, 1, 5, 0, 2, 0, 4];

async function upload(stage: Stage, outing: Outing, picture: Buffer): Promise<Photo> {
  const body = new FormData();
  body.append('id', demoId('photo', outing.id));
  body.append('routeId', outing.routeId);
  body.append('checkInId', outing.id);
  body.append('file', new Blob([new Uint8Array(picture)]), 'demo.jpg');

  const photo = await stage.call(outing, photoApi.upload, { body });

  // Only a photo that the server has processed can be liked.
  while (photoByMedia(stage.server.ctx, photo.mediaId)?.status === 'pending') await setTimeout(5);

  return photo;
}

/** Gives the photos, with the seasoned member's first. */
export async function addPhotos(stage: Stage, outings: Outing[]): Promise<Photo[]> {
  const own = outings.filter(({ by }) => by === SEASONED).slice(0, SEASONED_PHOTOS);
  const others = GALLERY_SIZES.flatMap((size, place) =>
    outings
      .filter(({ by, routeId }) => by !== SEASONED && routeId === POPULAR[place])
      .slice(0, size),
  );

  const pictured = [...own, ...others];
  const pictures = await Promise.all(pictured.map((_, index) => drawPicture(index)));
  const photos: Photo[] = [];

  for (const [index, outing] of pictured.entries()) {
    const photo = await upload(stage, outing, nth(pictures, index));
    photos.push(photo);

    // Each like is a notice, and the seasoned member's inbox should hold other news too.
    const likes = outing.by === SEASONED ? Math.max(0, 2 - index) : nth(LIKES, index);
    const admirers = [...CROWD, SEASONED].filter((member) => member !== outing.by);

    for (let like = 0; like < likes; like++) {
      await stage.call({ by: nth(admirers, index + like), on: outing.on }, photoApi.setLike, {
        params: { id: photo.id },
        body: { liked: true },
      });
    }
  }

  return photos;
}
