import { closeEveryWinter } from '../support/corrections';
import { TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import { choose } from './support/forms';
import { answer, setInPlan } from './support/plan';

test("a guest in Los Angeles plans by the mountain's clocks", async ({ newPhone, server }) => {
  const phone = await newPhone({ timezoneId: 'America/Los_Angeles' });
  const stops = phone.page.getByRole('list', { name: 'Timetable' }).getByRole('listitem');
  const outlook = phone.figure('How the day fits');
  const closed = phone.text('Closed · checked 1 Oct 2025');
  await closeEveryWinter(server.member('Mara', 'moderator'));

  // It is the 31st on the mountain, and still the 30th on the phone.
  await phone.page.clock.setSystemTime('2025-10-31T05:00:00Z');
  await phone.open(`/route/${TRIDENTINA.id}/daylight`);
  await expect(phone.text(/^Closed every year/)).toBeVisible();
  await phone.setOffline(true);

  await expect(stops).toContainText(['09:00', '09:15', '11:45', '14:30']);
  await expect(outlook).toContainText(/to spare before sunset at 16:59/);
  await expect(closed).toBeHidden();

  await choose(phone, 'Tomorrow');
  await expect(closed).toBeVisible();

  await answer(phone, 'Last lift', '3.30');
  await expect(phone.text('That is before sunrise. Use the 24-hour clock')).toBeVisible();
  await setInPlan(phone, { 'Last lift': '14.30' });
  await expect(stops.first()).toContainText('08:00');

  await setInPlan(phone, { 'End at a hut': 'Rifugio Boè' });
  await expect(outlook).toContainText('Still to fill in: Walk to the hut');
  await expect(stops.first()).toContainText('–:–');

  await setInPlan(phone, { 'Walk to the hut': '5h' });
  await expect(outlook).toContainText('This day does not fit');
  await expect(outlook).toContainText(/30\smin too late for the last lift at 14:30/);
});
