import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Cengia',
  slug: 'cengia',
  scheme: 'cengia',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  plugins: ['expo-router'],
  extra: {
    apiUrl: process.env.CENGIA_API_URL,
    mapboxToken: process.env.MAPBOX_TOKEN,
  },
};

export default config;
