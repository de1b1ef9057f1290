import { meApi } from '@cengia/core/members';
import { AxiosError } from 'axios';
import { onTestFinished } from 'vitest';

import { Database } from '../../mobile/src/lib/db/database';
import { deviceMigrations } from '../../mobile/src/lib/db/migrations';
import { Preferences } from '../../mobile/src/lib/db/preferences';
import { type Runtime, wireUp } from '../../mobile/src/lib/wiring';
import { fakeMapPacks } from '../screens/fakes/mapPacks';
import { memorySecrets } from './memoryDevice';
import { type Answer, httpOver, type MemoryHost, memoryHostAt } from './memoryHost';
import type { TestMember } from './testServer';

/** The whole app but its screens, on storage from which it can be launched again and again. */
export class WiredPhone {
  readonly host: MemoryHost;
  readonly mapPacks = fakeMapPacks();
  /** The paths that it has asked for. */
  readonly asked: string[] = [];
  /** Can answer in the server's place, or throw for no answer. */
  interfere: (path: string) => Answer | undefined = () => undefined;

  private readonly secrets = memorySecrets();
  private running: Runtime | undefined;

  constructor(apiUrl: string) {
    const { http, ...host } = memoryHostAt(apiUrl);

    this.host = {
      ...host,
      http: httpOver(async ({ method, url = '', params, data, headers, responseType }) => {
        if (!host.connection.isOnline()) throw new AxiosError('No signal');
        this.asked.push(url);

        const request = { method, url, params, data, headers, responseType, validateStatus: null };
        const answer = this.interfere(url) ?? (await http.request(request));

        return { status: answer.status, data: answer.data };
      }),
    };
    onTestFinished(() => this.quit());
  }

  async launch({ online = true } = {}): Promise<Runtime> {
    await this.quit();
    const { host, mapPacks, secrets } = this;
    host.connection.setOnline(online);

    const device = await Database.open(await host.databases.open('device.db'), deviceMigrations);
    const preferences = await Preferences.load(device);
    this.running = await wireUp({ ...host, device, preferences, mapPacks, secrets });

    return this.running;
  }

  /** Launches, signs in and runs a round. */
  async signIn({ token, call }: TestMember): Promise<Runtime> {
    const app = await this.launch();

    await app.session.signIn({ token, user: await call(meApi.get, {}) });
    await app.refresh();

    return app;
  }

  private async quit(): Promise<void> {
    await this.running?.session.account?.close();
    this.running?.queries.clear();
  }
}
