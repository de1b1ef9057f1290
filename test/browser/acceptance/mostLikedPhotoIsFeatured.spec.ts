import { photoApi } from '@cengia/core/photos';

import { TRIDENTINA } from '../../support/factories';
import { photosProcessed, sharePhoto } from '../../support/photos';
import { expect, test } from '../support/fixtures';
import { photoTiles } from '../support/photos';

test('the photo with five likes leads the gallery, marked Featured', async ({ phone, server }) => {
  for (const [author, likes] of Object.entries({ Ada: 1, Bea: 3, Carlo: 5, Dora: 2 })) {
    const { id } = await sharePhoto(server.member(author));

    for (let fan = 0; fan < likes; fan += 1) {
      await server
        .member(`Fan ${fan}`)
        .call(photoApi.setLike, { params: { id }, body: { liked: true } });
    }
  }
  await photosProcessed(server);

  await phone.open(`/route/${TRIDENTINA.id}`);
  await phone.tab('Gallery').click();

  const tiles = photoTiles(phone);
  await expect(tiles).toHaveText(['Featured5', 'Featured3', 'Featured2', '1']);
  await expect(tiles.first()).toHaveAccessibleName('Photo by Carlo, Featured, 5 likes');
  await expect(phone.button('Cover photo by Carlo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
});
