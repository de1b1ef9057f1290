import { join } from 'node:path';

import { palettes } from '@cengia/core/colours';
import { APP_ID, APP_SCHEME } from '@cengia/core/links';
import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { LANGUAGES } from '../src/lib/i18n/text/define';
import { blockedPermissions, permissionPlugins, translatedReasons } from './permissions';
import { privacyManifests } from './privacyManifest';

/** Both stores want a higher one with every upload. */
const BUILD_NUMBER = 1;

const { light, dark } = palettes;

/** What every build shares. `assets` is the way from the Expo project to mobile/assets. */
export function nativeApp(assets: string): ExpoConfig {
  const picture = (name: string): string => join(assets, `${name}.png`);

  return {
    name: 'Cengia',
    slug: 'cengia',
    scheme: APP_SCHEME,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: light.pine,
    icon: picture('icon'),
    experiments: { reactCompiler: true },
    locales: translatedReasons,

    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      icon: { light: picture('icon'), dark: picture('icon-dark'), tinted: picture('icon-tinted') },
      config: { usesNonExemptEncryption: false },
      privacyManifests,
    },

    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        backgroundColor: light.pine,
        foregroundImage: picture('adaptive-icon'),
        monochromeImage: picture('adaptive-icon-monochrome'),
      },
      // A new phone gets everything back from the server.
      allowBackup: false,
      blockedPermissions,
    },

    plugins: [
      // Built with Xcode 27, an app that has no scene manifest stops at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      'expo-router',
      'expo-background-task',
      'expo-font',
      'expo-image',
      'expo-sqlite',
      'expo-web-browser',
      '@rnmapbox/maps',
      ['expo-localization', { supportedLocales: LANGUAGES }],
      [
        'expo-splash-screen',
        {
          image: picture('splash'),
          imageWidth: 148,
          backgroundColor: light.paper,
          dark: { image: picture('splash-dark'), backgroundColor: dark.paper },
        },
      ],
      [
        '@react-native-community/datetimepicker',
        // The plugin's dialog is a light one in both themes.
        { android: { datePicker: { colorAccent: { light: light.pine } } } },
      ],
      ...permissionPlugins,
    ],
  };
}
