import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ProposedRow } from '../../dev/import/propose';

const FOLDER = join(__dirname, 'logbooks');

function expectedOf(line: string, at: number): ProposedRow[] {
  const [results, written = ''] = line.split(' ⇒ ')[1]?.split(' ') ?? [];
  const dates = written.split('+');

  return (results?.split('+') ?? []).map((result, each) => ({
    row: String(at + 1),
    result: result === 'own' ? 'own route' : result,
    date: dates[each] ?? written,
  }));
}

/** Invented logbooks. After its arrow, each line has its model-labelled result and date. */
export const logbooks = readdirSync(FOLDER).map((name) => {
  const annotated = readFileSync(join(FOLDER, name), 'utf8');

  return {
    name,
    text: annotated.replace(/ ⇒ .*/g, ''),
    expected: annotated.split('\n').flatMap(expectedOf),
  };
});
