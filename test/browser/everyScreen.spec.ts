import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { ROUNDS } from './support/screens';
import { tour } from './support/tour';
import { differencesOnAPhone } from './support/yoga';

test.use({ demoData: 'all', basemap: true });

for (const { who, start, stops } of ROUNDS) {
  test(`the screens of ${who} are laid out as on a phone, and pass axe in either theme`, async ({
    phone,
  }) => {
    test.slow();

    await start(phone);

    await tour(phone, stops, async (name) => {
      // A list takes a moment to draw and measure its rows.
      await expect.poll(() => differencesOnAPhone(phone.page), name).toEqual([]);
      await expectAccessible(phone, name);
    });
  });
}
