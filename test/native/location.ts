import { codedError, FakeModule } from './module';

type Status = 'undetermined' | 'granted' | 'denied';

interface Options {
  distanceInterval?: number;
  mayShowUserSettingsDialog?: boolean;
}

const ON_THE_WALL = { latitude: 46.543, longitude: 11.82494, altitude: 2585 };

/** LocationModule.swift and LocationModule.kt. */
export class FakeLocation extends FakeModule {
  permission: Status = 'undetermined';
  answerToPrompt: Status = 'granted';
  prompts = 0;
  switchedOn = true;
  /** Android's Location Accuracy. Its owner declines Google's offer to switch it on. */
  googleAccuracy = true;

  readonly positionWatches = new Map<number, Options>();
  readonly headingWatches = new Set<number>();

  private lastFix: object | null = null;
  private waiting: ((fix: object) => void)[] = [];

  constructor(private readonly platform: string) {
    super();
  }

  /** The receiver gets a fix. All are within a few metres of each other. */
  fix(coords: object = {}): void {
    const location = {
      timestamp: Date.now(),
      coords: { ...ON_THE_WALL, accuracy: 5, altitudeAccuracy: 9, ...coords },
    };

    for (const [watchId, { distanceInterval = 50 }] of this.positionWatches) {
      const tooNear = this.platform === 'android' && this.lastFix && distanceInterval > 0;
      if (!tooNear) this.emit('Expo.locationChanged', { watchId, location });
    }
    for (const resolve of this.waiting.splice(0)) resolve(location);
    this.lastFix = location;
  }

  turn(heading: object): void {
    for (const watchId of this.headingWatches) {
      this.emit('Expo.headingChanged', { watchId, heading });
    }
  }

  async hasServicesEnabledAsync(): Promise<boolean> {
    return this.switchedOn;
  }

  async getForegroundPermissionsAsync(): Promise<Record<string, unknown>> {
    const status = this.platform === 'ios' && !this.switchedOn ? 'denied' : this.permission;
    const canAskAgain = this.platform === 'android' || status !== 'denied';

    return { status, canAskAgain, granted: status === 'granted' };
  }

  requestForegroundPermissionsAsync(): Promise<object> {
    if (this.permission === 'undetermined') {
      this.prompts += 1;
      this.permission = this.answerToPrompt;
    }

    return this.getForegroundPermissionsAsync();
  }

  async getLastKnownPositionAsync(): Promise<object | null> {
    await this.requirePermission();

    return this.lastFix;
  }

  async getCurrentPositionAsync(options: Options): Promise<object> {
    await this.startReceiver(options);

    return new Promise((resolve) => this.waiting.push(resolve));
  }

  async watchPositionImplAsync(watchId: number, options: Options): Promise<void> {
    await this.startReceiver(options);
    this.positionWatches.set(watchId, options);
  }

  async watchDeviceHeading(watchId: number): Promise<void> {
    this.headingWatches.add(watchId);
  }

  async removeWatchAsync(watchId: number): Promise<void> {
    this.positionWatches.delete(watchId);
    this.headingWatches.delete(watchId);
  }

  private async requirePermission(): Promise<void> {
    const { granted } = await this.getForegroundPermissionsAsync();
    if (!granted) throw codedError('ERR_LOCATION_UNAUTHORIZED', 'Not authorized');
  }

  private async startReceiver({ mayShowUserSettingsDialog = true }: Options): Promise<void> {
    await this.requirePermission();

    if (this.platform === 'android' && !this.googleAccuracy && mayShowUserSettingsDialog) {
      throw codedError('ERR_LOCATION_SETTINGS_UNSATISFIED', 'Unsatisfied device settings');
    }
  }
}
