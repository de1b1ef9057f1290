import { native } from '@test/native';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { locator } from '@/src/lib/device/locator';
import { share } from '@/src/lib/device/share';

const ROUTE = `/route/${TRIDENTINA.id}`;

async function press(text: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByText(text));
}

it('reads the position only while the day is in sight, and ends the day at sign-out', async () => {
  const watches = native.ExpoLocation.positionWatches;
  const { session } = await launchApp(ROUTE, { member: ADA, services: { locator } });

  await press('Start the day');
  await waitFor(() => expect(watches.size).toBe(1));
  native.ExpoLocation.fix({});
  await screen.findByText('North, in a straight line. Keep to the path.');

  fireEvent.press(screen.getByLabelText('Put the day aside'));
  await screen.findByText(`Approach · ${TRIDENTINA.name}`);
  await waitFor(() => expect(watches.size).toBe(0));

  await act(() => session.signOut());
  expect(screen.queryByText(`Approach · ${TRIDENTINA.name}`)).toBeNull();
});

it('offers the word home and a report of conditions to a guest who turned back', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launchApp(ROUTE, { services: { share } });

  await press('Start the day');
  await press('Turn back');
  await waitFor(() => expect(screen.getByText('I’m at the car')).toBeEnabled());
  await press('I’m at the car');
  await press(/^Tell home/);

  await waitFor(() => expect(sheet).toHaveBeenCalled());
  expect(sheet.mock.lastCall?.[0].message).toMatch(
    /^I’m down. I turned back on Ferrata Brigata Tridentina. Back at the car \(.+\), \d\d:\d\d.$/,
  );
  expect(screen.getByText('Report conditions')).toBeOnTheScreen();
  expect(screen.queryByText('Check in')).toBeNull();
});
