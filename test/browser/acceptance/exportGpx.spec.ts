import { readFileSync } from 'node:fs';

import { heightProfileOf, readGpx } from '@cengia/core/tracks';

import { DEMO_ROUTES } from '../../../dev/demo/routes';
import { expect, test } from '../support/fixtures';

test.use({ demoData: true });

test('Export GPX offers a file that parses as GPX', async ({ phone }) => {
  await phone.open(`/route/${DEMO_ROUTES.tower.id}`);

  const offering = phone.page.waitForEvent('download');
  await phone.button('Export GPX').click();
  const file = await offering;
  const text = readFileSync(await file.path(), 'utf8');

  expect(file.suggestedFilename()).toBe('demo-ferrata-of-the-tower.gpx');
  expect(text).toContain('xmlns="http://www.topografix.com/GPX/1/1"');
  expect(heightProfileOf(readGpx(text).segments)).toMatchObject({ lowestM: 2200, highestM: 2800 });
});
