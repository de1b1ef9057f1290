// Lets this file import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin } from 'expo/config-plugins';

import { withServerLinks } from './config/links';
import { nativeApp } from './config/nativeApp';
import { readReleaseSettings } from './config/settings';

/** Expo runs these whenever any workspace has the library. */
const UNWANTED_PLUGINS = [
  'expo-dev-client',
  // It declares background fetch, which the app does not use.
  'expo-task-manager',
];

/** A plugin runs once, so this takes its turn. */
function withoutPlugin(app: ExpoConfig, name: string): ExpoConfig {
  return createRunOncePlugin((config) => config, name)(app, {});
}

export default function release(): ExpoConfig {
  const settings = readReleaseSettings(process.env);
  const app = { ...nativeApp('assets'), extra: settings };

  return UNWANTED_PLUGINS.reduce(withoutPlugin, withServerLinks(app, settings.apiUrl));
}
