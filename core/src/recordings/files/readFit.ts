import type * as FitLibrary from 'fit-file-parser';

import { believable, GrowingLine, type Recording } from '../../tracks';
import { withoutCloseFixes } from '../trace';
import { fitFilesIn } from './fitPieces';

declare const require: (path: string) => unknown;

export async function readFit(
  bytes: Uint8Array,
  breathe?: () => Promise<void>,
): Promise<Recording> {
  // Required here, so that it loads with the first such file and not with the app.
  const { default: FitParser } = require('fit-file-parser') as typeof FitLibrary;

  const line = new GrowingLine(withoutCloseFixes);
  let title = '';

  for (const pieces of fitFilesIn(bytes)) {
    let isCourse = false;

    for (const piece of pieces) {
      const { records = [], course } = await new FitParser().parseAsync(piece.buffer);
      isCourse ||= course !== undefined;
      title ||= course?.name ?? '';

      for (const record of records) {
        const { position_lat: lat, position_long: lng } = record;
        if (typeof lat !== 'number' || typeof lng !== 'number') continue;

        const heightM = record.enhanced_altitude ?? record.altitude ?? null;

        // A course is a plan, and its times are made up.
        const timeMs = isCourse ? NaN : new Date(record.timestamp ?? NaN).getTime();

        line.add(believable({ lat, lng, heightM, timeMs }));
      }

      await breathe?.();
    }

    line.endSegment();
  }

  return { title, fixes: line.fixes() };
}
