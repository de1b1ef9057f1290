import { randomUUID } from 'node:crypto';

import { meApi } from '@cengia/core/members';
import { onTestFinished } from 'vitest';

import { createHttp } from '../../mobile/src/lib/api/client';
import { Session } from '../../mobile/src/lib/auth/session';
import { Database } from '../../mobile/src/lib/db/database';
import { deviceMigrations } from '../../mobile/src/lib/db/migrations';
import { Preferences } from '../../mobile/src/lib/db/preferences';
import { memoryDatabases, memorySecrets, switchableConnection } from './memoryDevice';
import { memoryFiles } from './memoryFiles';
import type { TestServer } from './testServer';

/** The storage of one phone, on which a session can be launched again and again. */
export class SessionOnPhone {
  readonly connection = switchableConnection();
  readonly files = memoryFiles();
  readonly http;
  databases = memoryDatabases();

  private readonly secrets = memorySecrets();
  private running: Session | undefined;

  constructor(private server: TestServer) {
    this.http = createHttp(server.url);
    onTestFinished(() => this.running?.account?.close());
  }

  async launch(): Promise<Session> {
    await this.running?.account?.close();

    const { connection, databases, files, http } = this;
    const device = await Database.open(await databases.open('device.db'), deviceMigrations);
    const devicePreferences = await Preferences.load(device);
    const unheard = { onChange: async () => undefined, onDelivered: () => undefined };

    this.running = new Session(
      { connection, databases, devicePreferences, files, http, newId: randomUUID, ...unheard },
      this.secrets,
    );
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
    this.http.defaults.baseURL = server.url;
  }

  /** As on iOS, the keychain stays. */
  reinstall(): void {
    this.databases = memoryDatabases();
  }
}
