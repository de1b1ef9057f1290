import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SIGNED_IN_PATH } from '@cengia/core/auth';
import { runUntilStopped } from '@cengia/server/process';

import { startDevServer } from '../server/devServer';
import { freePort } from '../server/ports';
import { readDevSettings } from '../server/settings';
import { PREVIEW_ROOT, runExpo } from './expo';

const USUAL_PORT = 8081;

/** Has Metro build the app, so that the address works from the moment that it is printed. */
async function announceWhenBuilt(appUrl: string): Promise<void> {
  let page: Response | null = null;
  while (!(page = await fetch(appUrl).catch(() => null))) await sleep(250);

  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();

  console.log(`\nCengia is at ${appUrl}\nPress Ctrl-C to stop.`);
}

runUntilStopped(async () => {
  console.log('Starting Cengia. The first build takes a minute or so.');

  const port = await freePort(USUAL_PORT);
  const appUrl = `http://localhost:${port}`;
  const extraReturnUrls = [`${appUrl}/${SIGNED_IN_PATH}`];

  const server = await startDevServer({ ...(await readDevSettings()), extraReturnUrls });
  await writeFile(
    join(PREVIEW_ROOT, `public/preview-${port}.json`),
    JSON.stringify({ apiUrl: server.url }),
  );

  const expo = runExpo('start', '--web', '--localhost', '--port', String(port));
  // Neither is any use without the other.
  expo.once('exit', (code) => code && process.exit(code));
  process.once('exit', () => expo.kill());
  announceWhenBuilt(appUrl).catch(console.error);

  return () => server.app.close();
});
