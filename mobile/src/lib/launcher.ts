import { CREDENTIALS_KEY } from './auth/credentials';
import { WatchedDatabases } from './db/watchedDatabases';
import { openRuntime, type Runtime } from './runtime';
import type { Services } from './services';

/** Opens the runtime once, however often the error screen mounts the app again. */
class Launcher {
  readonly databases: WatchedDatabases;

  private opening: Promise<Runtime> | null = null;

  constructor(private readonly services: Services) {
    this.databases = new WatchedDatabases(services.databases);
  }

  launch(): Promise<Runtime> {
    this.databases.damaged.setState(null);
    this.opening ??= this.open();

    return this.opening;
  }

  /** Gives up a damaged database, for the next launch to make a new one. */
  async repair(): Promise<void> {
    await (await this.opening)?.session.account?.close();
    this.opening = null;

    // The file may have held the setting of the lock, which must not fall open.
    await this.services.secrets.remove(CREDENTIALS_KEY);
    await this.databases.removeDamaged();
  }

  private async open(): Promise<Runtime> {
    try {
      return await openRuntime({ ...this.services, databases: this.databases });
    } catch (error) {
      this.opening = null;
      throw error;
    }
  }
}

const launchers = new WeakMap<Services, Launcher>();

export function launcherOf(services: Services): Launcher {
  const launcher = launchers.get(services) ?? new Launcher(services);
  launchers.set(services, launcher);

  return launcher;
}
