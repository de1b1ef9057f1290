import { min } from 'date-fns/min';
import type { FastifyInstance } from 'fastify';

import type { SteadyClock } from './clock';
import type { Context } from './context';
import { breakOffSteps } from './db/transaction';
import type { Feature } from './features/feature';

const INTERVAL_MS = 60 * 60 * 1000;

/** An ordinary round ends within this time. A large merge or erasure would take minutes. */
const STOP_GRACE_MS = 2000;

/** Runs every feature's `tidy` in turn, at start and then hourly. One that fails stops no other. */
export function scheduleHousekeeping(
  app: FastifyInstance,
  ctx: Context,
  features: readonly Feature[],
  clock: SteadyClock,
): void {
  let round = Promise.resolve();

  async function tidy(feature: Feature, time: Date): Promise<void> {
    try {
      // A round can be long, and the clock may have been put back since it began.
      await feature.tidy?.({ ...ctx, now: () => min([time, ctx.now()]) }, features);
    } catch (error) {
      app.log.error(error, 'Housekeeping failed');
    }
  }

  function tidyAll(): void {
    const time = clock.read();
    ctx.clockHasJumped = clock.hasJumped;

    if (clock.hasJumped) {
      app.log.warn(
        `The clock has jumped. Until it has held for a week, ages count up to ${time.toISOString()}`,
      );
    }

    for (const feature of features) round = round.then(() => tidy(feature, time));
  }

  const timer = setInterval(tidyAll, INTERVAL_MS).unref();

  app.addHook('onReady', tidyAll);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    setTimeout(breakOffSteps, STOP_GRACE_MS, ctx.db).unref();

    await round;
  });
}
