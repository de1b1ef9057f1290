import sharp, { type Sharp } from 'sharp';
import { expect, it } from 'vitest';

import { sharePhoto } from '../../../../test/support/photos';
import { serverForTest } from '../../../../test/support/serverForTest';

function blank(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 4, background: '#4682b480' } });
}

it('takes a photo only if it can be decoded in little memory', async () => {
  const ada = (await serverForTest()).member('Ada');
  const upload = async (image: Sharp): Promise<unknown> =>
    sharePhoto(ada, { bytes: await image.toBuffer() });

  const taken = { status: 'pending' };
  const refused = { status: 422, code: 'photo_memory' };

  expect(await upload(blank(6000, 4000).jpeg())).toMatchObject(taken);
  expect(await upload(blank(4032, 3024).jpeg({ progressive: true }))).toMatchObject(taken);

  for (const heavy of [
    blank(6000, 4000).jpeg({ progressive: true }),
    blank(6000, 4000).png({ progressive: true, compressionLevel: 1 }),
    blank(100_000, 20).png(),
  ]) {
    await expect(upload(heavy)).rejects.toMatchObject(refused);
  }
});
