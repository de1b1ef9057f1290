import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  LocationAccuracy,
  type LocationHeadingObject,
  type LocationObject,
  type LocationObjectCoords,
  type LocationOptions,
  type LocationPermissionResponse,
  type LocationSubscription,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
  watchPositionAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import type { Heading, LocationAccess, Locator, Position } from '@/src/lib/services/locator';

import { seaLevelAt } from './seaLevel';

/** Under a wall a fix may never come, and the library sets no limit of its own. */
const FIX_TIMEOUT_MS = 20_000;

const RECEIVER: LocationOptions = {
  accuracy: LocationAccuracy.High,
  // Android would otherwise say nothing until the phone has moved 50 m.
  distanceInterval: 0,
  // Declining Google's Location Accuracy dialog fails the request, although GPS alone would do.
  mayShowUserSettingsDialog: false,
};

/** Both platforms give this for true north until they have a position. */
const NO_TRUE_HEADING = -1;

function altitudeOf(coords: LocationObjectCoords): number | null {
  const { latitude: lat, longitude: lng, altitude, altitudeAccuracy } = coords;

  // With no height, Android reports a zero and iOS a negative accuracy.
  if (!altitude || (altitudeAccuracy ?? 0) < 0) return null;

  // Android measures from the WGS 84 ellipsoid, which in the Alps lies 50 m under sea level.
  return Platform.OS === 'android' ? altitude - seaLevelAt({ lat, lng }) : altitude;
}

function toPosition({ coords, timestamp }: LocationObject): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: altitudeOf(coords),
    takenAt: new Date(timestamp).toISOString(),
  };
}

function toHeading({ trueHeading, magHeading, accuracy }: LocationHeadingObject): Heading {
  const degrees = trueHeading === NO_TRUE_HEADING ? magHeading : trueHeading;

  // Android goes below zero where the declination is west. Its accuracy runs from 0 to 3.
  return { degrees: (degrees + 360) % 360, rough: accuracy < 2 };
}

/** The library rejects when location is not allowed or switched off, or the receiver gives up. */
async function positionFrom(fix: Promise<LocationObject | null>): Promise<Position | null> {
  const location = await fix.catch(() => null);

  return location && toPosition(location);
}

function newFix(): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);

    void getCurrentPositionAsync(RECEIVER)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** The way to stop a watch, even one that is still starting or has failed to. */
function stopperOf(starting: Promise<LocationSubscription>): () => void {
  const started = starting.catch(() => null);

  return () => void started.then((watch) => watch?.remove());
}

let refusedSinceLaunch = false;

async function accessBy(answer: LocationPermissionResponse): Promise<LocationAccess> {
  // Asked first, since iOS also reports a denial when location is off for the whole phone.
  if (!(await hasServicesEnabledAsync())) return 'switchedOff';
  if (answer.granted) return 'granted';

  // Android also says "denied" when an "Only this time" has run out.
  const mayHaveLapsed = Platform.OS === 'android' && answer.canAskAgain && !refusedSinceLaunch;

  return answer.status === PermissionStatus.DENIED && !mayHaveLapsed ? 'denied' : 'unasked';
}

function accessFrom(answer: Promise<LocationPermissionResponse>): Promise<LocationAccess> {
  return answer.then(accessBy).catch(() => 'unasked');
}

async function askPermission(): Promise<LocationPermissionResponse> {
  const answer = await requestForegroundPermissionsAsync();
  refusedSinceLaunch = answer.status === PermissionStatus.DENIED;

  return answer;
}

export const locator: Locator = {
  access: () => accessFrom(getForegroundPermissionsAsync()),
  ask: () => accessFrom(askPermission()),
  lastPosition: () => positionFrom(getLastKnownPositionAsync()),
  newPosition: () => positionFrom(newFix()),
  watchPosition: (listener) =>
    stopperOf(watchPositionAsync(RECEIVER, (fix) => listener(toPosition(fix)))),
  watchHeading: (listener) =>
    stopperOf(watchHeadingAsync((reading) => listener(toHeading(reading)))),
};
