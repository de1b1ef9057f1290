import { type ChildProcess, spawn } from 'node:child_process';
import { join } from 'node:path';

export const PREVIEW_ROOT = join(__dirname, '..');
export const EXPO_CLI = require.resolve('expo/bin/cli');

/** With these, Expo's command line needs no network, reports nothing and rewrites no file of ours. */
export const OFFLINE = { EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', EXPO_OFFLINE: '1' };

/** Runs Expo's command line on the preview. It shows errors only. */
export function runExpo(...args: string[]): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: PREVIEW_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...OFFLINE, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}
