import { groupApi } from '@cengia/core/groups';

import { expect, test } from '../support/fixtures';

test('an invite lets a friend in, and tells the 51st "Group full"', async ({
  newPhone,
  server,
}) => {
  const ada = await newPhone({ permissions: ['clipboard-read', 'clipboard-write'] });
  await ada.signIn('Ada');
  await ada.tab('Groups').click();
  await ada.button('New group').click();
  await ada.page.getByLabel('Group name').fill('Sunday club');
  await ada.button('Create group').click();

  await ada.button('Invite').click();
  await ada.button('Copy link').click();
  await ada.expectToast('Link copied');
  const { pathname } = new URL(await ada.page.evaluate(() => navigator.clipboard.readText()));
  await ada.button('Close').click();

  const bea = await newPhone();
  await bea.signIn('Bea', pathname);
  await expect(bea.text('Run by Ada')).toBeVisible();
  await bea.button('Join group').click();
  await expect(bea.tab('Members')).toBeVisible();

  await ada.tab('Members').click();
  await expect(ada.page.getByRole('link', { name: 'Bea' })).toBeVisible();

  // She has the invitation open while the last places go.
  const zita = await newPhone();
  await zita.signIn('Zita', pathname);
  await expect(zita.text('2 members')).toBeVisible();

  const body = { inviteCode: String(pathname.split('/').at(-1)) };
  for (let place = 3; place <= 50; place += 1) {
    await server.member(`Climber ${place}`).call(groupApi.join, { body });
  }

  await zita.button('Join group').click();
  await expect(zita.text('Group full')).toBeVisible();
  expect(await server.guest(groupApi.invite, { params: body })).toMatchObject({ memberCount: 50 });
});
