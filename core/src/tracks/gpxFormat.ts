import { TrackFault } from './fault';

const DETAIL_MAX_LENGTH = 160;

function withoutComments(text: string): string {
  return text.replace(/<!--[^]*?-->/g, '');
}

/** The name of the outermost element, in the beginning of some XML. */
export function rootOf(beginning: string): string | undefined {
  return /^\s*(?:<[?!][^<]*)*<(?:\w+:)?(\w{1,40})/.exec(withoutComments(beginning))?.[1];
}

/** Judges a file by how it begins, and throws a `TrackFault` that says what it is, if not GPX. */
export function checkFormat(beginning: string): void {
  if (beginning === '') throw new TrackFault('gpx_empty', 'The file is empty');

  const root = rootOf(beginning);
  if (root === 'gpx') return;

  if (/<(!doctype )?html\b/i.test(withoutComments(beginning))) {
    throw new TrackFault(
      'gpx_web_page',
      'This is a web page (HTML), not a GPX file. Download the track itself',
    );
  }

  const cause = root ? `it holds <${root}> in place of <gpx>` : 'it is not XML text in UTF-8';
  throw new TrackFault('gpx_other_format', `This is not a GPX file: ${cause}`);
}

export function damaged(detail: string): TrackFault {
  const brief = detail.slice(0, DETAIL_MAX_LENGTH);

  return new TrackFault('gpx_damaged', `The GPX file is damaged: ${brief}`);
}
