import { meApi } from '@cengia/core/members';
import { onTestFinished } from 'vitest';

import { Session } from '../../mobile/src/lib/auth/session';
import { Database } from '../../mobile/src/lib/db/database';
import { deviceMigrations } from '../../mobile/src/lib/db/migrations';
import { Preferences } from '../../mobile/src/lib/db/preferences';
import { memoryDatabases, memorySecrets } from './memoryDevice';
import { type MemoryHost, memoryHostAt } from './memoryHost';
import type { TestServer } from './testServer';

/** The storage of one phone, on which a session can be launched again and again. */
export class SessionOnPhone {
  readonly host: MemoryHost;
  readonly secrets = memorySecrets();

  private running: Session | undefined;

  constructor(private server: TestServer) {
    this.host = memoryHostAt(server.url);
    onTestFinished(() => this.running?.account?.close());
  }

  async launch(): Promise<Session> {
    await this.running?.account?.close();

    const file = await this.host.databases.open('device.db');
    const devicePreferences = await Preferences.load(await Database.open(file, deviceMigrations));

    this.running = new Session({ ...this.host, devicePreferences }, this.secrets);
    await this.running.resume();

    return this.running;
  }

  /** Launches, and signs in. */
  async signIn(name: string): Promise<Session> {
    const session = await this.launch();
    const { token, call } = this.server.member(name);

    await session.signIn({ token, user: await call(meApi.get, {}) });
    await session.account?.sync.now();

    return session;
  }

  /** For a server that was started again, on another port. */
  useServer(server: TestServer): void {
    this.server = server;
    this.host.http.defaults.baseURL = server.url;
  }

  /** As on iOS, the keychain stays. */
  reinstall(): void {
    this.host.databases = memoryDatabases();
  }
}
