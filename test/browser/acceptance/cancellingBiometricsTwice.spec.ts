import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/fixtures';
import { answerPrompt, turnLockOn } from '../support/lock';

test('cancelling the biometric prompt twice brings the Google sign-in', async ({ phone }) => {
  await phone.signIn('Ada');
  await turnLockOn(phone);

  await phone.open('/profile');
  await answerPrompt(phone, 'Cancel');
  await expect(phone.text('Your logbook is locked')).toBeVisible();
  await expect(phone.button('Sign in with Google')).toBeHidden();
  await expectAccessible(phone, 'lock');

  await phone.button('Try again').click();
  await answerPrompt(phone, 'Cancel');
  await expect(phone.button('Sign in with Google')).toBeVisible();
  await expect(phone.page.getByText('Ada', { exact: true })).toHaveCount(0);
  await expectAccessible(phone, 'sign-in after the lock');

  await phone.chooseAccount('Ada');
  await expect(phone.page.getByRole('heading', { name: 'Ada' })).toBeVisible();
});
