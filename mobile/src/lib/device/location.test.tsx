import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { findWhereabouts, NOWHERE, recallWhereabouts } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const phone = jest.mocked(Location);
const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;

function permit(status: Location.PermissionStatus): void {
  const answer = { status, granted: status === GRANTED, canAskAgain: true, expires: 0 };

  phone.getForegroundPermissionsAsync.mockResolvedValue(answer);
  phone.requestForegroundPermissionsAsync.mockResolvedValue(answer);
}

function aFix(changes: Partial<Location.LocationObjectCoords> = {}): Location.LocationObject {
  const place = { latitude: 46.5, longitude: 11.8, altitude: 2585 };
  const quality = { accuracy: 8, altitudeAccuracy: 4, heading: null, speed: null };

  return { timestamp: Date.UTC(2026, 6, 1, 9), coords: { ...place, ...quality, ...changes } };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  permit(GRANTED);
});

it('gives the place with its accuracy, altitude above sea level and time', async () => {
  phone.getCurrentPositionAsync.mockResolvedValue(aFix());

  expect((await findWhereabouts()).position).toEqual({
    lat: 46.5,
    lng: 11.8,
    accuracyM: 8,
    altitudeM: Platform.OS === 'android' ? expect.closeTo(2585 - 50, -1) : 2585,
    takenAt: '2026-07-01T09:00:00.000Z',
  });
});

it.each([{ altitude: 0, altitudeAccuracy: 0 }, { altitudeAccuracy: -1 }, { altitude: null }])(
  'gives no altitude for a fix with %j',
  async (coords) => {
    phone.getCurrentPositionAsync.mockResolvedValue(aFix(coords));

    expect((await findWhereabouts()).position).toMatchObject({ lat: 46.5, altitudeM: null });
  },
);

it('reports a refusal, and leaves the receiver off', async () => {
  permit(DENIED);

  expect(await findWhereabouts()).toEqual({ denied: true, position: null });
  expect(await recallWhereabouts()).toEqual({ denied: true, position: null });
  expect(phone.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('may ask again on Android once an "Only this time" has run out', async () => {
  phone.getCurrentPositionAsync.mockResolvedValue(aFix());
  await findWhereabouts();

  permit(DENIED);

  expect((await recallWhereabouts()).denied).toBe(Platform.OS !== 'android');
});

it('does not take switched-off location for a refusal', async () => {
  phone.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await findWhereabouts()).toEqual(NOWHERE);
});

it('stops waiting for a fix that never comes', async () => {
  phone.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));

  const finding = findWhereabouts();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await finding).toEqual(NOWHERE);
});

it('never prompts someone who has not asked to be located', async () => {
  permit(UNDETERMINED);

  expect(await recallWhereabouts()).toEqual(NOWHERE);
  expect(phone.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('recalls the last fix, if the phone has one', async () => {
  phone.getLastKnownPositionAsync.mockResolvedValueOnce(null).mockResolvedValueOnce(aFix());

  expect(await recallWhereabouts()).toEqual(NOWHERE);
  expect((await recallWhereabouts()).position).toMatchObject({ lat: 46.5, lng: 11.8 });
});
