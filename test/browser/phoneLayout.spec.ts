import { expect, test } from './support/fixtures';
import { ROUNDS } from './support/screens';
import { tour } from './support/tour';
import { differencesOnAPhone } from './support/yoga';

test.use({ demoData: 'all' });

for (const { who, start, stops } of ROUNDS) {
  test(`the screens of ${who} are laid out on a phone as they are here`, async ({ phone }) => {
    test.slow();

    await start(phone);

    // Rows that can be dragged take a moment to find their final size.
    await tour(phone, stops, (name) =>
      expect.poll(() => differencesOnAPhone(phone.page), name).toEqual([]),
    );
  });
}
