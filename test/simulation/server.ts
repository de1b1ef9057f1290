import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SignIn } from '@cengia/core/auth';
import { openSession } from '@cengia/server/features/auth/sessions';
import { startEpoch } from '@cengia/server/features/sync/changes';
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

    return { status: response.statusCode, data: response.json() };
  };

  signIn(name: string): SignIn {
    return openSession(this.ctx, { provider: 'google', subject: name, name });
  }

  /** A member's client on a line that never fails. */
  lineFor(name: string): CallApi {
    const { token } = this.signIn(name);

    return createClient(httpOver(this.answer), () => token);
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
  }

  restore(): void {
    this.ctx.db.$client.exec('ROLLBACK TO backup');
    startEpoch(this.ctx);
  }

  async stop(): Promise<void> {
    await this.app.close();
    rmSync(this.ctx.dataDir, { recursive: true });
  }
}
