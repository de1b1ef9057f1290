import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SignIn } from '@cengia/core/auth';
import { type Change, STAMP_HEADER, syncApi } from '@cengia/core/sync';
import { backupName, backupsFolder } from '@cengia/server/backupFolders';
import { openSession } from '@cengia/server/features/auth/sessions';
import { readJournal } from '@cengia/server/journal';
import { latestRun } from '@cengia/server/records/sequence';
import { catchUp, resume } from '@cengia/server/recovery/catchUp';
import type { Server } from '@cengia/server/server';
import axios from 'axios';

import { startDevServer } from '../../dev/server/devServer';
import { type CallApi, createClient } from '../../mobile/src/lib/api/client';
import { httpOver, type Wire } from '../support/memoryHost';
import { photosProcessed } from '../support/photos';

/** The last day of a week and of a month, so that histories run into the next of each. */
const START = Date.parse('2025-08-31T06:00:00Z');

/** The real server, called in process. One serves many histories, each rolled back at its end. */
export class SimulatedServer {
  private constructor(
    private readonly app: Server['app'],
    readonly ctx: Server['ctx'],
    readonly clock: { now: number },
  ) {}

  static async start(): Promise<SimulatedServer> {
    const dataDir = mkdtempSync(join(tmpdir(), 'cengia-simulation-'));
    const clock = { now: START };
    const now = (): Date => new Date(clock.now);
    const { app, ctx } = await startDevServer({ dataDir, demoData: false, now });

    return new SimulatedServer(app, ctx, clock);
  }

  readonly answer: Wire = async (request) => {
    const isUpload = request.data instanceof FormData;
    const { 'Content-Type': type, ...headers } = request.headers.toJSON(true);

    const response = await this.app.inject({
      method: request.method as 'get',
      url: axios.getUri(request),
      headers: { ...headers, ...(request.data && { 'Content-Type': type }) },
      payload: request.data,
    });

    // Work in the background would make a history depend on the machine's speed.
    if (isUpload) await photosProcessed(this);

    const replied = { [STAMP_HEADER]: String(response.headers[STAMP_HEADER] ?? '') };

    return { status: response.statusCode, data: response.json(), headers: replied };
  };

  signIn(name: string): SignIn {
    return openSession(this.ctx, { provider: 'google', subject: name, name });
  }

  /** A member's client on a line that never fails. */
  lineFor(name: string): CallApi {
    const { token } = this.signIn(name);

    return createClient(httpOver(this.answer), () => token);
  }

  async recordsOf(name: string): Promise<Change[]> {
    const { items } = await this.lineFor(name)(syncApi.pull, { query: {} });

    return items.filter(({ record }) => record !== null);
  }

  async undoAfter(history: () => Promise<void>): Promise<void> {
    this.clock.now = START;
    this.ctx.db.$client.exec('BEGIN');

    try {
      await history();
    } finally {
      this.ctx.db.$client.exec('ROLLBACK');
    }
  }

  backUp(): void {
    this.ctx.db.$client.exec('SAVEPOINT backup');
    this.emptyJournal();
  }

  restore(): void {
    const { ctx } = this;
    ctx.db.$client.exec('ROLLBACK TO backup');

    const withdrawals = readJournal([backupsFolder(ctx.dataDir)], latestRun(ctx).last);
    catchUp(ctx, { withdrawals, isDeleted: () => false });
    resume(ctx);
  }

  /** As when a host puts its snapshot of the whole folder back, and tells no one. */
  rollBack(): void {
    this.ctx.db.$client.exec('ROLLBACK TO backup');
    this.emptyJournal();

    resume(this.ctx);
  }

  async stop(): Promise<void> {
    await this.app.close();
    rmSync(this.ctx.dataDir, { recursive: true });
  }

  private emptyJournal(): void {
    const backups = backupsFolder(this.ctx.dataDir);

    rmSync(backups, { recursive: true, force: true });
    mkdirSync(join(backups, backupName(this.ctx.now())), { recursive: true });
  }
}
