import type * as FitLibrary from 'fit-file-parser';

import { believable, GrowingLine, type Recording } from '../../tracks';

declare const require: (path: string) => unknown;

export async function readFit(bytes: Uint8Array): Promise<Recording> {
  // Required here, so that it loads with the first such file and not with the app.
  const { default: FitParser } = require('fit-file-parser') as typeof FitLibrary;

  // A watch can chain several files, as when a chest strap adds its own.
  const files = await new FitParser().parseFilesAsync(new Uint8Array(bytes).buffer);
  const line = new GrowingLine();

  for (const { records = [], course } of files) {
    for (const record of records) {
      const { position_lat: lat, position_long: lng } = record;
      if (typeof lat !== 'number' || typeof lng !== 'number') continue;

      const heightM = record.enhanced_altitude ?? record.altitude ?? null;

      // A course is a plan, and its times are made up.
      const timeMs = course ? NaN : new Date(record.timestamp ?? NaN).getTime();

      line.add(believable({ lat, lng, heightM, timeMs }));
    }

    line.endSegment();
  }

  return { title: files[0]?.course?.name ?? '', fixes: line.fixes() };
}
