import { TRIDENTINA } from '../../support/factories';
import { aPicture, photosProcessed, sharePhoto } from '../../support/photos';
import { anyMember, anyone, type Attempt, type Cast, ownerOnly, type Rules } from '../rule';

async function anUpload(): Promise<Attempt> {
  const body = new FormData();
  body.set('routeId', TRIDENTINA.id);
  body.set('file', new Blob([new Uint8Array(await aPicture().toBuffer())]), 'photo.jpg');

  return { body };
}

async function onPhoto({ owner, server }: Cast, body?: object): Promise<Attempt> {
  const params = await sharePhoto(owner);
  await photosProcessed(server);

  return { params, body };
}

export const rules: Rules = {
  'POST /media': anyMember(anUpload),
  'GET /media/:mediaId': anyone(onPhoto),
  'DELETE /photos/:id': ownerOnly(onPhoto),
  'PUT /photos/:id/like': anyMember((cast) => onPhoto(cast, { liked: true })),
  'GET /routes/:id/photos': anyone(() => ({ params: TRIDENTINA })),
  'GET /users/:id/photos': anyone(({ owner }) => ({ params: owner })),
};
