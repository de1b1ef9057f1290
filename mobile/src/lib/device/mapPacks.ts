import { Platform } from 'react-native';

import type { Bounds } from '@/src/lib/services/map';
import type { MapPacks, Transfer } from '@/src/lib/services/mapPacks';

import { Region } from './mapboxRegion';
import { MAPBOX_STYLES } from './mapboxView';

/** A phone can turn dark on the way down, so every area is kept in both styles. */
const STYLES = Object.entries(MAPBOX_STYLES);

/** Counted in waits and not by the clock, which runs on while the app is suspended. */
const MOST_IDLE_SECONDS = 120;

function stopped(): Error {
  return new Error('The download of the map has stopped');
}

async function wait(seconds: number, region: Region, signal: AbortSignal): Promise<void> {
  for (let second = 0; second < seconds; second++) {
    await new Promise((resolve) => setTimeout(resolve, 1000));

    if (region.failure !== null) throw new Error(region.failure);
    if (signal.aborted) throw stopped();
  }
}

/** Gives their size in bytes. */
async function awaitTiles(region: Region, { signal, onProgress }: Transfer): Promise<number> {
  let bytes = 0;

  for (let idleSeconds = 0; idleSeconds < MOST_IDLE_SECONDS; idleSeconds++) {
    await wait(1, region, signal);

    const counts = await region.counts();
    if (!counts?.requiredResourceCount) continue;

    if (counts.completedResourceSize > bytes) idleSeconds = 0;
    bytes = Math.max(bytes, counts.completedResourceSize);

    const share = counts.completedResourceCount / counts.requiredResourceCount;
    if (share >= 1) return bytes;

    onProgress(share);
  }

  throw stopped();
}

/**
 * iOS loads the style, fonts and sprites apart from the tiles, and tells only of their failure. So a
 * pause is the question: it cancels them, audibly, only if they are still on their way.
 */
async function awaitStyle(region: Region, signal: AbortSignal): Promise<void> {
  for (let seconds = 4; seconds < 2 * MOST_IDLE_SECONDS; seconds *= 2) {
    const { cancellations } = region;

    await region.pause();
    await wait(1, region, signal);
    if (region.cancellations === cancellations) return;

    await region.resume();
    await wait(seconds, region, signal);
  }

  throw stopped();
}

async function download(
  region: Region,
  { styleURL, bounds }: { styleURL: string; bounds: Bounds },
  transfer: Transfer,
): Promise<number> {
  try {
    await region.begin(styleURL, bounds);

    const bytes = await awaitTiles(region, transfer);
    if (Platform.OS === 'ios') await awaitStyle(region, transfer.signal);

    return bytes;
  } catch (error) {
    await region.pause();
    throw error;
  } finally {
    region.stopListening();
  }
}

export function createMapPacks(token: string | undefined): MapPacks {
  return {
    available: Boolean(token),

    async save(name, bounds, { signal, onProgress }) {
      let bytes = 0;

      for (const [index, [theme, styleURL]] of STYLES.entries()) {
        bytes += await download(
          new Region(`${name}/${theme}`),
          { styleURL, bounds },
          { signal, onProgress: (share) => onProgress((index + share) / STYLES.length) },
        );
      }

      return bytes;
    },

    async remove(name) {
      for (const [theme] of STYLES) await new Region(`${name}/${theme}`).remove();
    },
  };
}
