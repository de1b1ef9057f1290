import { expect, test } from './support/fixtures';

test('a second tab says why it waits, and starts when the first one closes', async ({ phone }) => {
  await phone.open('/profile');

  const second = await phone.page.context().newPage();
  await second.goto(phone.page.url());
  await expect(second.getByText('already open in another tab')).toBeVisible();

  await phone.page.close();
  await expect(second.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

test('on a desktop, the panel beside the app cuts its connection', async ({ phone }) => {
  await phone.open('/rankings');
  await phone.page.setViewportSize({ width: 1200, height: 900 });
  await phone.page.reload();

  const app = phone.page.frameLocator('iframe');
  const cut = phone.page.getByRole('switch', { name: 'Cut the connection' });

  await cut.check();
  await expect(app.getByText('You are offline')).toBeVisible();

  await cut.uncheck();
  await expect(app.getByText('You are offline')).toBeHidden();
});

test('on a desktop, the panel walks the phone through a day', async ({ phone }) => {
  await phone.open('/emergency');
  await phone.page.setViewportSize({ width: 1200, height: 900 });
  await phone.page.reload();

  const app = phone.page.frameLocator('iframe');
  const position = phone.page.getByRole('combobox', { name: 'Position' });

  await expect(app.getByText('Location is off for Cengia')).toBeVisible();
  await position.selectOption('At the car park');
  await app.getByRole('button', { name: 'Update my position' }).click();
  await expect(app.getByText('46.57120° N')).toBeVisible();

  await position.selectOption('At the exit');
  await expect(app.getByText('2,800 m')).toBeVisible();
});
