import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { areas } from './text';

const SERVER = join(__dirname, '../../../../server/src');

/** One is for monitors, and the other settles a write that is sent again after a restore. */
const NEVER_SHOWN = ['disk_full', 'outdated'];

/** The codes that core hands to a `Refusal` are types, and their words are checked against those. */
function codesWrittenInServer(): string[] {
  return readdirSync(SERVER, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .map((file) => readFileSync(join(SERVER, file), 'utf8'))
    .flatMap((source) => source.match(/(?<=new Refusal\(\s*\w+,\s*')\w+/g) ?? []);
}

it("has words of its own for each of the server's refusals", () => {
  const codes = codesWrittenInServer().filter((code) => !NEVER_SHOWN.includes(code));
  const worded = Object.values(areas).flatMap(({ en }) =>
    'refusal' in en ? Object.keys(en.refusal) : [],
  );

  expect(codes).toContain('group_full');
  expect(codes.filter((code) => !worded.includes(code))).toEqual([]);
});
