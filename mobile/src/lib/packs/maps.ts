import { waypointsOf } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
import { readGpx } from '@cengia/core/tracks';
import { createStore } from 'zustand';

import { boundsAround } from '@/src/lib/map/framing';
import type { Connection } from '@/src/lib/services/connection';
import type { Bounds } from '@/src/lib/services/map';
import type { MapPacks } from '@/src/lib/services/mapPacks';
import { oneAtATime } from '@/src/utils/oneAtATime';

import type { PartStatus } from './inventory';
import { savedTrackSchema } from './persister';
import type { PackStore } from './store';

/** Room for the approach and the way down: in the Alps, over 2 km on every side. */
const MAP_MARGIN_DEGREES = 0.03;

export interface MapsHost {
  connection: Connection;
  mapPacks: MapPacks;
  store: PackStore;
}

interface MapActivity {
  running: boolean;
  /** The route whose map is on its way, and the share of it that has arrived. */
  fetching: { routeId: string; share: number } | null;
  /** A map was refused or broke off. Mapbox says why only in English, and in no fixed words. */
  failed: boolean;
}

/** Saves the maps of packs. They are large, so they take turns of their own and hold nothing up. */
export class SavedMaps {
  readonly activity = createStore<MapActivity>(() => ({
    running: false,
    fetching: null,
    failed: false,
  }));

  private turn = new AbortController();

  constructor(
    private readonly host: MapsHost,
    private readonly lacking: () => PartStatus[],
  ) {
    host.connection.subscribe(() => {
      if (!host.connection.isOnline()) this.breakOff();
    });
  }

  /** Removes the maps that no pack holds, and fetches those that are lacking. It never rejects. */
  readonly catchUp = oneAtATime(async () => {
    this.turn = new AbortController();
    const { signal } = this.turn;
    this.activity.setState({ running: true });

    try {
      await this.sweep();

      for (const wanted of this.lacking()) {
        if (this.host.connection.isOnline() && !signal.aborted) await this.save(wanted, signal);
      }

      this.activity.setState({ running: false, fetching: null, failed: false });
    } catch {
      this.activity.setState({ running: false, fetching: null, failed: !signal.aborted });
    }
  });

  breakOff(): void {
    this.turn.abort();
  }

  private async sweep(): Promise<void> {
    const { mapPacks, store } = this.host;

    for (const unheld of store.unheldParts().filter(({ part }) => part === 'map')) {
      if (mapPacks.available) await mapPacks.remove(unheld.subjectId);
      // The row goes last, so that a sweep that breaks off is finished by the next.
      await store.dropPart(unheld);
    }
  }

  private async areaOf(route: Route): Promise<Bounds> {
    const saved = await this.host.store.readPart({ subjectId: route.id, part: 'track' });
    const track = saved && readGpx(savedTrackSchema.parse(JSON.parse(saved.content)).text);
    const spots = [...waypointsOf(route), ...(track?.segments.flat() ?? [])];

    const [west, south, east, north] = boundsAround(spots, 0);
    const margin = MAP_MARGIN_DEGREES;

    return [west - margin, south - margin, east + margin, north + margin];
  }

  private async save({ route, part, edition }: PartStatus, signal: AbortSignal): Promise<void> {
    const { mapPacks, store } = this.host;
    const onProgress = (share: number): void =>
      this.activity.setState({ fetching: { routeId: route.id, share } });
    onProgress(0);

    const bytes = await mapPacks.save(route.id, await this.areaOf(route), { signal, onProgress });
    const savedAt = new Date().toISOString();

    await store.putPart({ subjectId: route.id, part, edition, bytes, savedAt, content: '' });
  }
}
