import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { TrackFault } from './fault';

const TAGS_READ = [
  'gpx',
  'metadata',
  'copyright',
  'wpt',
  'rte',
  'rtept',
  'trk',
  'trkseg',
  'trkpt',
  'ele',
] as const;

const ATTRIBUTES_READ = ['lat', 'lon', 'author'] as const;

/** An element as the parser gives it. Names, times and extensions are dropped as they are met. */
export type GpxElement = { [Tag in (typeof TAGS_READ)[number]]?: GpxElement[] } & {
  [Name in `@_${(typeof ATTRIBUTES_READ)[number]}` | '#text']?: string;
};

const tagsRead = new Set<string>(TAGS_READ);
const attributesRead = new Set<string>(ATTRIBUTES_READ);

const parser = new XMLParser({
  ignoreAttributes: (name) => !attributesRead.has(name),
  updateTag: (name) => tagsRead.has(name),
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  alwaysCreateTextNode: true,
  removeNSPrefix: true,
  parseTagValue: false,
  // Only numbers are read, so no entity is needed, and none can be made to swell.
  processEntities: false,
  jPath: false,
});

const OPENING_LENGTH = 16_384;
const DETAIL_MAX_LENGTH = 160;

function checkFormat(xml: string): void {
  if (xml === '') throw new TrackFault('gpx_empty', 'The file is empty');

  const opening = xml.slice(0, OPENING_LENGTH).replace(/<!--[^]*?-->/g, '');
  const root = /^\s*(?:<[?!][^<]*)*<(?:\w+:)?(\w{1,40})/.exec(opening)?.[1];
  if (root === 'gpx') return;

  if (/<(!doctype )?html\b/i.test(opening)) {
    throw new TrackFault(
      'gpx_web_page',
      'This is a web page (HTML), not a GPX file. Download the track itself',
    );
  }

  const cause = root ? `it holds <${root}> in place of <gpx>` : 'it is not XML text in UTF-8';
  throw new TrackFault('gpx_other_format', `This is not a GPX file: ${cause}`);
}

function damaged(detail: string): TrackFault {
  const brief = detail.slice(0, DETAIL_MAX_LENGTH);

  return new TrackFault('gpx_damaged', `The GPX file is damaged: ${brief}`);
}

function checkSyntax(xml: string): void {
  const verdict = XMLValidator.validate(xml);
  if (verdict === true) return;

  const isCutShort = !/[/:]gpx\s*>/.test(xml);

  throw damaged(
    isCutShort ? 'it is cut short before </gpx>' : `line ${verdict.err.line}: ${verdict.err.msg}`,
  );
}

/** The `<gpx>` element of a file, or a `TrackFault` that says what the file is instead. */
export function openGpxDocument(text: string): GpxElement {
  const xml = text.trim();

  checkFormat(xml);
  checkSyntax(xml);

  try {
    return (parser.parse(xml) as GpxElement).gpx?.[0] ?? {};
  } catch (error) {
    // The parser has limits of its own, such as the depth of nesting.
    throw damaged((error as Error).message);
  }
}
