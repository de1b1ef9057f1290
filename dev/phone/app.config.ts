import 'tsx/cjs';

import { APP_ID, APP_SCHEME } from '@cengia/core/links';
import type { ExpoConfig } from 'expo/config';

import { nativeApp } from '../../mobile/config/nativeApp';
import { mapboxToken } from '../../mobile/config/settings';
import { DEV_SCHEME } from './scheme';

const app = nativeApp('../../mobile/assets');

// With an id of its own, it installs beside the released app.
const id = `${APP_ID}.dev`;

const config: ExpoConfig = {
  ...app,
  name: 'Cengia Dev',
  scheme: [DEV_SCHEME, APP_SCHEME],
  ios: { ...app.ios, bundleIdentifier: id },
  android: { ...app.android, package: id },
  // A development build gets these from Metro each time that it loads.
  extra: {
    apiUrl: process.env.CENGIA_API_URL,
    mapboxToken: mapboxToken.parse(process.env.MAPBOX_TOKEN),
  },
};

export default config;
