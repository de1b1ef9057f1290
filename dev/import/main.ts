import { openAsBlob, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import type { PickedFile } from '@cengia/core/importing';
import Papa from 'papaparse';

import { propose } from './propose';

const USAGE = 'Usage: npm run -s dev:import -- [--day-first | --month-first] FILE...';

function complain(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function open(path: string): Promise<PickedFile> {
  // npm runs a script in the project's root, wherever it was called.
  const whole = resolve(process.env.INIT_CWD ?? '', path);
  if (!statSync(whole).isFile()) throw new Error(`${path} is not a file`);

  const blob = await openAsBlob(whole);

  return {
    name: basename(path),
    size: blob.size,
    slice: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'day-first': { type: 'boolean' }, 'month-first': { type: 'boolean' } },
  });
  if (positionals.length === 0) return complain(USAGE);

  const order = (values['day-first'] && 'dayFirst') || (values['month-first'] && 'monthFirst');
  const files = await Promise.all(positionals.map(open));
  const { rows, faults, dayQuestion } = await propose(files, order || undefined);

  if (rows.length > 0) console.log(Papa.unparse(rows, { newline: '\n' }));
  for (const { file, code } of faults) complain(`${file}: ${code}`);

  if (dayQuestion && !order) {
    const { source, dayFirst, monthFirst } = dayQuestion;

    console.error(
      `Row ${source.row} could be ${dayFirst} or ${monthFirst}, so such dates show only their ` +
        'year. The app asks which. Here, pass --day-first or --month-first.',
    );
  }
}

main().catch((error: unknown) => complain(`${String(error)}\n${USAGE}`));
