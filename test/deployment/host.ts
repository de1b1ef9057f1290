import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Role } from '@cengia/core/members';
import { type Context, openAndMigrate } from '@cengia/server/context';
import { onTestFinished } from 'vitest';

import { signInByName } from '../../dev/server/accounts';
import { type CallApi, createClient, createHttp } from '../../mobile/src/lib/api/client';
import { installServer } from '../support/installServer';

const SETTINGS = {
  PUBLIC_URL: 'https://cengia.example',
  GOOGLE_CLIENT_ID: 'client-id',
  GOOGLE_CLIENT_SECRET: 'client-secret',
  OPERATOR_NAME: 'Test Operator',
  OPERATOR_EMAIL: 'operator@example.com',
  PORT: '0',
};

const run = promisify(execFile);

/** A command that first runs a line of shell, whose mounts no other process sees. */
export function withOwnMounts(mounts: string, ...command: string[]): [string, string[]] {
  const line = `${mounts} && exec "$@"`;

  return ['unshare', ['--map-root-user', '--mount', 'sh', '-c', line, 'sh', ...command]];
}

export interface RunningServer {
  url: string;
  process: ChildProcess;
  /** The exit code and the signal. */
  ended: Promise<unknown[]>;
  log: () => string;
  clientFor: (token: string) => CallApi;
}

/** A machine with the built server on it. */
export class Host {
  readonly folder = installServer();
  readonly dataDir = join(this.folder, 'data');
  /** A line of shell that mounts disks for the programs that are started from now on. */
  mounts?: string;

  /** It is removed when the running test ends. */
  static async install(): Promise<Host> {
    return new Host();
  }

  /** Rejects with what the server printed, if it ends before it listens. */
  async start(settings: NodeJS.ProcessEnv = {}): Promise<RunningServer> {
    const env = { ...SETTINGS, DATA_DIR: this.dataDir, ...settings };
    const server = spawn(...this.node('dist/main.js'), { cwd: this.folder, env });
    const ended = once(server, 'close');
    let log = '';

    onTestFinished(async () => {
      server.kill('SIGKILL');
      await ended;
    });

    const url = await new Promise<string>((resolve, reject) => {
      server.stderr.on('data', (text: Buffer) => (log += text));
      server.stdout.on('data', (text: Buffer) => {
        log += text;
        const address = /listening at (http[^"]+)"/.exec(log)?.[1];
        if (address) resolve(address);
      });

      void ended.then(([code]) => reject(new Error(`Exit ${code}: ${log}`)));
    });

    const clientFor = (token: string): CallApi => createClient(createHttp(url), () => token);

    return { url, process: server, ended, log: () => log, clientFor };
  }

  /** Gives what the command printed. */
  async admin(...args: string[]): Promise<string> {
    const options = { cwd: this.folder, env: { DATA_DIR: this.dataDir } };
    const { stdout } = await run(...this.node('dist/admin.js', ...args), options);

    return stdout.trim();
  }

  inDatabase<Result>(work: (ctx: Context) => Result): Result {
    const ctx = openAndMigrate(this.dataDir);

    try {
      return work(ctx);
    } finally {
      ctx.db.$client.close();
    }
  }

  /** The build has no way in but Google, so the session is put into its database. */
  signIn(name: string, role?: Role): string {
    return this.inDatabase((ctx) => signInByName(ctx, name, role).token);
  }

  private node(...args: string[]): [string, string[]] {
    return this.mounts
      ? withOwnMounts(this.mounts, process.execPath, ...args)
      : [process.execPath, args];
  }
}
