import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type { Connection } from '@/src/lib/services/connection';

import { watchConnection } from './connection';

// The library's own JavaScript runs, over a native side that the tests play.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };

  return jest.requireActual('@react-native-community/netinfo');
});

type Signal = 'good' | 'carries nothing' | 'none';

const probe = jest.fn();

/** Android's native side says whether a network leads anywhere. On iOS the library probes. */
function setSignal(signal: Signal): object {
  const state = {
    type: signal === 'none' ? 'none' : 'cellular',
    isConnected: signal !== 'none',
    ...(Platform.OS === 'android' && { isInternetReachable: signal === 'good' }),
  };

  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  probe.mockReturnValue(signal === 'good' ? Promise.resolve({ ok: true }) : new Promise(jest.fn()));

  return state;
}

async function announce(signal: Signal): Promise<void> {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', setSignal(signal));
  await jest.advanceTimersByTimeAsync(15_000);
}

async function launchWith(signal: Signal): Promise<Connection> {
  setSignal(signal);
  const connection = watchConnection('https://cengia.example');
  await jest.advanceTimersByTimeAsync(0);

  return connection;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  globalThis.fetch = probe;
});

it('tries the network before the phone has said anything', () => {
  setSignal('none');

  expect(watchConnection('https://cengia.example').isOnline()).toBe(true);
});

it('probes no server but ours', async () => {
  await launchWith('good');

  const addresses = new Set(probe.mock.calls.map(([address]) => address));
  expect([...addresses]).toEqual(Platform.OS === 'ios' ? ['https://cengia.example/health'] : []);
});

it('tells of airplane mode and of its end, once each', async () => {
  const connection = await launchWith('good');
  const heard: boolean[] = [];
  connection.subscribe(() => heard.push(connection.isOnline()));

  for (const signal of ['none', 'none', 'good', 'good'] as const) await announce(signal);

  expect(heard).toEqual([false, true]);
});

it('is offline on one bar that carries nothing', async () => {
  const connection = await launchWith('good');

  await announce('carries nothing');

  expect(connection.isOnline()).toBe(false);
});

it.each([500, 502, 503])('has a signal while the server answers %d', async (status) => {
  setSignal('good');
  probe.mockResolvedValue({ ok: false, status });

  const connection = watchConnection('https://cengia.example');
  await jest.advanceTimersByTimeAsync(0);

  expect(connection.isOnline()).toBe(true);
});

it('finds a signal that came back while the app was away', async () => {
  const connection = await launchWith('none');
  expect(connection.isOnline()).toBe(false);

  setSignal('good');
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(connection.isOnline()).toBe(true);
});
