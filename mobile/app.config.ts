// Lets this file import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin } from 'expo/config-plugins';

import { withServerLinks } from './config/links';
import { nativeApp } from './config/nativeApp';
import { readReleaseSettings } from './config/settings';

/** Expo runs that library's plugin whenever any workspace has it. This takes its turn. */
const withoutDevClient = createRunOncePlugin((config) => config, 'expo-dev-client');

export default function release(): ExpoConfig {
  const settings = readReleaseSettings(process.env);
  const app = { ...nativeApp('assets'), extra: settings };

  return withoutDevClient(withServerLinks(app, settings.apiUrl), {});
}
