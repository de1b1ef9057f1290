import { lineOfferApi } from '@cengia/core/lineOffers';
import { routeApi } from '@cengia/core/routes';
import { trackApi } from '@cengia/core/tracks';

import { aNewRoute } from '../support/corrections';
import { asFit, aWall, fixesOf, WHOLE_DAY } from '../support/recordings';
import { recordsOf } from '../support/records';
import { expect, test } from './support/fixtures';
import { field } from './support/forms';

test("a recording fills in a check-in, and its line becomes the route's", async ({
  newPhone,
  server,
}) => {
  const moderator = server.member('Mara', 'moderator');
  const { lat, lng, startKnown, exitLat, exitLng, parkingLat, parkingLng } = aWall('wall');
  const route = await moderator.call(routeApi.create, {
    body: { ...aNewRoute(), lat, lng, startKnown, exitLat, exitLng, parkingLat, parkingLng },
  });

  const ada = await newPhone();
  await ada.signIn('Ada', `/route/${route.id}/check-in`);
  await expect(ada.button('Save check-in')).toBeVisible();
  await ada.setOffline(true);

  const opening = ada.page.waitForEvent('filechooser');
  await ada.button(/^Add the recording/).click();
  const buffer = asFit(fixesOf(WHOLE_DAY));
  await (await opening).setFiles({ name: 'day.fit', mimeType: 'application/octet-stream', buffer });
  await expect(field(ada, 'At the cable')).toHaveValue('07:29');

  await ada.button(/^Offer your line/).click();
  await ada.button('Later on the line').click();
  await expect(ada.text(/^Begins 9\d\d.m before the cable/)).toBeVisible();
  await ada.button('Send to the moderators').click();
  await expect(ada.text('Your line is waiting for a moderator')).toBeVisible();
  await ada.button('Save check-in').click();

  await ada.setOffline(false);
  await expect
    .poll(() => recordsOf(server.member('Ada'), 'checkIn'))
    .toMatchObject([{ date: '2021-07-04', times: { setOff: '07:00', back: '10:00' } }]);
  await expect
    .poll(() => moderator.call(lineOfferApi.waiting, { query: {} }))
    .toHaveProperty('items.length', 1);

  const mara = await newPhone();
  await mara.signIn('Mara', '/moderation');
  await mara.tab('Corrections').click();
  await mara.page.getByRole('radio', { name: 'Lines' }).click();
  await mara.button('Accept').click();
  await expect(mara.text('No lines waiting')).toBeVisible();

  expect(await moderator.call(trackApi.download, { params: route })).toContain('cable start');
});
