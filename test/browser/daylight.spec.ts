import { closeEveryWinter } from '../support/corrections';
import { BENINI, TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import { field } from './support/forms';
import type { Phone } from './support/phone';

async function fill(phone: Phone, times: Record<string, string>): Promise<void> {
  for (const [name, time] of Object.entries(times)) {
    await field(phone, name).fill(time);
    await field(phone, name).blur();
  }
}

// The same independent values as in core's test. Either minute is right for a time between two.
const CLOCK_CHANGES = [
  { day: '2025-03-29', sunrise: /05:5[78]/, sunset: /18:3[78]/ },
  { day: '2025-03-30', sunrise: /06:5[56]/, sunset: /19:(39|40)/ },
  { day: '2025-10-25', sunrise: /07:4[45]/, sunset: /18:0[89]/ },
  { day: '2025-10-26', sunrise: /06:4[56]/, sunset: /17:0[67]/ },
];

test("a phone in Los Angeles shows the route's sun times as the clocks change", async ({
  newPhone,
}) => {
  const phone = await newPhone({ timezoneId: 'America/Los_Angeles' });
  await phone.page.clock.setSystemTime('2025-03-20T18:00:00Z');
  await phone.open(`/route/${TRIDENTINA.id}/daylight`);
  await phone.setOffline(true);
  await phone.page.getByRole('radio', { name: 'Other day' }).click();

  for (const { day, sunrise, sunset } of CLOCK_CHANGES) {
    await phone.page.getByLabel('Day', { exact: true }).fill(day);

    await expect(phone.figure('Sunrise')).toContainText(sunrise);
    await expect(phone.figure('Sunset')).toContainText(sunset);
  }
});

test('a guest with no signal gets a latest start once every part is known', async ({ phone }) => {
  const answer = phone.figure('Latest start');
  await phone.page.clock.setSystemTime('2025-10-26T09:30:00Z');
  await phone.open(`/route/${TRIDENTINA.id}`);
  await phone.setOffline(true);

  await expect(phone.figure('Sunset')).toContainText('17:07');
  await phone.button('Plan the latest start').click();

  // This route has only an estimated time.
  await expect(field(phone, 'Route')).toHaveValue('');
  await fill(phone, { Approach: '20', Descent: '1,5 h' });
  await expect(answer).toContainText('Still to fill in: Route');
  await expect(answer).not.toContainText(/\d/);

  await fill(phone, { Route: '2:45' });
  await expect(answer).toContainText('11:32');
  await expect(answer).toContainText('a margin of 1h 00 before sunset at 17:07');
  await expect(answer).not.toContainText('already passed');

  await fill(phone, { 'Last lift at': '3.30' });
  await expect(phone.text('That is before sunrise. Use the 24-hour clock')).toBeVisible();
  await expect(answer).not.toContainText(/\d/);

  await fill(phone, { 'Last lift at': '15.30' });
  await expect(answer).toContainText('09:55');
  await expect(answer).toContainText('This time has already passed');

  await fill(phone, { Route: '7' });
  await expect(phone.text('Write 1:30 or 45 min')).toBeVisible();

  await fill(phone, { Route: '7h' });
  await expect(answer).toContainText('The day is too short');
  await expect(answer).toContainText('You need 1h 06 more');
});

test('a recorded time is filled in, and typed times are kept for their route', async ({
  phone,
}) => {
  await phone.open(`/route/${BENINI.id}`);
  await phone.button('Plan the latest start').click();
  await expect(field(phone, 'Route')).toHaveValue(/3h\s35/);
  await fill(phone, { Approach: '45 min' });

  // The screen shows no sign of when a time is on the disk.
  await expect(async () => {
    await phone.button('Back').click();
    await phone.button('Plan the latest start').click();
    await expect(field(phone, 'Approach')).toHaveValue('45 min', { timeout: 1000 });
  }).toPass({ timeout: 20_000 });

  await phone.open(`/route/${BENINI.id}/daylight`);
  await expect(field(phone, 'Approach')).toHaveValue('45 min');

  await phone.open(`/route/${TRIDENTINA.id}/daylight`);
  await expect(field(phone, 'Approach')).toHaveValue('');
});

test('a winter closure counts from the planned day, and not from today', async ({
  phone,
  server,
}) => {
  const flag = phone.text('Closed · checked 1 Oct 2025');
  await closeEveryWinter(server.member('Mara', 'moderator'));

  await phone.page.clock.setSystemTime('2025-10-31T09:30:00Z');
  await phone.open(`/route/${TRIDENTINA.id}/daylight`);
  await expect(phone.text(/^Closed every year/)).toBeVisible();
  await expect(flag).toBeHidden();

  await phone.page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(flag).toBeVisible();
});
