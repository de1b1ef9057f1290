import { asFit, asGpx, asTcx, aWall, fixesOf, WHOLE_DAY } from '@test/support/recordings';
import { gzipSync, zipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';

import { fileOf, readFiles, type Reading } from '../importing';
import { recordingFormat, RECORDINGS_MAX } from '.';
import { readRecording } from './files/readRecording';

const FIXES = fixesOf(WHOLE_DAY);
const [GPX, TCX, FIT] = [asGpx(FIXES), asTcx(FIXES), asFit(FIXES)];
const formats = [recordingFormat([aWall('wall')])];

const CLIMB = {
  verdict: { is: 'route', routeId: 'wall' },
  date: '2021-07-04',
  details: { times: { setOff: '07:00', atCable: '07:29', back: '10:00' } },
};

function read(name: string, bytes: Uint8Array): Promise<Reading> {
  return readFiles([fileOf(name, bytes)], { formats });
}

function edited(file: Buffer, pattern: RegExp, replacement: string): Buffer {
  return Buffer.from(String(file).replace(pattern, replacement));
}

describe('importing recordings', () => {
  it.each([
    ['a.gpx', GPX],
    ['a.tcx', TCX],
    ['A.FIT', FIT],
    ['a.fit.gz', gzipSync(FIT)],
    ['downloaded.gpx.xml', GPX],
    ['misnamed.gpx', FIT],
    ['utf-16.gpx', Buffer.from(`\ufeff${String(GPX)}`, 'utf16le')],
    ['a-fix-a-second.fit', asFit(fixesOf(WHOLE_DAY, { everyS: 1 }))],
    ['no-zone.gpx', edited(GPX, /Z</g, '<')],
    ['stale-first-fix.fit', asFit([{ lat: 45, lng: 9, heightM: 100, timeMs: 1e12 }, ...FIXES])],
  ])('reads %s', async (name, bytes) => {
    expect(await read(name, bytes)).toMatchObject({ climbs: [CLIMB], faults: [] });
  });

  it('keeps the title, however it is escaped', async () => {
    const { climbs } = await read('a.gpx', asGpx(FIXES, 'Anna & Luca, Val d&apos;Ambi&#232;z'));

    expect(climbs[0]?.source.text).toMatch(/^Anna +Luca, Val d'Ambièz$/);
  });

  it("takes no day from a course's made-up times", async () => {
    const course = edited(edited(TCX, /<\/?Lap>/g, ''), /Activity>/g, 'Course>');

    expect((await read('a.tcx', course)).climbs).toMatchObject([
      { verdict: { is: 'doubtful' }, date: '' },
    ]);
  });

  it("reads Strava's archive past a bad file, and without its planned routes", async () => {
    const archive = zipSync({
      'activities/1.fit.gz': gzipSync(FIT.subarray(0, 5000)),
      'activities/2.tcx.gz': gzipSync(TCX),
      'activities/3.gpx': asGpx(FIXES.slice(0, 50)),
      'activities/4.fit': asFit([]),
      'activities/5.gpx': Buffer.from('<!doctype html><html></html>'),
      'routes/6.gpx': GPX,
    });
    const noFerrata = { verdict: { is: 'leftOut', reason: 'no_ferrata' } };

    expect(await read('export.zip', archive)).toMatchObject({
      climbs: [CLIMB, { ...noFerrata, date: CLIMB.date }, { ...noFerrata, date: '' }],
      faults: [
        { file: 'activities/1.fit.gz', code: 'damaged' },
        { file: 'activities/5.gpx', code: 'other_format' },
      ],
    });
  });

  it('refuses too many before it reads one, and still reads the table beside them', async () => {
    const names = Array.from({ length: RECORDINGS_MAX }, (_name, at) => `${at}.gpx`);
    const entries = [...names, 'activities.csv'].map((name) => [name, Buffer.from('x')]);
    const archive = fileOf('export.zip', zipSync(Object.fromEntries(entries), { level: 0 }));

    expect(await readFiles([archive, fileOf('a.gpx', GPX)], { formats })).toMatchObject({
      tables: [{ file: 'activities.csv' }],
      climbs: [],
      faults: ['export.zip', 'a.gpx'].map((file) => ({ file, code: 'too_many_recordings' })),
    });
  });

  it('reads a long FIT file in steps, with every fix of it and of one that is chained to it', async () => {
    const fixes = fixesOf(
      WHOLE_DAY.map(([east, north, height, minutes]) => [east, north, height, minutes * 10]),
    );
    const chained = Buffer.concat([asFit(fixes.slice(0, 9000)), asFit(fixes.slice(9000))]);
    const breathe = vi.fn(async () => undefined);

    const recording = await readRecording(chained, breathe);

    expect(recording.fixes.map(({ timeMs }) => timeMs)).toEqual(fixes.map(({ timeMs }) => timeMs));
    expect(breathe).toHaveBeenCalledTimes(4);
  });

  it('can be ended in the middle of a file', async () => {
    const shares: number[] = [];

    const reading = readFiles([fileOf('a.tcx', TCX)], {
      formats,
      onProgress(share) {
        shares.push(share);
        throw new Error('Cancelled');
      },
    });

    await expect(reading).rejects.toThrow('stopped');
    expect(shares).toEqual([0]);
  });
});
