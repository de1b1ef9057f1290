import { readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { z } from 'zod';

import { DATABASE_FILE } from './db/open';

const CLOCK_FILE = 'clock.json';

/** A shorter gap passes for a stop. */
const JUMP_MS = 2 * millisecondsInDay;

/** A jump cannot be told from a long stop. One that nobody corrects in so long was no mistake. */
const DOUBT_MS = millisecondsInWeek;

const readingSchema = z.object({ time: z.number(), doubtedMs: z.number() });
type Reading = z.infer<typeof readingSchema>;

/**
 * The time by which things grow old. After a jump of the host's clock it goes on from its last
 * reading, at the pace at which the process runs.
 */
export class SteadyClock {
  private readonly file: string;
  private last: Reading;
  private readAt = performance.now();

  /** Make it before the database is opened. */
  constructor(
    dataDir: string,
    private readonly hostTime = (): Date => new Date(),
  ) {
    this.file = join(dataDir, CLOCK_FILE);

    try {
      this.last = readingSchema.parse(JSON.parse(readFileSync(this.file, 'utf8')));
    } catch {
      const database = statSync(join(dataDir, DATABASE_FILE), { throwIfNoEntry: false });

      this.last = { time: (database?.mtime ?? hostTime()).getTime(), doubtedMs: 0 };
    }
  }

  get hasJumped(): boolean {
    return this.last.doubtedMs > 0;
  }

  /** Never later than the host's time. */
  read(): Date {
    const hostTime = this.hostTime().getTime();
    const ranMs = performance.now() - this.readAt;
    const steady = { time: this.last.time + ranMs, doubtedMs: this.last.doubtedMs + ranMs };
    const isDoubted = Math.abs(hostTime - steady.time) > JUMP_MS && steady.doubtedMs < DOUBT_MS;

    this.readAt += ranMs;
    this.last = isDoubted ? steady : { time: hostTime, doubtedMs: 0 };
    this.save();

    return new Date(Math.min(hostTime, this.last.time));
  }

  private save(): void {
    try {
      writeFileSync(`${this.file}.new`, JSON.stringify(this.last), { flush: true });
      renameSync(`${this.file}.new`, this.file);
    } catch {
      // On a full disk the earlier reading stays, and housekeeping goes on to make room.
    }
  }
}
