import { describe, expect, it } from 'vitest';

import { aGpx, aGpxTrack, pointsAt } from '../../../test/support/gpx';
import { gpxFileName, GpxReader, heightProfileOf, lengthOf, readGpx, writeGpx } from '.';

const LINE = pointsAt([46.5, 46.6]);
const ROUTE = `<rte>${pointsAt([46.1, 46.2], 'rtept')}</rte>`;
const FILE = aGpxTrack(LINE);

function latitudesIn(file: string): number[][] {
  return readGpx(file).segments.map((segment) => segment.map((point) => point.lat));
}

function withHeights(...heights: string[]): string {
  const points = heights.map(
    (ele, at) => `<trkpt lat="46.${at}" lon="11"><ele>${ele}</ele></trkpt>`,
  );

  return aGpxTrack(points.join(''));
}

describe('reading a GPX file', () => {
  it.each([
    ['version 1.0', FILE.replace('"1.1"', '"1.0"').replace('1/1', '1/0')],
    ['a byte order mark and blank lines', `\uFEFF\r\n${FILE}\r\n`],
    ['a comment before its root', FILE.replace('<gpx', '<!-- from <html> --><gpx')],
    ['prefixed names', FILE.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g')],
    ['empty and one-point segments', aGpxTrack('', LINE, pointsAt([47]))],
    ['a point from before the first fix', aGpxTrack(`<trkpt lat="0" lon="0"/>${LINE}`)],
    ['a route beside its track', FILE.replace('<trk>', `${ROUTE}<trk>`)],
  ])('takes one with %s', (_what, file) => {
    expect(latitudesIn(file)).toEqual([[46.5, 46.6]]);
  });

  it('reads the same line when the text arrives a character at a time', () => {
    const file = withHeights('2000', '<![CDATA[2100.5]]>');
    const reader = new GpxReader();
    for (const character of file) reader.write(character);

    expect(reader.finish()).toEqual(readGpx(withHeights('2000', '2100.5')));
  });

  it('takes an upload with a bare ampersand in a name, but would export no such file', () => {
    const file = FILE.replace('<trk>', '<trk><name>Tom & Jerry</name>');

    expect(new GpxReader().write(file).finish()).toEqual(readGpx(FILE));
    expect(() => readGpx(file)).toThrow('damaged');
  });

  it('takes one with only a route', () => {
    expect(latitudesIn(aGpx(ROUTE))).toEqual([[46.1, 46.2]]);
  });

  it('keeps segments apart, and measures nothing across the gap', () => {
    const { segments } = readGpx(aGpxTrack(pointsAt([46, 46.001]), pointsAt([47, 47.001])));

    expect(segments).toHaveLength(2);
    expect(lengthOf(segments)).toBeCloseTo(222.6, 0);
  });

  it('has no profile where heights are missing or all zero, and writes no NaN', () => {
    for (const track of [FILE, withHeights('0', '0.0')].map(readGpx)) {
      expect(heightProfileOf(track.segments)).toBeNull();
      expect(writeGpx('Flat', track)).not.toMatch(/NaN|<ele/);
    }
  });

  it('leaves out the heights that a device could not measure', () => {
    const { segments } = readGpx(withHeights('2000', '', 'NaN', '-32768', ' 2100.5 '));

    expect(heightProfileOf(segments)).toMatchObject({ lowestM: 2000, highestM: 2100.5 });
  });

  it.each([
    ['an empty file', ' \n', 'is empty'],
    ['a web page', '<!DOCTYPE html><html><body>Sign in<br></body></html>', 'web page'],
    ['a KML file', '<?xml version="1.0"?><kml><Document/></kml>', 'holds <kml>'],
    ['an archive', 'PK\u0003\u0004', 'not XML'],
    ['half a download', FILE.slice(0, -30), 'cut short'],
    ['crossed tags', FILE.replace('</trkseg>', '</rte>'), 'line 3'],
    ['endless nesting', aGpx('<a>'.repeat(5000) + '</a>'.repeat(5000)), 'nested'],
    ['waypoints alone', aGpx(pointsAt([46, 47], 'wpt')), 'waypoints, but no track'],
    ['a line that stands still', aGpxTrack(pointsAt([46, 46])), 'two different points'],
    ['a latitude off the globe', aGpxTrack(pointsAt([46, 146])), 'latitude "146"'],
    ['a decimal comma', FILE.replace('46.5', '46,5'), 'latitude "46,5"'],
    ['a height with a unit', withHeights('8000 ft', '1'), 'height "8000 ft"'],
  ])('refuses %s, and says why', (_what, file, reason) => {
    expect(() => readGpx(file)).toThrow(reason);
  });
});

describe('writing a GPX file', () => {
  it('keeps the line and its credit, and a name stays text', () => {
    const track = { ...readGpx(withHeights('2000', '2100.5')), creditsOsm: true };
    const file = writeGpx('Tom & <Jerry>\u0007', track);

    expect(readGpx(file)).toEqual(track);
    expect(file).toContain('<name>Tom &amp; &lt;Jerry&gt; </name>');
  });

  it.each([
    ['Pößnecker Klettersteig', 'possnecker-klettersteig.gpx'],
    ['../Via "dell\'Amicizia"\r\n', 'via-dell-amicizia.gpx'],
    ['山', 'track.gpx'],
  ])('names %j safely', (routeName, fileName) => {
    expect(gpxFileName(routeName)).toBe(fileName);
  });
});
