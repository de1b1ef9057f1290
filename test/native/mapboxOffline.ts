import { DeviceEventEmitter } from 'react-native';

const TILE_PACKS = 4;
const BYTES_A_PACK = 1000;

interface Options {
  styleURL: string;
  minZoom: number;
  bounds: string;
  metadata: string;
}

interface Stored extends Options {
  done: number;
}

type Cancel = () => void;

function countsOf(done: number, required = TILE_PACKS): object {
  return {
    // Both platforms call a region complete whenever the two counts are equal.
    state: done === required ? 'Complete' : 'Active',
    requiredResourceCount: required,
    completedResourceCount: done,
    completedResourceSize: done * BYTES_A_PACK,
  };
}

function announce(event: 'Progress' | 'Error', name: string, news: object): void {
  DeviceEventEmitter.emit(event, { payload: { name, ...news } });
}

/** RNMBXOfflineModule.swift and .kt, over a tile store that downloads by the clock. */
export class FakeMapboxOffline {
  msAPack = 700;
  msAStyle = 300;
  /** Why the tiles, or the style, fail to come. */
  refusals: { tiles?: string; style?: string } = {};

  readonly regions = new Map<string, Stored>();
  readonly styles = new Set<string>();
  /** The store's own downloads, by region or style. */
  readonly running = new Map<string, Cancel>();

  /** The module's handles on them. */
  private readonly handles = new Map<string, Cancel[]>();

  constructor(private readonly platform: string) {}

  readonly module = {
    createPack: async (options: Options): Promise<Options> => {
      const { name } = JSON.parse(options.metadata);
      this.regions.set(name, { ...options, done: 0 });
      this.startLoading(name);

      return options;
    },
    getPacks: async (): Promise<object[]> =>
      [...this.regions.values()].map((region) => ({ ...region, ...countsOf(region.done) })),
    getPackStatus: async (name: string): Promise<object> => {
      this.handles.delete(name);

      return countsOf(this.regions.get(name)?.done ?? 0);
    },
    resumePackDownload: async (name: string): Promise<void> => this.startLoading(name),
    pausePackDownload: async (name: string): Promise<void> => {
      const handles = this.handles.get(name);
      if (!handles && this.platform === 'android') throw new Error(`${name} already cancelled`);

      handles?.forEach((cancel) => cancel());
      this.handles.delete(name);
    },
    deletePack: async (name: string): Promise<void> => {
      if (!this.regions.delete(name)) throw new Error(`Pack: ${name} has already been deleted`);
    },
    resetDatabase: async (): Promise<void> => this.regions.clear(),
  };

  private startLoading(name: string): void {
    const region = this.regions.get(name) as Stored;

    const style = (): boolean => Boolean(this.styles.add(region.styleURL));
    const tiles = (): boolean => {
      if (region.done < TILE_PACKS) announce('Progress', name, countsOf(++region.done));

      return region.done === TILE_PACKS;
    };

    const handles = [this.load(name, name, this.msAPack, this.refusals.tiles ?? tiles)];
    if (region.done < TILE_PACKS) setTimeout(() => announce('Progress', name, countsOf(0, 0)), 10);

    if (this.platform === 'android') style();
    else
      handles.push(this.load(name, region.styleURL, this.msAStyle, this.refusals.style ?? style));

    this.handles.set(name, handles);
  }

  /** Takes steps until one is the last, or fails. It cancels an earlier load of the same thing. */
  private load(name: string, key: string, ms: number, step: string | (() => boolean)): Cancel {
    const end = (message?: string): void => {
      if (this.running.get(key) !== cancel) return;

      clearInterval(timer);
      this.running.delete(key);
      if (message) setTimeout(() => announce('Error', name, { message }), 5);
    };
    const cancel = (): void => end('Loading request canceled');
    const timer = setInterval(() => {
      if (typeof step === 'string') end(step);
      else if (step()) end();
    }, ms);

    this.running.get(key)?.();
    this.running.set(key, cancel);

    return cancel;
  }
}
