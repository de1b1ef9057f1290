import XMLBuilder from 'fast-xml-builder';

import { plainText } from '../search/fold';
import type { Track, TrackPoint } from './track';

const NAMESPACE = 'http://www.topografix.com/GPX/1/1';

const OSM_COPYRIGHT = {
  '@_author': 'OpenStreetMap contributors',
  license: 'https://www.openstreetmap.org/copyright',
};

const FILE_NAME_MAX_LENGTH = 80;

/** A named point. `symbol` is one of Garmin's names, which most apps know. */
interface GpxWaypoint extends TrackPoint {
  name: string;
  symbol: string;
}

const builder = new XMLBuilder({ ignoreAttributes: false, format: true, suppressEmptyNode: true });

// Fixed decimals, since the schema allows no exponent. Seven are what OpenStreetMap keeps.
function pointElement({ lat, lng, heightM, mark }: TrackPoint): object {
  return {
    '@_lat': lat.toFixed(7),
    // The schema knows the date line only as -180.
    '@_lon': lng.toFixed(7).replace(/^180/, '-180'),
    ...(heightM !== null && { ele: heightM.toFixed(1) }),
    ...(mark && { type: mark }),
  };
}

/** XML has no way to write these, escaped or not. */
function writable(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, ' ');
}

/** A GPX 1.1 file with any line and waypoints, their names and their credit, and nothing else. */
export function writeGpx(
  routeName: string,
  { segments, creditsOsm }: Track,
  waypoints: GpxWaypoint[] = [],
): string {
  const name = writable(routeName);
  const trkseg = segments.map((segment) => ({ trkpt: segment.map(pointElement) }));

  // The schema fixes the order of these elements.
  const wpt = waypoints.map((point) => ({
    ...pointElement(point),
    name: writable(point.name),
    desc: name,
    sym: point.symbol,
  }));

  return builder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Cengia',
      '@_xmlns': NAMESPACE,
      '@_xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
      '@_xsi:schemaLocation': `${NAMESPACE} ${NAMESPACE}/gpx.xsd`,
      metadata: { name, ...(creditsOsm && { copyright: OSM_COPYRIGHT }) },
      wpt,
      ...(trkseg.length > 0 && { trk: { name, trkseg } }),
    },
  });
}

/** Plain letters, digits and hyphens: safe in a path, in a header and on any GPS device. */
export function gpxFileName(routeName: string): string {
  const words = plainText(routeName)
    .slice(0, FILE_NAME_MAX_LENGTH)
    .match(/[a-z0-9]+/g);

  return `${words?.join('-') ?? 'track'}.gpx`;
}
