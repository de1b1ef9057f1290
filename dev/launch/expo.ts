import { type ChildProcess, spawn } from 'node:child_process';
import { join } from 'node:path';

export const PREVIEW_ROOT = join(__dirname, '..');

/** Runs Expo's command line on the preview. It shows errors only, and calls no outside service. */
export function runExpo(...args: string[]): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PREVIEW_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
