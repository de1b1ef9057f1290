import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';

import { FakeTasks } from '../../native/tasks';
import type { Platform } from '../bundles';
import { Display } from './display';
import { expoGlobal } from './expo';
import { Network } from './network';
import { ENGINE, nativeModules } from './reactNative';

/** Node has these, and the Hermes of a phone cannot be counted on to. */
const NOT_IN_HERMES = `
  Array.fromAsync Array.prototype.toSorted FinalizationRegistry Intl.DisplayNames
  Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat
  Intl.Segmenter Iterator SharedArrayBuffer WebAssembly console`;

const LOOK_EVERY_MS = 150;
const PATIENCE_MS = 60_000;

type Callable = Record<string, (...args: unknown[]) => void>;

interface Options {
  platform: Platform;
  apiUrl: string;
  /** Plays the browser from a sign-in's first page, and gives the address that it ends on. */
  browse: (page: string) => Promise<string>;
  onError: (error: unknown) => void;
}

/** Runs a phone's bundle in Node, over a pretend native side. */
export class Phone {
  readonly display = new Display();
  readonly tasks = new FakeTasks();

  private readonly network: Network;
  private readonly callable = new Map<string, () => Callable>();

  constructor(private readonly options: Options) {
    this.network = new Network(options.apiUrl, (event, details) => this.emit(event, details));
  }

  /** Draws nothing yet, as when the system starts the app for a background task. */
  load(filename: string): void {
    const context = createContext(this.globals());

    for (const name of NOT_IN_HERMES.trim().split(/\s+/)) runInContext(`delete ${name}`, context);
    runInContext(readFileSync(filename, 'utf8'), context, { filename });
  }

  show(): void {
    this.callable.get('AppRegistry')?.().runApplication?.('main', { rootTag: 1, fabric: true });
  }

  openLink(url: string): void {
    this.emit('url', { url });
  }

  async press(label: string): Promise<void> {
    const { display } = this;
    const button = await this.until(label, () =>
      display.views.findLast(({ props }) => props.accessibilityLabel === label),
    );

    display.send(button, 'topClick');
  }

  /** Waits until nothing more is fetched or drawn. */
  async settle(): Promise<void> {
    let seen = this.display.commits;

    await this.until('rest', () => {
      const drew = this.display.commits > seen;
      seen = this.display.commits;

      return !drew && this.network.inFlight === 0;
    });
  }

  async until<Found>(what: string, find: () => Found | undefined): Promise<Found> {
    for (let waited = 0; waited < PATIENCE_MS; waited += LOOK_EVERY_MS) {
      await sleep(LOOK_EVERY_MS);

      const found = find();
      if (found) return found;
    }

    throw new Error(`Waited in vain for ${what}. It shows: ${this.display.texts.slice(-20)}`);
  }

  private emit(event: string, details: unknown): void {
    this.callable.get('RCTDeviceEventEmitter')?.().emit?.(event, details);
  }

  private globals(): object {
    const { platform, apiUrl, browse, onError } = this.options;

    const ExpoWebBrowser = {
      openAuthSessionAsync: async (page: string) => ({ type: 'success', url: await browse(page) }),
      openBrowserAsync: async (page: string) => {
        void browse(page).then((url) => this.openLink(url));

        return { type: 'opened' };
      },
    };

    return {
      ...ENGINE,
      RN$registerCallableModule: (name: string, get: () => Callable) =>
        this.callable.set(name, get),
      // `console.error` comes this way too.
      RN$handleException(error: unknown) {
        onError(error);

        return true;
      },
      nativeFabricUIManager: this.display.manager,
      nativeModuleProxy: nativeModules({
        NativeDOMCxx: this.display.measures,
        Networking: this.network.modules[platform],
      }),
      expo: expoGlobal(platform, {
        ExponentConstants: {
          executionEnvironment: 'bare',
          manifest: { scheme: 'cengia', extra: { apiUrl, mapboxToken: 'pk.token' } },
        },
        ExpoBackgroundTask: this.tasks,
        ExpoTaskManager: this.tasks,
        ExpoWebBrowser,
      }),
    };
  }
}
