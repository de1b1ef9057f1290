import { checkInApi } from '@cengia/core/checkins';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const FORM = `/route/${TRIDENTINA.id}/check-in`;

it('sends what the member chose', async () => {
  const api = new FakeApi();
  await launchApp(FORM, { member: ADA, api });

  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Wet rock' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save check-in' }));

  await waitFor(() =>
    expect(api.sentTo(checkInApi.create)).toMatchObject([
      { routeId: TRIDENTINA.id, rating: 4, conditions: ['wet_rock'], note: null },
    ]),
  );
});

it('keeps a note that is too long, and says so beside it', async () => {
  const note = 'a'.repeat(501);
  await launchApp(FORM, { member: ADA });

  fireEvent.press(await screen.findByText('Add a private note'));
  fireEvent.changeText(screen.getByLabelText('Private note'), note);
  fireEvent.press(screen.getByRole('button', { name: 'Save check-in' }));

  expect(await screen.findByText('Use at most 500 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Private note')).toHaveDisplayValue(note);
});
