import { DEMO_ROUTES } from '../../../dev/demo/routes';
import { checkInAt } from '../support/climbs';
import { expect, test } from '../support/fixtures';

test.use({ demoData: true });

test("a new member's first check-in fills their statistics and earns a badge", async ({
  phone,
}) => {
  await phone.signIn('Nora');
  await expect(phone.figure('Routes')).toHaveText('Routes0');

  await checkInAt(phone, DEMO_ROUTES.tower.id);
  await phone.follow('/profile');

  await expect(phone.figure('Routes')).toHaveText('Routes1');
  await expect(phone.figure('Highest')).toHaveText('Highest2,800 m');
  await expect(phone.figure('Total gain')).toHaveText('Total gain600 m');
  await expect(phone.page.getByLabel(/^First Via Ferrata.*earned/i)).toBeVisible();
});
