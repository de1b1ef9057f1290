import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

/** The Expo modules that Gradle or CocoaPods would build into a project. */
async function linkedInto(project: string, platform: string): Promise<string[]> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: join(__dirname, '../..', project) },
  );
  const { modules } = JSON.parse(stdout) as { modules: { packageName: string }[] };

  return modules.map(({ packageName }) => packageName);
}

it.each(['android', 'apple'])('links the dev client only for development: %s', async (platform) => {
  const released = await linkedInto('mobile', platform);

  expect(released).toContain('expo-sqlite');
  expect(released.filter((name) => name.startsWith('expo-dev-'))).toEqual([]);
  expect(await linkedInto('dev/phone', platform)).toContain('expo-dev-client');
});
