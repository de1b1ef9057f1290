import { meApi } from '@cengia/core/members';

import { TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import { answerPrompt, leaveFor, sensorPrompt, turnLockOn } from './support/lock';

const NOTE = 'Left my gloves at the hut';

test.beforeEach(async ({ phone }) => {
  await phone.signIn('Ada');
  await turnLockOn(phone);

  // The link that launches the app is followed once the lock is open.
  await phone.open(`/route/${TRIDENTINA.id}`);
  await answerPrompt(phone, 'Touch the sensor');
  await phone.button('Check in').click();
  await phone.text('Add a private note').click();
  await phone.page.getByLabel('Private note').fill(NOTE);
});

test('five minutes away hide a form and its dialog, and lose neither', async ({ phone }) => {
  const note = phone.page.getByLabel('Private note');
  const question = phone.page.getByText('Discard your changes?');

  await leaveFor(phone, 4);
  await phone.button('Close').click();
  await expect(question).toBeVisible();

  await leaveFor(phone, 5);
  await expect(sensorPrompt(phone)).toBeVisible();
  await expect(note).toBeHidden();
  await expect(question).toBeHidden();

  await answerPrompt(phone, 'Touch the sensor');
  await phone.button('Keep editing').click();
  await expect(note).toHaveValue(NOTE);
});

test('another member who signs in at the lock sees nothing of the first', async ({
  phone,
  server,
}) => {
  server.member('Bruno');

  await leaveFor(phone, 5);
  await answerPrompt(phone, 'Use the wrong finger');
  await phone.chooseAccount('Bruno');

  await expect(phone.text('Sign in to unlock')).toBeHidden();
  await expect(phone.page.getByLabel('Private note')).toHaveCount(0);
});

test('with no signal, a guest gets back in and the unsent climb is kept', async ({
  phone,
  server,
}) => {
  await phone.setOffline(true);
  await phone.button('Save check-in').click();
  await expect(phone.text('Climbed')).toBeVisible();

  await leaveFor(phone, 5);
  await answerPrompt(phone, 'Use the wrong finger');
  await phone.button('Continue as guest').click();
  await expect(phone.button('Check in')).toBeVisible();
  await expect(phone.text('Climbed')).toBeHidden();

  await phone.button('Check in').click();
  await phone.button('Unlock my account').click();
  await answerPrompt(phone, 'Use the wrong finger');
  await phone.button('Use the phone’s passcode').click();
  await answerPrompt(phone, 'Enter the passcode');
  await expect(phone.button('Save check-in')).toBeVisible();

  const ada = server.member('Ada');
  await phone.setOffline(false);
  await expect.poll(() => ada.call(meApi.get, {})).toMatchObject({ reputation: 10 });
});
