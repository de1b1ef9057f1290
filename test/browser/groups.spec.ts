import { checkInApi } from '@cengia/core/checkins';
import { groupApi } from '@cengia/core/groups';
import { linkPaths } from '@cengia/core/links';

import { aCheckIn, BENINI, TRIDENTINA } from '../support/factories';
import { joinGroup, startGroup } from '../support/groups';
import { routesOn } from '../support/lists';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

test("a guest joins by the link, adds to the group's list offline, and leaves", async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  const group = await startGroup(ada);
  server.member('Bea');

  await phone.open(linkPaths.invite(String(group.inviteCode)));
  await phone.button('Join group').waitFor();
  await expectAccessible(phone, 'invitation');
  await phone.button('Join group').click();
  await phone.chooseAccount('Bea');
  await phone.button('Add routes').click();

  await phone.setOffline(true);
  await phone.page.getByRole('searchbox').fill('benini');
  await phone.page.getByRole('checkbox', { name: BENINI.name }).click();
  await phone.button('Done').click();
  await expect(phone.text('Waiting to send')).toBeVisible();

  await phone.setOffline(false);
  await expect.poll(() => routesOn(ada, group)).toEqual([BENINI.id]);

  await phone.button('More').click();
  await phone.button('Leave group').click();
  await phone.button('Leave').click();
  await expect
    .poll(() => ada.call(groupApi.get, { params: group }))
    .toMatchObject({ memberCount: 1 });
});

test("a group's page shows members' climbs, and suggests what suits all", async ({
  phone,
  server,
}) => {
  const [ada, bea] = [server.member('Ada'), server.member('Bea')];
  const group = await startGroup(ada);
  await joinGroup(bea, group);
  await ada.call(checkInApi.create, { body: aCheckIn({ routeId: BENINI.id, imported: true }) });
  await bea.call(checkInApi.create, { body: aCheckIn({ note: 'For my eyes only' }) });

  await phone.signIn('Ada');
  await phone.tab('Groups').click();
  await phone.button(/^Sunday club/).click();

  await expect(phone.text(/up to K3: the grade that everyone has reached/)).toBeVisible();
  await phone
    .button(/^Add to list: /)
    .first()
    .click();
  await expect.poll(() => routesOn(bea, group)).toHaveLength(1);

  await phone.tab('Feed').click();
  await expect(phone.text(TRIDENTINA.name)).toBeVisible();
  await expect(phone.text(BENINI.name)).toBeHidden();
  await expect(phone.text('For my eyes only')).toBeHidden();

  await phone.page.getByRole('link', { name: 'Bea' }).click();
  await expect(phone.page).toHaveURL(new RegExp(`/member/${bea.id}$`));
});

test('an owner removes a member, replaces the link, renames the group and deletes it', async ({
  phone,
  server,
}) => {
  const [ada, bea] = [server.member('Ada'), server.member('Bea')];
  const leaked = await startGroup(ada);
  const current = (): Promise<unknown> =>
    ada.call(groupApi.get, { params: { id: leaked.id } }).catch(() => null);
  await joinGroup(bea, leaked);

  await phone.signIn('Ada', linkPaths.invite(String(leaked.inviteCode)));
  await phone.tab('Members').click();
  await phone.button('Remove: Bea').click();
  await phone.button('Remove').click();
  await expect(phone.text('1 of 50 places')).toBeVisible();

  await phone.button('Invite').click();
  await phone.button('Make a new link').click();
  await expect(phone.text('Replace the invite link?')).toBeVisible();
  await phone.button('Make a new link').last().click();
  await phone.expectToast('The old link no longer works');

  const { inviteCode } = await ada.call(groupApi.get, { params: { id: leaked.id } });
  await expect(phone.page.getByText(String(inviteCode))).toBeVisible();
  await expect(joinGroup(bea, leaked)).rejects.toMatchObject({ status: 404 });
  await phone.button('Close').click();

  await phone.button('More').click();
  await phone.button('Rename group').click();
  await phone.page.getByLabel('Group name').fill('Us');
  await phone.button('Save').click();
  await expect(phone.text('Use at least 3 characters')).toBeVisible();
  await phone.page.getByLabel('Group name').fill('Monday club');
  await phone.button('Save').click();
  await expect.poll(current).toMatchObject({ name: 'Monday club' });

  await phone.button('More').click();
  await phone.button('Delete group').click();
  await phone.button('Delete').click();
  await expect.poll(current).toBeNull();

  await phone.follow(linkPaths.invite(String(inviteCode)));
  await expect(phone.text('Not found')).toBeVisible();
});
