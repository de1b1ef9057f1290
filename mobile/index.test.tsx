import '@test/native';
import './index';

import { setAccessToken } from '@rnmapbox/maps';
import { QueryClient } from '@tanstack/react-query';
import { receiveLink } from '@test/native/app';
import { cleanupAsync, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import { createElement } from 'react';
import { Linking } from 'react-native';

import { realServices } from './src/lib/device';

// Only what Metro or the native side would provide is played here. The services are the real ones.
jest.mock('./src/screens', () => ({
  screens: jest.requireActual('expo-router/internal/testing').requireContext(`${__dirname}/app`),
}));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-sqlite', () => jest.requireActual('@test/release/expoSqlite'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    expoConfig: {
      scheme: 'cengia',
      extra: { apiUrl: 'https://cengia.example', mapboxToken: 'pk.token' },
    },
  },
}));

// The phone is in airplane mode.
jest.mock('@react-native-community/netinfo', () => ({
  ...jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
  addEventListener: (listener: (state: object) => void) => listener({ isConnected: false }),
}));
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = () => Promise.reject(new axios.AxiosError('Network Error'));

  return axios;
});

const [Cengia] = jest.mocked(registerRootComponent).mock.lastCall ?? [];
const ROUTE = { path: 'route/it-50-del-clap', name: 'Ferrata dei 50 del Clap' };

const mountCache = jest.spyOn(QueryClient.prototype, 'mount');

// A query that no screen shows has a timer of five minutes, which would keep Jest's worker alive.
afterAll(async () => {
  await cleanupAsync();
  for (const cache of mountCache.mock.contexts as QueryClient[]) cache.clear();
});

async function launchFrom(link: string | null): Promise<void> {
  jest.mocked(getLinkingURL).mockReturnValue(link);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);

  if (!Cengia) throw new Error('The entry registered no root component');
  await renderAsync(createElement(Cengia));
}

it('starts Mapbox, and returns from Google, by the settings of the build', () => {
  expect(setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(realServices().signInReturnUrl).toBe('cengia://signed-in');
});

it('opens from either form of link, and shows no screen for the return from Google', async () => {
  await launchFrom(`https://cengia.example/${ROUTE.path}?utm_source=chat`);
  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  fireEvent.press(await screen.findByRole('button', { name: /guest/ }));
  expect(await screen.findByRole('heading', { name: ROUTE.name })).toBeOnTheScreen();

  receiveLink('https://cengia.example/signed-in?code=a&state=b');
  receiveLink('cengia://route/it-agostino-bellotti');
  await screen.findByRole('heading', { name: 'Ferrata Agostino Bellotti' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByRole('heading', { name: ROUTE.name })).toBeOnTheScreen();

  // Android can end the app while the browser is in front.
  await screen.unmountAsync();
  await launchFrom('cengia://signed-in?code=a&state=b');
  expect(await screen.findByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
});
