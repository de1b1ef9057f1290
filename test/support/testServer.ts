import { mkdtempSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Role } from '@cengia/core/members';
import { openAndMigrate } from '@cengia/server/context';
import { DATABASE_FILE } from '@cengia/server/db/open';
import type { ServerOptions } from '@cengia/server/options';

import type { DemoData } from '../../dev/demo';
import { signInByName } from '../../dev/server/accounts';
import { type DevServer, startDevServer } from '../../dev/server/devServer';
import { type CallApi, createClient, createHttp } from '../../mobile/src/lib/api/client';

export interface TestMember {
  id: string;
  name: string;
  token: string;
  /** The app's own client, signed in. A refusal rejects with `{ status, code, message }`. */
  call: CallApi;
}

export interface TestServer extends DevServer {
  guest: CallApi;
  /** The same name is the same member. */
  member: (name: string, role?: Role) => TestMember;
  /** Stops the server's clock at an instant. */
  setTime: (instant: string) => void;
  stop: () => Promise<void>;
}

export type TestServerOptions = Partial<ServerOptions> & { demoData?: DemoData };

let emptyDatabase: Buffer | undefined;

/** The migrations take a third of a server's start, so each process runs them once. */
function putEmptyDatabase(dataDir: string, time: Date): void {
  const file = join(dataDir, DATABASE_FILE);

  if (emptyDatabase) {
    writeFileSync(file, emptyDatabase);
  } else {
    openAndMigrate(dataDir).db.$client.close();
    emptyDatabase = readFileSync(file);
  }

  // Or the server would take the test's own clock for one that has jumped.
  utimesSync(file, time, time);
}

/** The real server on a free loopback port, with the bare catalogue in a folder of its own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'cengia-test-'));
  let stoppedAt: Date | undefined;

  const now = (): Date => stoppedAt ?? new Date();
  if (!options.dataDir) putEmptyDatabase(dataDir, (options.now ?? now)());

  const server = await startDevServer({ dataDir, demoData: false, now, ...options });
  const http = createHttp(server.url);

  return {
    ...server,
    guest: createClient(http),
    member(name, role) {
      const { token, user } = signInByName(server.ctx, name, role);

      return { id: user.id, name, token, call: createClient(http, () => token) };
    },
    setTime(instant) {
      stoppedAt = new Date(instant);
    },
    async stop() {
      server.app.server.closeAllConnections();
      await server.app.close();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
