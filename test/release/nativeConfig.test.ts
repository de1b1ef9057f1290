import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';

/** The app's config, with what its plugins would write into the native projects. */
async function introspect(apiUrl: string): Promise<ExpoConfig> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '../../mobile'),
      env: {
        PATH: process.env.PATH,
        CENGIA_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
      },
    },
  );

  return JSON.parse(stdout) as ExpoConfig;
}

let config: ExpoConfig;
let ios: { infoPlist: InfoPlist; entitlements: object };
let android: AndroidManifest['manifest'];

beforeAll(async () => {
  config = await introspect('https://cengia.example/');
  ios = config._internal?.modResults.ios;
  android = config._internal?.modResults.android.manifest.manifest;
});

it('refuses to build with no server, and names the setting', async () => {
  await expect(introspect('')).rejects.toThrow("CENGIA_API_URL must be the server's https address");
});

it('has one id in both stores, and knows its server', () => {
  expect(config).toMatchObject({
    ios: { bundleIdentifier: 'app.cengia.mobile' },
    android: { package: 'app.cengia.mobile' },
    extra: { apiUrl: 'https://cengia.example' },
  });
});

describe('on iOS', () => {
  const QUESTIONS = [
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never asked, but the App Store refuses an upload that links Core Motion without it.
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];

  it('has reasons for Face ID, location while in use, motion and photos, and no others', () => {
    const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(asked.sort()).toEqual(QUESTIONS);
  });

  it('may run the sync task in the background, and nothing else', () => {
    expect(ios.infoPlist).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('has the scene manifest without which iOS 27 stops it at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      'EXExpoAppSceneDelegate',
    );
  });

  it('declares the location that a suggested parking place sends', () => {
    expect(config.ios?.privacyManifests?.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
      }),
    );
  });

  it.each(QUESTIONS)('words %s in each language', (question) => {
    const locales = config.locales as Record<string, { ios: Record<string, string> }>;
    const texts = ['en', 'it', 'de'].map((language) => locales[language]?.ios[question]);

    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'it', 'de']);
    expect(ios.infoPlist[question]).toBe(texts[0]);
    expect(new Set(texts.filter(Boolean)).size).toBe(3);
  });

  it("opens its scheme and the server's links, and has no other entitlement", () => {
    const schemes = ios.infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(['cengia', 'app.cengia.mobile']);
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:cengia.example'],
    });
  });
});

describe('on Android', () => {
  function permissions(merge: 'remove' | undefined): string[] {
    return (android['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] === merge)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('asks for location, biometrics, the network and haptics, and for nothing else', () => {
    expect(permissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('lets no library add the camera, the microphone or the photo library', () => {
    expect(permissions('remove')).toEqual(
      expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO']),
    );
  });

  it('opens its scheme, and verified links to routes, lists, invites and the end of a sign-in', () => {
    const filters = android.application?.[0]?.activity?.[0]?.['intent-filter'] ?? [];
    const links = filters.flatMap(({ $, data = [] }) =>
      data.map((link) => ({ ...link.$, verified: $?.['android:autoVerify'] === 'true' })),
    );
    const server = { 'android:scheme': 'https', 'android:host': 'cengia.example', verified: true };

    expect(links).toEqual([
      { 'android:scheme': 'cengia', verified: false },
      { ...server, 'android:pathPrefix': '/route/' },
      { ...server, 'android:pathPrefix': '/massif/' },
      { ...server, 'android:pathPrefix': '/list/' },
      { ...server, 'android:pathPrefix': '/group/join/' },
      { ...server, 'android:pathPrefix': '/outing/join/' },
      { ...server, 'android:path': '/signed-in' },
    ]);
  });

  it("keeps the light accent at night, since the calendar's dialog stays white", () => {
    const { colors, colorsNight } = config._internal?.modResults.android;
    const accent = expect.objectContaining({ $: { name: 'datePicker_colorAccent' } });

    expect(colors.resources.color).toContainEqual(accent);
    expect(colorsNight.resources.color).not.toContainEqual(accent);
  });

  it("keeps the member's data out of backups and transfers", () => {
    expect(android.application?.[0]?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });
});
