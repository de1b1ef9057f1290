import type { FastifyInstance } from 'fastify';

import type { Context } from './context';
import type { Feature } from './features/feature';

const INTERVAL_MS = 60 * 60 * 1000;

/** Runs every feature's `tidy` at start, and then hourly. One that fails stops no other. */
export function scheduleHousekeeping(
  app: FastifyInstance,
  ctx: Context,
  features: readonly Feature[],
): void {
  let round: Promise<unknown> | undefined;

  async function tidy(feature: Feature): Promise<void> {
    try {
      await feature.tidy?.(ctx, features);
    } catch (error) {
      app.log.error(error, 'Housekeeping failed');
    }
  }

  function tidyAll(): void {
    round = Promise.all(features.map(tidy));
  }

  const timer = setInterval(tidyAll, INTERVAL_MS).unref();

  app.addHook('onReady', tidyAll);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await round;
  });
}
