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
