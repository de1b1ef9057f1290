import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { CATALOGUE_LICENCE, CREDITS } from './credits';

it('shows every credit that comes with the catalogue', () => {
  const readme = readFileSync(join(__dirname, '../../../../core/src/catalogue/README.md'), 'utf8');
  const [, ...rows] = readme.matchAll(/^\| (\w+) +\| (.+?) +\|$/gm);

  expect(Object.entries(CREDITS).map(([subject, lines]) => [subject, lines.join('; ')])).toEqual(
    rows.map(([, subject, credit]) => [subject?.toLowerCase(), credit]),
  );
  expect(readme).toContain(`[${CATALOGUE_LICENCE.name}](${CATALOGUE_LICENCE.url})`);
});
