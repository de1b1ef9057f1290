import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { nativeApp } from '../mobile/config/nativeApp';

const { name, slug, scheme, version, userInterfaceStyle, experiments } =
  nativeApp('../mobile/assets');

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
