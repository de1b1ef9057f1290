import { XMLParser } from 'fast-xml-parser';

import { damaged } from './gpxFormat';
import { GpxReader } from './gpxReader';
import type { Track } from './track';

const CDATA = '#cdata';
const BARE_AMPERSAND = /&(?!#?\w+;)/;

// Its sister fast-xml-validator needs Node's Buffer as it loads, and would crash a phone.
const parser = new XMLParser({
  cdataPropName: CDATA,
  parseTagValue: false,
  processEntities: false,
});

/** `GpxReader` has checked the file's structure, and passed over its texts. */
function checkTexts(element: object): void {
  for (const [name, content] of Object.entries(element)) {
    if (name === CDATA) continue;

    if (typeof content === 'object') checkTexts(content);
    else if (BARE_AMPERSAND.test(content)) throw damaged('an & is not escaped');
  }
}

/** The line in a file that is fit to export: other apps forgive less than `GpxReader` does. */
export function readGpx(text: string): Track {
  const track = new GpxReader().write(text).finish();
  checkTexts(parser.parse(text));

  return track;
}
