import { offlineManager } from '@rnmapbox/maps';
import { FakeMapboxOffline } from '@test/native/mapboxOffline';
import { NativeModules, Platform } from 'react-native';

import type { Bounds } from '@/src/lib/services/map';

import { createMapPacks } from './mapPacks';

const AREA: Bounds = [11.8, 46.5, 11.9, 46.6];
const STOPPED = 'The download of the map has stopped';

const mapPacks = createMapPacks('pk.token');
const onProgress = jest.fn();

let mapbox: FakeMapboxOffline;

/** Gives the size, or why it failed. */
function startSaving(area = AREA, { signal } = new AbortController()): Promise<number | string> {
  return mapPacks
    .save('tower', area, { signal, onProgress })
    .catch(({ message }: Error) => message);
}

/** Lets time pass until the outcome, and no longer. */
async function outcomeOf<Outcome>(saving: Promise<Outcome>): Promise<Outcome> {
  const ended = jest.fn();
  void saving.then(ended);
  while (ended.mock.calls.length === 0) await jest.advanceTimersByTimeAsync(500);

  return saving;
}

beforeEach(async () => {
  jest.useFakeTimers();
  onProgress.mockClear();

  mapbox = new FakeMapboxOffline(Platform.OS);
  Object.assign(NativeModules.RNMBXOfflineModule as object, mapbox.module);
  await offlineManager.resetDatabase();
});

afterEach(() => jest.clearAllTimers());

it('saves the close zooms of an area in both styles, and adds up what Mapbox measured', async () => {
  expect(await outcomeOf(startSaving())).toBe(8000);

  expect(onProgress.mock.calls.flat()).toEqual([0.125, 0.25, 0.625, 0.75]);
  expect([...mapbox.regions.values()]).toMatchObject([
    { styleURL: expect.stringContaining('outdoors'), minZoom: 11 },
    { styleURL: expect.stringContaining('dark'), minZoom: 11 },
  ]);
  expect(mapbox.regions.get('tower/dark')?.bounds).toMatch(/\[11.9,46.6].*\[11.8,46.5]/);
});

it('finishes when the tiles were there already, and Mapbox announces nothing', async () => {
  await outcomeOf(startSaving());

  expect(await outcomeOf(startSaving())).toBe(8000);
});

it.each([
  ['stays with a download that takes a minute a pack', 60_000, 8000],
  ['gives up on one that has gone silent', 600_000, STOPPED],
])('%s', async (_what, msAPack, outcome) => {
  mapbox.msAPack = msAPack;

  expect(await outcomeOf(startSaving())).toBe(outcome);
  expect(mapbox.running.size).toBe(0);
});

it('fails with the reason when Mapbox refuses', async () => {
  mapbox.refusals.tiles = 'Tile count limit exceeded';

  expect(await outcomeOf(startSaving())).toBe('Tile count limit exceeded');
});

it('is not ready before the style, its fonts and its sprites are', async () => {
  mapbox.msAStyle = 25_000;

  expect(await outcomeOf(startSaving())).toBe(8000);
  expect(mapbox.styles.size).toBe(2);
});

it('fails on iOS when the style breaks off after the tiles are in', async () => {
  Object.assign(mapbox, { msAStyle: 6000, refusals: { style: 'The connection was lost' } });

  expect(await outcomeOf(startSaving())).toBe(
    Platform.OS === 'ios' ? 'The connection was lost' : 8000,
  );
});

it('really stops on a slow link, and goes on at once from where it was', async () => {
  mapbox.msAPack = 5000;
  const stopper = new AbortController();
  setTimeout(() => stopper.abort(), 8000);

  // As when another route is saved or removed meanwhile.
  const restarted = startSaving(AREA, stopper).then(async (first) => ({
    first,
    running: mapbox.running.size,
    kept: mapbox.regions.get('tower/light'),
    second: await startSaving(),
  }));
  const { kept, ...outcomes } = await outcomeOf(restarted);

  expect(outcomes).toEqual({ first: STOPPED, running: 0, second: 8000 });
  expect(mapbox.regions.get('tower/light')).toBe(kept);
});

it('replaces an area whose bounds have changed', async () => {
  await outcomeOf(startSaving());
  await outcomeOf(startSaving([11.7, 46.5, 11.9, 46.6]));

  expect(mapbox.regions.get('tower/light')?.bounds).toContain('[11.7,46.5]');
});

it('removes both styles, also when Mapbox has deleted one before', async () => {
  await outcomeOf(startSaving());
  mapbox.regions.delete('tower/light');

  await mapPacks.remove('tower');

  expect(mapbox.regions.size).toBe(0);
});

it('offers no maps in a build with no token', () => {
  expect(createMapPacks(undefined).available).toBe(false);
});
