import { XMLValidator } from 'fast-xml-parser';

import { damaged } from './gpxFormat';
import { GpxReader } from './gpxReader';
import type { Track } from './track';

/** The line in a file that is fit to export: other apps forgive less than `GpxReader` does. */
export function readGpx(text: string): Track {
  const track = new GpxReader().write(text).finish();

  const verdict = XMLValidator.validate(text.trim());
  if (verdict !== true) throw damaged(`line ${verdict.err.line}: ${verdict.err.msg}`);

  return track;
}
