import { runUntilStopped } from '@cengia/server/process';

import { startDevServer } from './devServer';
import { readDevSettings } from './settings';

runUntilStopped(async () => {
  const { app, url } = await startDevServer({ ...(await readDevSettings()), rateLimits: {} });
  console.log(`Cengia's dev API is at ${url}`);

  return () => app.close();
});
