import { TRIDENTINA_FACTS } from '../support/catalogue';
import { recordsOf } from '../support/records';
import { expect, test } from './support/fixtures';
import { choose, fillIn } from './support/forms';
import type { Phone } from './support/phone';
import { setInPlan } from './support/plan';

const { id, name, parkingLat, parkingLng } = TRIDENTINA_FACTS;

const AT_THE_CAR_PARK = {
  geolocation: { latitude: parkingLat, longitude: parkingLng, accuracy: 8 },
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
};

function onTheDay(time: string): string {
  return `2026-07-18T${time}:00+02:00`;
}

async function tapAt(phone: Phone, time: string, button: string): Promise<void> {
  await phone.button(button).click({ trial: true });
  await phone.page.clock.setSystemTime(onTheDay(time));
  await phone.button(button).click();
  await expect(phone.button(button)).toBeHidden();
}

function copied({ page }: Phone): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('two members plan a day, walk it with no signal and log it', async ({ newPhone, server }) => {
  const [ada, bea] = [await newPhone(AT_THE_CAR_PARK), await newPhone(AT_THE_CAR_PARK)];
  for (const { page } of [ada, bea]) await page.clock.setSystemTime(onTheDay('05:00'));

  await test.step('Ada plans as a guest, and signs in to save', async () => {
    server.member('Ada');
    await ada.open(`/route/${id}`);
    await ada.button('Plan').click();
    await setInPlan(ada, { 'Set off': '7' });
    await ada.button('Save as an outing').click();
    await ada.chooseAccount('Ada');
    await expect(ada.button('Invite')).toBeVisible();
    await expect(ada.text('12:30')).toBeVisible();
  });

  await test.step('Bea follows the link and answers', async () => {
    await ada.button('Invite').click();
    await ada.button('Copy link').click();
    await ada.expectToast('Link copied');
    const { pathname } = new URL(await copied(ada));

    await bea.signIn('Bea');
    // Only now, since the stand-in for Google goes by the real clock.
    server.setTime(onTheDay('05:00'));
    await bea.launch(pathname);
    await bea.button('Join outing').click();
    await choose(bea, 'Going');
    await expect
      .poll(() => recordsOf(server.member('Ada'), 'outing'))
      .toMatchObject([{ goingCount: 2 }]);

    await ada.launch(pathname);
    await expect(ada.text('Bea')).toBeVisible();
  });

  await test.step('at the car park the signal goes, and they set off', async () => {
    await ada.button('Tell someone').click();
    await fillIn(ada, { 'Back by': '13:00', 'Call 112 at': '15:00' });
    await ada.button('Confirm times and share').click();

    for (const phone of [ada, bea]) {
      await phone.page.route(`${server.url}/**`, (request) => request.abort());
      await phone.setOffline(true);
      await tapAt(phone, '07:04', 'Start the day');
    }

    await expect(ada.text('South-east, in a straight line. Keep to the path.')).toBeVisible();
    await expect(ada.text('370 m')).toBeVisible();
    await expect(ada.text('On time. You told home 15:00 at the latest.')).toBeVisible();
  });

  await test.step("Ada's phone restarts on the cable, and then warns that they are late", async () => {
    await tapAt(ada, '07:21', 'I’m at the cable');

    // The preview itself comes over the network. The server stays out of reach.
    await ada.page.clock.setSystemTime(onTheDay('10:30'));
    await ada.setOffline(false);
    await ada.launch('/profile');
    await ada.setOffline(true);

    await ada.button(`Back to the day: Ferrata · ${name}`).click();
    await expect(ada.figure('Time is getting short')).toContainText('They call 112 at 15:00');
  });

  await test.step('they come down, and Bea fills in the tap that she forgot', async () => {
    await bea.page.clock.setSystemTime(onTheDay('10:30'));
    await expect(bea.figure('Exit at')).toContainText('13:00');
    await setInPlan(bea, { 'Start of the cable': '7.25' });

    for (const phone of [ada, bea]) {
      await tapAt(phone, '10:35', 'I’m at the exit');
      await expect(phone.text(/By way of Rifugio Pisciadù, Val Setus/)).toBeVisible();
      await expect(phone.tab('Pointer')).toBeHidden();
      await tapAt(phone, '12:56', 'I’m at the car');
    }

    await ada.button(/^Tell home/).click();
    await expect.poll(() => copied(ada)).toMatch(/^I’m down from .+ Back at the car .+ 12:56\.$/);
  });

  await test.step('their check-ins reach the server with the signal', async () => {
    for (const phone of [ada, bea]) {
      await phone.button('Save check-in').click();
      await expect(phone.button(/^(Save check-in|Back to the day.*)$/)).toHaveCount(0);
      await phone.page.unrouteAll();
      await phone.setOffline(false);
    }

    for (const [member, partner, atCable] of [
      ['Ada', 'Bea', '07:21'],
      ['Bea', 'Ada', '07:25'],
    ] as const) {
      const times = { setOff: '07:04', atCable, atExit: '10:35', back: '12:56' };

      await expect
        .poll(() => recordsOf(server.member(member), 'checkIn'))
        .toMatchObject([{ routeId: id, date: '2026-07-18', times, partners: [partner] }]);
    }
  });
});
