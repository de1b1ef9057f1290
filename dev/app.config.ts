import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import app from '../mobile/app.config';

const config: ExpoConfig = {
  name: app.name,
  slug: app.slug,
  scheme: app.scheme,
  version: app.version,
  userInterfaceStyle: app.userInterfaceStyle,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
