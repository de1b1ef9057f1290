import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { shiftDay } from '@cengia/core/days';
import { photoApi } from '@cengia/core/photos';
import { requireRoute } from '@cengia/server/features/routes/queries';
import { checkIns } from '@cengia/server/tables/checkins';
import { photos } from '@cengia/server/tables/photos';
import sharp from 'sharp';
import { expect } from 'vitest';

import type { CallApi } from '../../mobile/src/lib/api/client';
import type { ApiError } from '../../mobile/src/lib/api/errors';
import { aCheckIn, TRIDENTINA } from '../support/factories';
import { sharePhoto } from '../support/photos';
import type { Host, RunningServer } from './host';

const ALLOWANCE_SPENT = ['day_full', 'photo_quota', 'too_many_requests'];

/** Members who write as fast as the server answers, and remember what it acknowledged. */
export class Load {
  /** The ids of check-ins, and of the photos that were not deleted again. */
  readonly acknowledged: string[] = [];

  constructor(private readonly host: Host) {}

  /** Kills the server in the middle of the writes, once `meanwhile` is done. */
  async runDuring<Result>(
    server: RunningServer,
    meanwhile: () => Promise<Result>,
  ): Promise<Result> {
    const newMember = (): CallApi => server.clientFor(this.host.signIn(randomUUID()));
    const enough = this.acknowledged.length + 20;

    const writers = [this.checkIn, this.checkIn, this.sharePhotos].map(async (write) => {
      let call = newMember();

      while (!server.process.killed) {
        await write(call).catch((error: ApiError) => {
          if (ALLOWANCE_SPENT.includes(error.code)) call = newMember();
          else if (!server.process.killed) throw error;
        });
      }
    });

    try {
      await expect
        .poll(() => this.acknowledged.length, { timeout: 30_000 })
        .toBeGreaterThan(enough);

      return await meanwhile();
    } finally {
      server.process.kill('SIGKILL');
      await Promise.all([server.ended, ...writers]);
    }
  }

  private readonly checkIn = async (call: CallApi): Promise<void> => {
    const body = aCheckIn({ date: shiftDay('2026-08-01', -(this.acknowledged.length % 1000)) });
    this.acknowledged.push((await call(checkInApi.create, { body })).id);
  };

  private readonly sharePhotos = async (call: CallApi): Promise<void> => {
    const regretted = await sharePhoto({ call });
    this.acknowledged.push((await sharePhoto({ call })).id);
    await call(photoApi.remove, { params: regretted });
  };
}

/** The server holds these writes, its totals agree with its rows, and every photo can be shown. */
export async function expectWhole(host: Host, server: RunningServer, ids: string[]): Promise<void> {
  const readPhotos = (): (typeof photos.$inferSelect)[] =>
    host.inDatabase(({ db }) => db.select().from(photos).all());

  await expect
    .poll(() => readPhotos().filter((photo) => photo.status !== 'visible'), { timeout: 30_000 })
    .toEqual([]);

  for (const { mediaId, width } of readPhotos()) {
    const file = await fetch(`${server.url}/media/${mediaId}`);
    const { info } = await sharp(await file.arrayBuffer()).toBuffer({ resolveWithObject: true });

    expect(info.width).toBe(width);
  }

  host.inDatabase((ctx) => {
    const climbs = ctx.db.select().from(checkIns).all();
    const stored = new Set([...climbs, ...readPhotos()].map((row) => row.id));

    expect(ids.filter((id) => !stored.has(id))).toEqual([]);
    expect(requireRoute(ctx, TRIDENTINA.id).checkinCount).toBe(climbs.length);
    expect(ctx.db.$client.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(ctx.db.$client.pragma('foreign_key_check')).toEqual([]);
  });
}
