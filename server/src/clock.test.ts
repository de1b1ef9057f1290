import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkInApi } from '@cengia/core/checkins';
import { photoApi } from '@cengia/core/photos';
import { syncApi } from '@cengia/core/sync';
import { addYears } from 'date-fns/addYears';
import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createClient, createHttp } from '../../mobile/src/lib/api/client';
import { aCheckIn, TRIDENTINA } from '../../test/support/factories';
import { photosProcessed, sharePhoto } from '../../test/support/photos';
import { serverForTest } from '../../test/support/serverForTest';
import { finishedBackups } from './backupFolders';
import { SteadyClock } from './clock';
import { backUp } from './recovery/backUp';

const onRoute = { params: TRIDENTINA, query: {} };

it.each([1, -1])(
  'loses no backup, session, notice or like to a clock %i year on',
  async (years) => {
    const server = await serverForTest();
    const { dataDir } = server.ctx;
    const { call, token } = server.member('Ada');
    await call(checkInApi.create, { body: aCheckIn() });
    const photo = await sharePhoto(server.member('Ben'));
    await photosProcessed(server);
    await call(photoApi.setLike, { params: photo, body: { liked: true } });
    const records = await call(syncApi.pull, { query: {} });
    const before = await backUp(server.ctx);
    await server.app.close();

    const now = (): Date => addYears(new Date(), years);
    const misled = await serverForTest({ dataDir, now, logLevel: 'error' });
    await misled.guest(photoApi.gallery, onRoute);
    const phone = createClient(createHttp(misled.url), () => token);
    expect(await phone(syncApi.pull, { query: {} })).toEqual(records);
    const meanwhile = await backUp(misled.ctx);
    await misled.app.close();

    const { ctx, url } = await serverForTest({ dataDir });
    const after = await backUp(ctx);
    const samePhone = createClient(createHttp(url), () => token);

    expect(finishedBackups(dataDir)).toEqual(
      [after, meanwhile, before].map(({ folder }) => folder),
    );
    expect(await samePhone(syncApi.pull, { query: {} })).toEqual(records);
    expect((await samePhone(photoApi.gallery, onRoute)).items).toMatchObject([{ featured: true }]);
  },
);

describe('the time by which things grow old', () => {
  let dataDir: string;

  function startOn(day: string): SteadyClock {
    vi.setSystemTime(day);

    return new SteadyClock(dataDir);
  }

  function dayAfter(days: number, clock: SteadyClock): string {
    vi.advanceTimersByTime(days * millisecondsInDay);

    return clock.read().toISOString().slice(0, 10);
  }

  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['Date', 'performance'] });
    dataDir = mkdtempSync(join(tmpdir(), 'cengia-test-'));
    startOn('2026-03-01').read();
  });

  afterEach(() => {
    vi.useRealTimers();
    rmSync(dataDir, { recursive: true });
  });

  it('counts a short stop', () => {
    expect(dayAfter(0, startOn('2026-03-03'))).toBe('2026-03-03');
  });

  it('counts a long one after a week of running, over any number of starts', () => {
    expect(dayAfter(4, startOn('2026-04-01'))).toBe('2026-03-05');
    expect(dayAfter(3, startOn('2026-04-05'))).toBe('2026-04-08');
  });
});
