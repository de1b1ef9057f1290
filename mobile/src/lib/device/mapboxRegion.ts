import { offlineManager } from '@rnmapbox/maps';
import { z } from 'zod';

import type { Bounds } from '@/src/lib/services/map';

/**
 * Mapbox stores zooms 0–5, 6–10 and 11–14 only as whole bands, so anything under 11 brings a square
 * of 430 km. Closer views are drawn from the tiles of 14.
 */
const ZOOMS = { minZoom: 11, maxZoom: 14 };

const countsSchema = z.object({
  requiredResourceCount: z.number(),
  completedResourceCount: z.number(),
  completedResourceSize: z.number(),
});

export type Counts = z.infer<typeof countsSchema>;

/** What `getPack` has read. Its `status()` would tell the same, but loses the way to cancel. */
const listedSchema = z.object({ pack: countsSchema });

type Handle = Awaited<ReturnType<typeof offlineManager.getPack>>;

/** One style of one area in Mapbox's store, with the library's quirks smoothed over. */
export class Region {
  /** Why Mapbox has given up. */
  failure: string | null = null;
  /** Loads that have ended because they were paused or replaced. */
  cancellations = 0;

  private handle: Handle;
  private announced: Counts | undefined;

  constructor(private readonly name: string) {}

  /** Goes on with the region if it was begun for the same area, and else starts it afresh. */
  async begin(styleURL: string, bounds: Bounds): Promise<void> {
    const [west, south, east, north] = bounds;
    const area = [...bounds, ZOOMS.minZoom].join();

    this.handle = await offlineManager.getPack(this.name);

    if ((this.handle?.metadata as { area?: string } | undefined)?.area === area) {
      await this.listen();

      return this.resume();
    }

    const northEast = [east, north];
    const southWest = [west, south];

    await this.remove();
    await offlineManager.createPack(
      { ...ZOOMS, name: this.name, styleURL, bounds: [northEast, southWest], metadata: { area } },
      this.onCounts,
      this.onError,
    );
    this.handle = await offlineManager.getPack(this.name);
  }

  /** Undefined until the region is stored. One whose tiles are all there ends with no event. */
  async counts(): Promise<Counts | undefined> {
    const { announced } = this;
    this.announced = undefined;

    return announced ?? listedSchema.safeParse(await offlineManager.getPack(this.name)).data?.pack;
  }

  async pause(): Promise<void> {
    // Android refuses to pause what is paused already.
    await this.handle?.pause().catch(() => undefined);
  }

  async resume(): Promise<void> {
    await this.handle?.resume();
  }

  async remove(): Promise<void> {
    await offlineManager.deletePack(this.name).catch((error: Error) => {
      // The library can go on listing a region that it has deleted, and then refuses to delete it.
      if (!error.message.includes('already been deleted')) throw error;
    });
  }

  stopListening(): void {
    offlineManager.unsubscribe(this.name);
  }

  private listen(): Promise<void> {
    return offlineManager.subscribe(this.name, this.onCounts, this.onError);
  }

  private readonly onCounts = (_: unknown, counts: Counts): void => {
    this.announced = counts;

    // The library now drops both listeners, even at 0 of 0 or while iOS still loads the style.
    if (counts.completedResourceCount === counts.requiredResourceCount) {
      void Promise.resolve().then(() => this.listen());
    }
  };

  private readonly onError = (_: unknown, { message }: { message: string }): void => {
    if (/cancel/i.test(message)) this.cancellations += 1;
    else this.failure = message;
  };
}
