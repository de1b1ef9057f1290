import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fileOf } from '@cengia/core/importing';
import { group } from 'd3-array';
import { describe, expect, it } from 'vitest';

import { propose, type ProposedRow } from '../../dev/import/propose';
import { scoreOf } from '../imports/score';

// logbooks/ holds some files, and an expected.csv with the columns file, row, expected and date.
const SAMPLES_DIR = process.env.SAMPLES_DIR ?? '';

const readSample = (name: string): Buffer => readFileSync(join(SAMPLES_DIR, 'logbooks', name));

function expectedRows(): (ProposedRow & { file: string })[] {
  const lines = SAMPLES_DIR ? readSample('expected.csv').toString().trim().split(/\r?\n/) : [];

  return lines.slice(1).map((line) => {
    const [file = '', row = '', result = '', date = ''] = line.split(',');

    return { file, row, result, date };
  });
}

describe.runIf(SAMPLES_DIR)('sample logbooks', () => {
  it.each([...group(expectedRows(), ({ file }) => file)])('reads %s', async (file, expected) => {
    const { rows } = await propose([fileOf(file, readSample(file))]);
    const { named, matched, wrong, wrongDates } = scoreOf(expected, rows);

    expect(matched / named).toBeGreaterThanOrEqual(0.85);
    // The catalogue grows, and so gains ferratas that were labelled as own routes.
    expect(wrong.filter((account) => !account.includes('not own route'))).toEqual([]);
    expect(wrongDates).toEqual([]);
  });
});
