import { TRIDENTINA } from '../../support/factories';
import { photosProcessed, sharePhoto } from '../../support/photos';
import { expect, test } from '../support/fixtures';

test('deleting the account signs out, and takes its photos off galleries', async ({
  phone,
  server,
}) => {
  await sharePhoto(server.member('Ada'));
  await sharePhoto(server.member('Bruno'));
  await photosProcessed(server);

  await phone.signIn('Ada', `/route/${TRIDENTINA.id}`);
  await phone.tab('Gallery').click();
  await expect(phone.button(/^Photo by Ada/)).toBeVisible();

  const confirmation = phone.page.getByLabel('Type “DELETE” to confirm');
  await phone.follow('/settings');
  await phone.button('Delete account').click();
  await confirmation.fill('yes');
  await phone.button('Delete my account').click();
  await expect(phone.text('Type the word DELETE first')).toBeVisible();

  await confirmation.fill('Delete ');
  await phone.setOffline(true);
  await expect(phone.text('Deleting your account needs a connection.')).toBeVisible();
  await expect(phone.button('Delete my account')).toBeDisabled();

  await phone.setOffline(false);
  await phone.button('Delete my account').click();
  await phone.expectToast('Your account is deleted');
  await phone.tab('Profile').click();
  await expect(phone.button('Sign in with Google')).toBeVisible();

  await phone.open(`/route/${TRIDENTINA.id}`);
  await phone.tab('Gallery').click();
  await expect(phone.button(/^Photo by Bruno/)).toBeVisible();
  await expect(phone.button(/^Photo by Ada/)).toBeHidden();
});
