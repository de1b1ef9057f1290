import { bundledRoutes } from '@cengia/core/catalogue';
import { correctionApi } from '@cengia/core/corrections';
import { FakeApi } from '@test/screens/fakeApi';
import { fakeLocator } from '@test/screens/fakes/locator';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA_FACTS } from '@test/support/catalogue';
import { TRIDENTINA } from '@test/support/factories';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const FORM = `/route/${TRIDENTINA.id}/suggest`;

it('asks about a time that could mean two things, and then sends that fact alone', async () => {
  const api = new FakeApi();
  await launchApp(`${FORM}?topic=figures`, { member: ADA, api });

  fireEvent.changeText(await screen.findByLabelText('Time on route'), '2.30');
  fireEvent.press(screen.getByRole('button', { name: 'Send suggestion' }));
  expect(await screen.findByText('Write it like 2h 15 or 45 min')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Time on route'), '2h 37');
  fireEvent.press(await screen.findByRole('button', { name: 'Send suggestion', busy: false }));

  await waitFor(() =>
    expect(api.sentTo(correctionApi.create)).toEqual([
      {
        id: expect.any(String),
        routeId: TRIDENTINA.id,
        changes: { durationMin: 157 },
        basedOn: { durationMin: bundledRoutes.find(({ id }) => id === TRIDENTINA.id)?.durationMin },
        note: null,
      },
    ]),
  );
});

it('reads a grade of another scale back as its K', async () => {
  await launchApp(`${FORM}?topic=figures`, { member: ADA });

  fireEvent.changeText(await screen.findByLabelText('Or as the sign gives it'), '4+');

  expect(await screen.findByText('Read as K5')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'K5' })).toBeChecked();
});

it('says why it takes no parking from a denied or approximate location', async () => {
  const rough = { lat: 46.5, lng: 11.8, accuracyM: 3000, altitudeM: null, takenAt: ADA.createdAt };
  const locator = fakeLocator({
    ask: jest.fn().mockResolvedValueOnce('denied').mockResolvedValue('granted'),
    newPosition: async () => rough,
  });
  await launchApp(`${FORM}?topic=access`, { member: ADA, services: { locator } });

  fireEvent.press(await screen.findByText('Where I am now'));
  expect(await screen.findByText(/^Location is off for Cengia/)).toBeOnTheScreen();

  fireEvent.press(await screen.findByRole('button', { name: 'Where I am now', busy: false }));
  expect(await screen.findByText(/^Your position could be out by 3.0\skm/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Parking')).toHaveDisplayValue(
    `${TRIDENTINA_FACTS.parkingLat}, ${TRIDENTINA_FACTS.parkingLng}`,
  );
});

it('tells a member who opens the queue by its address whom it is for', async () => {
  await launchApp('/moderation', { member: ADA });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});
