import { offlineManager } from '@rnmapbox/maps';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { Bounds } from '@/src/lib/services/map';

import { createMapPacks } from './mapPacks';

const AREA: Bounds = [11.8, 46.5, 11.9, 46.6];

const mapPacks = createMapPacks('pk.token');

// All above the native module is the library's own JavaScript.
const native = {
  createPack: jest.fn(),
  deletePack: jest.fn(),
  getPacks: jest.fn(),
  getPackStatus: jest.fn(),
  pausePackDownload: jest.fn(),
  resumePackDownload: jest.fn(),
  resetDatabase: jest.fn(),
};
Object.assign(NativeModules.RNMBXOfflineModule as object, native);

/** Both platforms call a region complete whenever the two counts are equal. */
function status(done: number, required: number): object {
  return {
    state: done === required ? 'complete' : 'active',
    completedResourceCount: done,
    completedResourceSize: done * 1000,
    requiredResourceCount: required,
  };
}

function startSaving(area = AREA): { outcome: Promise<unknown>; shares: number[]; stop(): void } {
  const stopper = new AbortController();
  const shares: number[] = [];
  const outcome = mapPacks
    .save('tower', area, { signal: stopper.signal, onProgress: (share) => shares.push(share) })
    .catch((error: Error) => error.message);

  return { outcome, shares, stop: () => stopper.abort() };
}

async function announce(event: 'Progress' | 'Error', theme: string, news: object): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
  DeviceEventEmitter.emit(event, { payload: { name: `tower/${theme}`, ...news } });
  await jest.advanceTimersByTimeAsync(500);
}

async function saveWithNoEvents(area = AREA): Promise<unknown> {
  const { outcome } = startSaving(area);
  await jest.runAllTimersAsync();

  return outcome;
}

beforeEach(async () => {
  jest.useFakeTimers();
  for (const call of Object.values(native)) call.mockReset().mockResolvedValue(null);

  native.getPacks.mockResolvedValue([]);
  native.getPackStatus.mockRejectedValue(new Error('Tile region does not exist'));
  native.createPack.mockImplementation(async (options: unknown) => options);
  await offlineManager.resetDatabase();
});

afterEach(() => jest.useRealTimers());

it('saves an area in the day and the night style, and adds up what Mapbox measured', async () => {
  const { outcome, shares } = startSaving();

  await announce('Progress', 'light', status(0, 0));
  await announce('Progress', 'light', status(2, 4));
  await announce('Progress', 'light', status(4, 4));
  await announce('Progress', 'dark', status(1, 2));
  await announce('Progress', 'dark', status(2, 2));

  expect(await outcome).toBe(6000);
  expect(shares).toEqual([0.25, 0.75]);
  expect(native.createPack.mock.calls).toMatchObject([
    [{ styleURL: expect.stringContaining('outdoors') }],
    [{ styleURL: expect.stringContaining('dark') }],
  ]);
  expect(native.createPack.mock.lastCall[0].bounds).toMatch(/\[11.9,46.6].*\[11.8,46.5]/);
});

it('finishes when the tiles were there already, and Mapbox announces nothing', async () => {
  native.getPackStatus.mockResolvedValue(status(3, 3));

  expect(await saveWithNoEvents()).toBe(6000);
});

it('fails when Mapbox refuses, even if the download then cannot be paused', async () => {
  native.pausePackDownload.mockRejectedValue(new Error('Offline pack: already cancelled'));
  const { outcome } = startSaving();

  await announce('Error', 'light', { message: 'Tile count limit exceeded' });

  expect(await outcome).toBe('Tile count limit exceeded');
});

it('gives up on a download that has gone silent', async () => {
  native.getPackStatus.mockResolvedValue(status(1, 3));

  expect(await saveWithNoEvents()).toBe('The download of the map has stopped');
});

it('pauses when it is stopped, and goes on later with the same region', async () => {
  const { stop } = startSaving();
  await announce('Progress', 'light', status(1, 4));
  stop();
  await jest.advanceTimersByTimeAsync(500);

  expect(native.pausePackDownload.mock.calls).toEqual([['tower/light']]);

  native.getPackStatus.mockResolvedValue(status(4, 4));

  expect(await saveWithNoEvents()).toBe(8000);
  expect(native.resumePackDownload.mock.calls).toEqual([['tower/light']]);
  expect(native.deletePack).not.toHaveBeenCalled();
});

it('replaces an area whose bounds have changed', async () => {
  native.getPackStatus.mockResolvedValue(status(3, 3));
  await saveWithNoEvents();
  await saveWithNoEvents([11.7, 46.5, 11.9, 46.6]);

  expect(native.deletePack.mock.calls).toEqual([['tower/light'], ['tower/dark']]);
  expect(native.createPack).toHaveBeenCalledTimes(4);
});

it('removes both styles, also when Mapbox has deleted one before', async () => {
  native.getPackStatus.mockResolvedValue(status(3, 3));
  await saveWithNoEvents();
  native.deletePack.mockRejectedValueOnce(new Error('Pack: tower/light has already been deleted'));

  await mapPacks.remove('tower');

  expect(native.deletePack.mock.calls).toEqual([['tower/light'], ['tower/dark']]);
});

it('offers no maps in a build with no token', () => {
  expect(createMapPacks(undefined).available).toBe(false);
});
