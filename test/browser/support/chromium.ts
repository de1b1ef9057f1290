import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));

  if (!path) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');

  return path;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  // The map needs WebGL, which a machine with no graphics card draws in software.
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
};
