import { checkInApi } from '@cengia/core/checkins';
import { groupApi } from '@cengia/core/groups';
import { linkPaths } from '@cengia/core/links';
import { listItemApi } from '@cengia/core/lists';

import { aCheckIn, BENINI, TRIDENTINA } from '../support/factories';
import { joinGroup, startGroup } from '../support/groups';
import { routesOn } from '../support/lists';
import { expect, test } from './support/fixtures';

test("a guest joins by the link, and adds to the group's list offline", async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  const group = await startGroup(ada);
  server.member('Bea');

  await phone.open(linkPaths.invite(String(group.inviteCode)));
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

test('a removed member loses the group, and cannot come back', async ({ newPhone, server }) => {
  const group = await startGroup(server.member('Ada'));
  await joinGroup(server.member('Bea'), group);

  const bea = await newPhone();
  await bea.signIn('Bea');
  await bea.tab('Groups').click();
  await expect(bea.button(/^Sunday club/)).toBeVisible();

  const ada = await newPhone();
  await ada.signIn('Ada');
  await ada.open(`/group/${group.id}`);
  await ada.tab('Members').click();
  await ada.button('Remove: Bea').click();
  await ada.button('Remove').click();
  await expect(ada.text('1 of 50 places')).toBeVisible();

  await bea.open('/groups');
  await expect(bea.text('No groups yet')).toBeVisible();
  await bea.open(linkPaths.invite(String(group.inviteCode)));
  await expect(bea.text('You were removed from this group')).toBeVisible();
  await expect(bea.button('Join group')).toBeHidden();
});

test('an owner who leaves hands the group on', async ({ phone, server }) => {
  const bea = server.member('Bea');
  const group = await startGroup(server.member('Ada'));
  await joinGroup(bea, group);

  await phone.signIn('Ada');
  await phone.tab('Groups').click();
  await phone.button(/^Sunday club/).click();
  await phone.button('More').click();
  await phone.button('Leave group').click();
  await phone.button('Leave').click();

  await expect(phone.text('No groups yet')).toBeVisible();
  await expect
    .poll(() => bea.call(groupApi.get, { params: group }))
    .toMatchObject({ ownerId: bea.id, memberCount: 1 });
});

test('an owner renames a group, then deletes it and its link', async ({ phone, server }) => {
  const params = { inviteCode: String((await startGroup(server.member('Ada'))).inviteCode) };
  const preview = (): Promise<unknown> =>
    server.guest(groupApi.invite, { params }).catch(() => null);

  await phone.signIn('Ada');
  await phone.open(linkPaths.invite(params.inviteCode));
  await phone.button('More').click();
  await phone.button('Rename group').click();
  await phone.page.getByLabel('Group name').fill('Us');
  await phone.button('Save').click();
  await expect(phone.text('Use at least 3 characters')).toBeVisible();

  await phone.page.getByLabel('Group name').fill('Monday club');
  await phone.button('Save').click();
  await expect.poll(preview).toMatchObject({ name: 'Monday club' });

  await phone.button('More').click();
  await phone.button('Delete group').click();
  await phone.button('Delete').click();
  await expect.poll(preview).toBeNull();

  await phone.open(linkPaths.invite(params.inviteCode));
  await expect(phone.text('Not found')).toBeVisible();
});

test('the owner shuts a leaked invite link by making a new one', async ({ phone, server }) => {
  const [ada, bea] = [server.member('Ada'), server.member('Bea')];
  const leaked = await startGroup(ada);

  await phone.signIn('Ada');
  await phone.tab('Groups').click();
  await phone.button(/^Sunday club/).click();
  await phone.button('Invite').click();
  await phone.button('Make a new link').click();
  await expect(phone.text('Replace the invite link?')).toBeVisible();
  await phone.button('Make a new link').last().click();
  await expect(phone.page.getByText('The old link no longer works')).toBeVisible();

  const renewed = await ada.call(groupApi.get, { params: { id: leaked.id } });
  await expect(phone.page.getByText(String(renewed.inviteCode))).toBeVisible();
  await expect(joinGroup(bea, leaked)).rejects.toMatchObject({ status: 404 });
  expect(await joinGroup(bea, renewed)).toMatchObject({ memberCount: 2 });
});

for (const [form, path] of [
  ["a list's note", '/list/:id/edit'],
  ["a route's note", `/list/:id/note/${BENINI.id}`],
  ["a group's name", '/group/:id/rename'],
] as const) {
  test(`${form} is not lost when a sync deletes the group as it is typed`, async ({
    phone,
    server,
  }) => {
    const ada = server.member('Ada');
    const { id } = await startGroup(ada);
    await ada.call(listItemApi.add, { params: { id }, body: { routeId: BENINI.id } });

    await phone.signIn('Ada');
    await phone.tab('Groups').click();
    await expect(phone.button(/^Sunday club/)).toBeVisible();
    await phone.open(path.replace(':id', id));
    await phone.page.getByRole('textbox').fill('Meet at six');

    await phone.setOffline(true);
    await ada.call(groupApi.remove, { params: { id } });
    const pulled = phone.page.waitForResponse(/\/sync\?/);
    await phone.setOffline(false);
    await (await pulled).finished();

    await phone.page.getByRole('textbox').pressSequentially(' at the hut');
    await phone.button('Save').click();
    await expect(phone.text('1 change was not sent')).toBeVisible();

    await phone.open('/unsent');
    await expect(phone.text('Meet at six at the hut')).toBeVisible();
  });
}
