import { BENINI, TRIDENTINA } from '../../support/factories';
import { listsOf, routesOn } from '../../support/lists';
import { expect, test } from '../support/fixtures';

test('a list made in airplane mode shows at once, and reaches the server once', async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  await phone.signIn('Ada');
  await phone.setOffline(true);

  await phone.tab('Lists').click();
  await phone.button('New list').click();
  await phone.page.getByLabel('List name').fill('Dolomites');
  await phone.button('Create list').click();

  await phone.button('Add routes').click();
  for (const { name } of [TRIDENTINA, BENINI]) {
    await phone.page.getByRole('searchbox').fill(name);
    await phone.page.getByRole('checkbox', { name }).click();
    await expect(phone.page.getByRole('checkbox', { name })).toBeChecked();
  }
  await phone.button('Done').click();

  await expect(phone.text(TRIDENTINA.name)).toBeVisible();
  await expect(phone.text(BENINI.name)).toBeVisible();
  await expect(phone.text('Waiting to send')).toHaveCount(3);
  expect(await listsOf(ada)).toEqual([]);

  await phone.setOffline(false);
  await expect(phone.text('Waiting to send')).toHaveCount(0);

  const lists = await listsOf(ada);
  expect(lists).toMatchObject([{ name: 'Dolomites' }]);
  expect(await Promise.all(lists.map((list) => routesOn(ada, list)))).toEqual([
    [TRIDENTINA.id, BENINI.id],
  ]);
});
