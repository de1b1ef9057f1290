import type { ExpoConfig } from 'expo/config';

import { defineText, LANGUAGES } from '../src/lib/i18n/text/define';

/** What iOS says when it asks. Android words its own questions. */
const reasons = defineText({
  en: {
    NSLocationWhenInUseUsageDescription:
      'Cengia uses your location to show you on the map, sort routes by distance and fill in the emergency card.',
    NSFaceIDUsageDescription: 'Cengia uses Face ID to unlock your account.',
    NSPhotoLibraryUsageDescription:
      'Cengia reads only the photos that you choose for a check-in or a route.',
    NSMotionUsageDescription:
      'Cengia does not read your motion or fitness activity. Its location library is able to, and Cengia works fully if you decline.',
  },
  it: {
    NSLocationWhenInUseUsageDescription:
      'Cengia usa la tua posizione per mostrarti sulla mappa, ordinare le ferrate per distanza e compilare la scheda di emergenza.',
    NSFaceIDUsageDescription: 'Cengia usa Face ID per sbloccare il tuo account.',
    NSPhotoLibraryUsageDescription:
      'Cengia legge solo le foto che scegli per una salita o una ferrata.',
    NSMotionUsageDescription:
      'Cengia non legge i tuoi dati di movimento e fitness. La sua libreria di localizzazione potrebbe farlo, e Cengia funziona anche se rifiuti.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Cengia nutzt deinen Standort, um dich auf der Karte zu zeigen, Steige nach Entfernung zu sortieren und die Notfallkarte auszufüllen.',
    NSFaceIDUsageDescription: 'Cengia nutzt Face ID, um dein Konto zu entsperren.',
    NSPhotoLibraryUsageDescription:
      'Cengia liest nur die Fotos, die du für eine Begehung oder einen Steig auswählst.',
    NSMotionUsageDescription:
      'Cengia liest keine Bewegungs- und Fitnessdaten. Die Ortungsbibliothek der App könnte es, und Cengia funktioniert auch, wenn du ablehnst.',
  },
});

export const translatedReasons = Object.fromEntries(
  LANGUAGES.map((language) => [language, { ios: reasons[language] }]),
);

const faceIDPermission = reasons.en.NSFaceIDUsageDescription;

/** Left to themselves, these ask for the camera, the microphone and constant location. */
export const permissionPlugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: reasons.en.NSLocationWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // Never asked. The library links Core Motion, and the App Store refuses that with no text.
      motionUsagePermission: reasons.en.NSMotionUsageDescription,
    },
  ],
  [
    'expo-image-picker',
    {
      photosPermission: reasons.en.NSPhotoLibraryUsageDescription,
      cameraPermission: false,
      microphonePermission: false,
    },
  ],
  ['expo-local-authentication', { faceIDPermission }],
  // Its backup rules keep the token, the databases and the photos from moving to a new phone.
  ['expo-secure-store', { faceIDPermission, configureAndroidBackup: true }],
];

/** Expo's template or a library would add these. The system's pickers need none of them. */
export const blockedPermissions = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);
