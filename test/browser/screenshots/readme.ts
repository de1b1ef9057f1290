import { outingApi } from '@cengia/core/outings';

import { addDemoData } from '../../../dev/demo';
import { SEASONED } from '../../../dev/demo/cast';
import { demoId } from '../../../dev/demo/stage';
import { TRIDENTINA } from '../../support/factories';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import type { Site } from '../support/site';
import { STRIPS } from './scenes';
import { saveStrip } from './strip';

/** A Saturday morning in summer, from which the demo data counts back. */
const PICTURED_AT = '2026-07-25T04:30:00Z';

const BELOW_THE_TRIDENTINA = {
  geolocation: { latitude: 46.5471, longitude: 11.8224, accuracy: 6 },
  permissions: ['geolocation'],
};

async function signInOnPicturedDay(phone: Phone, server: Site): Promise<void> {
  const picturedClock = (): Date => new Date(PICTURED_AT);

  await phone.page.clock.setSystemTime(PICTURED_AT);
  server.ctx.now = picturedClock;
  await addDemoData(server, true);

  // The demo data's outing is on a made-up route.
  await server.member(SEASONED.name).call(outingApi.edit, {
    params: { id: demoId('outing', 'Saturday') },
    body: { routeIds: [TRIDENTINA.id], plan: { start: 7 * 60 + 30 }, meetAt: 7 * 60 },
  });

  // The stand-in for Google dates its token by the real clock.
  server.ctx.now = () => new Date();
  await phone.signIn(SEASONED.name);
  server.ctx.now = picturedClock;
}

async function photograph({ page }: Phone): Promise<Buffer> {
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
  await page.waitForLoadState('networkidle');
  await page.mouse.move(0, 0);

  // Two equal pictures in a row show that nothing is still fading in.
  let latest: Buffer = Buffer.alloc(0);

  await expect(async () => {
    const previous = latest;
    latest = await page.screenshot({ animations: 'disabled' });

    expect(latest.equals(previous)).toBe(true);
  }).toPass({ intervals: [500] });

  return latest;
}

test.use({ basemap: true });

for (const { name, colorScheme, scenes } of STRIPS) {
  test(`docs/images/${name}.webp`, async ({ newPhone, server }) => {
    const phone = await newPhone({ colorScheme, ...BELOW_THE_TRIDENTINA });
    const screens: Buffer[] = [];

    await signInOnPicturedDay(phone, server);

    for (const show of scenes) {
      await show(phone);
      screens.push(await photograph(phone));
    }

    await saveStrip(name, screens);
  });
}
