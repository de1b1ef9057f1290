import type { Spot } from '@cengia/core/search';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  LocationAccuracy,
  type LocationObject,
  type LocationObjectCoords,
  type LocationPermissionResponse,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { seaLevelAt } from './seaLevel';

/** Under a wall a fix may never come, and the library sets no limit of its own. */
const FIX_TIMEOUT_MS = 20_000;

export interface Position extends Spot {
  accuracyM: number | null;
  /** Above sea level. */
  altitudeM: number | null;
  takenAt: string;
}

export interface Whereabouts {
  /** The person has refused the permission. Not having been asked is no refusal. */
  denied: boolean;
  position: Position | null;
}

export const NOWHERE: Whereabouts = { denied: false, position: null };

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

function freshFix(): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);

    void getCurrentPositionAsync({ accuracy: LocationAccuracy.High })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

let refusedSinceLaunch = false;

async function askPermission(): Promise<LocationPermissionResponse> {
  const answer = await requestForegroundPermissionsAsync();
  refusedSinceLaunch = answer.status === PermissionStatus.DENIED;

  return answer;
}

function isDenied({ status, canAskAgain }: LocationPermissionResponse): boolean {
  // Android also says "denied" when an "Only this time" has run out.
  const mayHaveLapsed = Platform.OS === 'android' && canAskAgain && !refusedSinceLaunch;

  return status === PermissionStatus.DENIED && !mayHaveLapsed;
}

async function read(
  permission: () => Promise<LocationPermissionResponse>,
  fix: () => Promise<LocationObject | null>,
): Promise<Whereabouts> {
  try {
    const answer = await permission();
    const location = answer.granted ? await fix() : null;

    return {
      denied: isDenied(answer),
      position: location && toPosition(location),
    };
  } catch {
    // Location is switched off for the whole phone, or the receiver has given up.
    return NOWHERE;
  }
}

/** What the phone already knows. It shows no prompt, and does not start the receiver. */
export function recallWhereabouts(): Promise<Whereabouts> {
  return read(getForegroundPermissionsAsync, getLastKnownPositionAsync);
}

/** Asks for the permission if need be, and takes a new fix. */
export function findWhereabouts(): Promise<Whereabouts> {
  return read(askPermission, freshFix);
}

/** Whether location is switched on for the whole phone, whatever this app is allowed. */
export function isLocationOn(): Promise<boolean> {
  return hasServicesEnabledAsync();
}
