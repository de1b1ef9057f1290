import { offlineManager } from '@rnmapbox/maps';

import { ZOOM_LIMITS } from '@/src/lib/map/framing';
import type { Bounds } from '@/src/lib/services/map';
import type { Transfer } from '@/src/lib/services/mapPacks';

/** Closer views are drawn from these tiles. */
const MAX_ZOOM = 14;
const LOOK_EVERY_MS = 500;
/** Two minutes of silence. */
const MOST_SILENT_LOOKS = 240;

interface Region {
  name: string;
  styleURL: string;
  bounds: Bounds;
}

type Handle = Awaited<ReturnType<typeof offlineManager.getPack>>;
type Status = Awaited<ReturnType<NonNullable<Handle>['status']>>;

/** What Mapbox has announced since the last look. */
interface Heard {
  status?: Status;
  error?: string;
}

/** Goes on with the region if it was begun for the same bounds, and else starts it afresh. */
async function begin({ name, styleURL, bounds }: Region, heard: Heard): Promise<Handle> {
  const onStatus = (_: unknown, status: Status): void => void (heard.status = status);
  const onError = (_: unknown, error: { message: string }): void =>
    void (heard.error = error.message);

  const area = bounds.join();
  const begun = await offlineManager.getPack(name);

  if (begun && (begun.metadata as { area?: string }).area === area) {
    await offlineManager.subscribe(name, onStatus, onError);
    await begun.resume();

    return begun;
  }

  const [west, south, east, north] = bounds;
  const options = { name, styleURL, minZoom: ZOOM_LIMITS.min, maxZoom: MAX_ZOOM };
  const northEast = [east, north];
  const southWest = [west, south];

  await offlineManager.deletePack(name);
  await offlineManager.createPack(
    { ...options, bounds: [northEast, southWest], metadata: { area } },
    onStatus,
    onError,
  );

  return offlineManager.getPack(name);
}

async function follow(handle: Handle, heard: Heard, transfer: Transfer): Promise<number> {
  for (let silentLooks = 0; silentLooks < MOST_SILENT_LOOKS; silentLooks++) {
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));

    if (heard.error !== undefined) throw new Error(heard.error);
    if (transfer.signal.aborted) break;

    const announced = heard.status;
    heard.status = undefined;
    if (announced) silentLooks = 0;

    // A region whose tiles are all there ends with no event. Asking fails until it is stored.
    const status = announced ?? (await handle?.status().catch(() => undefined));
    // Its `state` is no guide: it reads "complete" at 0 of 0, before the tiles are counted.
    if (!status?.requiredResourceCount) continue;

    const share = status.completedResourceCount / status.requiredResourceCount;
    if (share >= 1) return status.completedResourceSize;

    transfer.onProgress(share);
  }

  throw new Error('The download of the map has stopped');
}

/** Downloads one style of one area, and gives its size in bytes. */
export async function downloadRegion(region: Region, transfer: Transfer): Promise<number> {
  const heard: Heard = {};
  let handle: Handle;

  try {
    handle = await begin(region, heard);

    return await follow(handle, heard, transfer);
  } catch (error) {
    // Android refuses to pause a region once it has been asked for its status.
    await handle?.pause().catch(() => undefined);
    throw error;
  } finally {
    offlineManager.unsubscribe(region.name);
  }
}
