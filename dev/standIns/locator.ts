import type { LocationAccess, Locator, Position } from '@cengia/mobile/src/lib/services/locator';

import { type Stance, stanceOnWalk } from './walk';

const RECEIVER: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
const FIX_TIMEOUT_MS = 20_000;
const FIX_EVERY_MS = 500;

const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  prompt: 'unasked',
  denied: 'denied',
};

function fromBrowser({ coords, timestamp }: GeolocationPosition): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: coords.altitude,
    takenAt: new Date(timestamp).toISOString(),
  };
}

function fromWalk({ lat, lng, altitudeM }: Stance): Position {
  return { lat, lng, altitudeM, accuracyM: 6, takenAt: new Date().toISOString() };
}

function watchWalk(listener: (stance: Stance) => void): () => void {
  const timer = setInterval(() => {
    const stance = stanceOnWalk();
    if (stance) listener(stance);
  }, FIX_EVERY_MS);

  return () => clearInterval(timer);
}

async function access(): Promise<LocationAccess> {
  if (stanceOnWalk()) return 'granted';

  return ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

async function lastPosition(): Promise<Position | null> {
  const stance = stanceOnWalk();

  return stance && fromWalk(stance);
}

function askBrowser(): Promise<Position | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      (fix) => resolve(fromBrowser(fix)),
      () => resolve(null),
      { ...RECEIVER, timeout: FIX_TIMEOUT_MS },
    );
  });
}

/** Where the desk has put the phone, or else where the browser is. Only a walk has a heading. */
export const locator: Locator = {
  access,
  lastPosition,
  newPosition: async () => (await lastPosition()) ?? askBrowser(),

  async ask() {
    // A browser prompts only when it is asked for a position.
    if ((await access()) === 'unasked') await askBrowser();

    return (await access()) === 'granted' ? 'granted' : 'denied';
  },

  watchPosition(listener) {
    const stopWalk = watchWalk((stance) => listener(fromWalk(stance)));
    const watch = navigator.geolocation.watchPosition(
      (fix) => stanceOnWalk() ?? listener(fromBrowser(fix)),
      null,
      RECEIVER,
    );

    return () => {
      stopWalk();
      navigator.geolocation.clearWatch(watch);
    };
  },

  watchHeading: (listener) =>
    watchWalk(({ headingDeg }) => listener({ degrees: headingDeg, rough: false })),
};
