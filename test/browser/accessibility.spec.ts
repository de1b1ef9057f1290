import { TRIDENTINA } from '../support/factories';
import { startGroup } from '../support/groups';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { answerPrompt, turnLockOn } from './support/lock';
import { searchFor, switchToMap, tapDisc } from './support/map';
import { tour } from './support/tour';

test.use({ demoData: 'all' });

test('axe finds nothing serious from an invitation to the lock', async ({ phone, server }) => {
  const { inviteCode } = await startGroup(server.member('Ada'));

  await phone.open('/profile');
  await phone.chooseAccount('Nina');
  await tour(
    phone,
    [
      { name: 'import step', shows: 'Skip this step', leave: 'Skip this step' },
      { name: 'invitation', path: `/group/join/${inviteCode}`, shows: 'Sunday club' },
    ],
    (name) => expectAccessible(phone, name),
  );

  await phone.open('/profile');
  await turnLockOn(phone);
  await phone.open('/profile');
  await answerPrompt(phone, 'Cancel');
  await phone.button('Try again').waitFor();
  await expectAccessible(phone, 'lock');

  await phone.button('Try again').click();
  await answerPrompt(phone, 'Cancel');
  await phone.button('Sign in with Google').waitFor();
  await expectAccessible(phone, 'sign-in after the lock');
});

test("axe finds nothing serious on a marker's card", async ({ phone }) => {
  await phone.open();
  await searchFor(phone, 'tridentina');
  await phone.text('1 route · by name').waitFor();

  await switchToMap(phone);
  await tapDisc(phone, `K4 ${TRIDENTINA.name}`);
  await expect(phone.button('Open route')).toBeInViewport();
  await expectAccessible(phone, 'marker card');
});
