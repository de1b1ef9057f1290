import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { runUntilStopped } from '@cengia/server/process';
import { readSettings } from '@cengia/server/settings';
import * as z from 'zod';

import { DEV_SCHEME, signInReturnUrl } from '../phone/scheme';
import { startDevServer } from '../server/devServer';
import { LOOPBACK } from '../server/ports';
import { readDevSettings } from '../server/settings';
import { EXPO_CLI, OFFLINE } from './expo';

const phoneSettings = z.object({
  LAN_ADDRESS: z.ipv4("must be this computer's address, such as 192.168.1.20").default(LOOPBACK),
});

runUntilStopped(async () => {
  const host = readSettings(phoneSettings, process.env).LAN_ADDRESS;
  const settings = await readDevSettings();

  const server = await startDevServer({ ...settings, host, extraReturnUrls: [signInReturnUrl] });
  console.log(`Cengia's dev API is at ${server.url}`);
  if (host !== LOOPBACK) console.warn('Anyone on this network can use its test logins.');

  const reach = host === LOOPBACK ? '--localhost' : '--lan';
  const command = [EXPO_CLI, 'start', '--dev-client', '--scheme', DEV_SCHEME, reach];

  const expo = spawn(process.execPath, [...command, ...process.argv.slice(2)], {
    cwd: join(__dirname, '../phone'),
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, CENGIA_API_URL: server.url },
  });
  // Expo has the keyboard, so it alone hears Ctrl-C.
  expo.once('exit', (code) => server.app.close(() => process.exit(code)));
  process.once('exit', () => expo.kill());

  return () => server.app.close();
});
