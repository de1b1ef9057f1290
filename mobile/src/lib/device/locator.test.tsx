import { native } from '@test/native';
import { Platform } from 'react-native';

import type { Position } from '@/src/lib/services/locator';

import { locator } from './locator';

async function fixWith(coords?: object): Promise<Position | null> {
  const finding = locator.newPosition();
  await jest.advanceTimersByTimeAsync(0);
  native.ExpoLocation.fix(coords);

  return finding;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.UTC(2026, 6, 1, 9) });
  await locator.ask();
});

it('gives the place with its accuracy, altitude above sea level and time', async () => {
  expect(await locator.lastPosition()).toBeNull();

  const position = await fixWith();

  expect(position).toEqual({
    lat: 46.543,
    lng: 11.82494,
    accuracyM: 5,
    altitudeM: Platform.OS === 'android' ? expect.closeTo(2585 - 50, -1) : 2585,
    takenAt: '2026-07-01T09:00:00.000Z',
  });
  expect(await locator.lastPosition()).toEqual(position);
});

it.each([{ altitude: 0, altitudeAccuracy: 0 }, { altitudeAccuracy: -1 }, { altitude: null }])(
  'gives no altitude for a fix with %j',
  async (coords) => {
    expect(await fixWith(coords)).toMatchObject({ lat: 46.543, altitudeM: null });
  },
);

it("goes by GPS alone where Google's Location Accuracy is off", async () => {
  native.ExpoLocation.googleAccuracy = false;

  expect(await fixWith()).toMatchObject({ lat: 46.543 });
});

it('stops waiting for a single fix that never comes', async () => {
  const finding = locator.newPosition();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await finding).toBeNull();
});

it('prompts only when asked to, and tells a refusal from location that is switched off', async () => {
  Object.assign(native.ExpoLocation, { permission: 'undetermined', answerToPrompt: 'denied' });

  expect(await locator.access()).toBe('unasked');
  expect(await locator.ask()).toBe('denied');
  expect(await locator.access()).toBe('denied');
  expect(await locator.lastPosition()).toBeNull();

  Object.assign(native.ExpoLocation, { permission: 'granted', switchedOn: false });
  expect(await locator.ask()).toBe('switchedOff');
});

it('may ask again on Android once an "Only this time" has run out', async () => {
  native.ExpoLocation.permission = 'denied';

  expect(await locator.access()).toBe(Platform.OS === 'android' ? 'unasked' : 'denied');
});

it('keeps telling of fixes while the phone lies still, and then frees the receiver', async () => {
  const listener = jest.fn();
  const stop = locator.watchPosition(listener);
  await jest.advanceTimersByTimeAsync(0);

  native.ExpoLocation.fix({ accuracy: 900 });
  native.ExpoLocation.fix({ accuracy: 4 });
  stop();
  locator.watchPosition(listener)();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toMatchObject([[{ accuracyM: 900 }], [{ accuracyM: 4 }]]);
  expect(native.ExpoLocation.positionWatches.size).toBe(0);
});

it.each([
  [{ trueHeading: 94, magHeading: 90, accuracy: 3 }, 94, false],
  [{ trueHeading: -1, magHeading: 90, accuracy: 2 }, 90, false],
  [{ trueHeading: -3, magHeading: 1, accuracy: 1 }, 357, true],
])('reads the compass at %j as %i°', async (reading, degrees, rough) => {
  const listener = jest.fn();
  const stop = locator.watchHeading(listener);

  native.ExpoLocation.turn(reading);
  stop();
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith({ degrees, rough });
});
