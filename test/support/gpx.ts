import type { Route } from '@cengia/core/routes';
import { GPX_MIME_TYPE, trackApi } from '@cengia/core/tracks';

import type { TestMember } from './testServer';

export function aGpx(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="A watch" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
}

/** Points that run due north or south beside the Tridentina, which starts at latitude 46.54566. */
export function pointsAt(latitudes: number[], tag = 'trkpt'): string {
  return latitudes.map((lat) => `<${tag} lat="${lat}" lon="11.825"/>`).join('\n');
}

export function aGpxTrack(...segments: string[]): string {
  return aGpx(`<trk>${segments.map((points) => `<trkseg>${points}</trkseg>`).join('')}</trk>`);
}

export function attachGpx(member: TestMember, id: string, file: string | Buffer): Promise<Route> {
  const upload = { data: file, headers: { 'Content-Type': GPX_MIME_TYPE } };

  return member.call(trackApi.attach, { params: { id }, body: '' }, upload);
}
