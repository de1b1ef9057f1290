import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// The map needs WebGL, which a machine with no graphics card draws in software.
const FLAGS = ['--enable-unsafe-swiftshader', '--disable-quic'];

function findChromium(names: string[]): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));

  if (!path) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');

  return path;
}

/** The browser as people have it, for whatever is timed or pictured. */
export const launchOptions: LaunchOptions = { executablePath: findChromium(NAMES), args: FLAGS };

/** The same engine for less work. The headless shell builds no window around each test's page. */
export const leanLaunchOptions: LaunchOptions = {
  executablePath: findChromium(['chromium-headless-shell', 'chrome-headless-shell', ...NAMES]),
  args: [
    ...FLAGS,
    // A page lasts seconds, too short for the slowest compilers or frequent collections to pay.
    '--js-flags=--liftoff-only --no-turbofan --min-semi-space-size=32 --initial-old-space-size=256',
    // The map places its markers and answers taps, but paints no pixels, which no test reads.
    '--disable-gl-drawing-for-tests',
  ],
};
