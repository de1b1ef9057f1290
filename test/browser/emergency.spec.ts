import { TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import { answerPrompt, turnLockOn } from './support/lock';

const SOS = 'SOS: emergency card';

const ON_THE_WALL = {
  geolocation: { latitude: 46.543, longitude: 11.82494, accuracy: 7.2 },
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
};

test('a guest with no signal reads out and shares their position', async ({ newPhone }) => {
  const phone = await newPhone(ON_THE_WALL);
  await phone.open('/profile');
  await phone.setOffline(true);
  await phone.tab('Map').click();
  await expect(phone.tab('List')).toBeVisible();
  await expect(phone.button(SOS)).toHaveCount(1);
  await phone.button(SOS).click();

  await expect(phone.figure('Latitude')).toContainText('46.54300° N');
  await expect(phone.figure('Longitude')).toContainText('11.82494° E');
  await expect(phone.figure('Accuracy')).toContainText('±8 m');
  await expect(phone.figure('GPS altitude')).toContainText('Not known');
  await expect(phone.text(TRIDENTINA.name)).toBeVisible();
  await expect(phone.text('300 m from its marker, in a straight line')).toBeVisible();
  await expect(phone.button('Call 112')).toBeInViewport();

  await phone.button('Share my position').click();
  await phone.expectToast('Copied as text');
  const message = await phone.page.evaluate(() => navigator.clipboard.readText());

  expect(message).toContain('My position: 46.54300° N, 11.82494° E');
  expect(message).toMatch(/Measured: \d{4}-\d\d-\d\d \d\d:\d\d UTC/);
  expect(message).toContain(`Nearest route: ${TRIDENTINA.name}`);

  await phone.page.clock.setSystemTime(Date.now() + 20 * 60_000);
  await expect(phone.figure('Measured')).toContainText(/2\d\smin ago/);
  await expect(phone.text(/This position is old/)).toBeVisible();
});

test('with location refused, the card says so and still offers the call', async ({ phone }) => {
  await phone.open('/profile');
  await phone.button(SOS).click();

  await expect(phone.text('Location is off for Cengia')).toBeVisible();
  await expect(phone.button('Call 112')).toBeInViewport();
  await expect(phone.button('Share my position')).toBeHidden();

  await phone.page.context().grantPermissions(['geolocation']);
  await phone.page.context().setGeolocation({ ...ON_THE_WALL.geolocation, accuracy: 2000 });
  await phone.button('Update my position').click();

  await expect(phone.text(/This position is only rough/)).toBeVisible();
  await expect(phone.text('Location is off for Cengia')).toBeHidden();

  await phone.page.context().setGeolocation({ latitude: 46.55, longitude: 11.83, accuracy: 5 });
  await expect(phone.figure('Latitude')).toContainText('46.55000° N');
  await expect(phone.text(/This position is only rough/)).toBeHidden();
});

test('the card opens over the lock, and gives nothing of the member away', async ({ newPhone }) => {
  const phone = await newPhone(ON_THE_WALL);
  await phone.signIn('Ada Rossi');
  await turnLockOn(phone);

  await phone.launch('/profile');
  await phone.setOffline(true);
  await answerPrompt(phone, 'Cancel');
  await phone.button(SOS).click();

  await expect(phone.figure('Latitude')).toContainText('46.54300° N');
  await expect(phone.button('Call 112')).toBeInViewport();
  await expect(phone.page.getByText('Ada Rossi')).toHaveCount(0);

  await phone.button('Back').click();
  await expect(phone.button(SOS)).toBeVisible();
  await expect(phone.tab('Profile')).toBeHidden();
});
