import { readdirSync, statSync } from 'node:fs';
import { join, parse } from 'node:path';

import { GPX_MAX_MEGABYTES, GpxReader, type ReadTrack, type Segment } from '@cengia/core/tracks';

import { thin } from '../features/tracks/thin';
import { readInput } from './readInput';

export function isFolder(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

export function readGpxFile(path: string): ReadTrack {
  return readInput(path, GPX_MAX_MEGABYTES, (text) => new GpxReader(thin).write(text).finish());
}

/** The lines in a folder that the survey wrote, by the route ids that name its files. */
export function readSurveyFolder(folder: string): [string, Segment[]][] {
  const files = readdirSync(folder).filter((file) => /^[^.].*\.gpx$/i.test(file));
  if (files.length === 0) throw new Error(`${folder}: The folder holds no GPX file`);

  return files.map((file) => {
    const path = join(folder, file);
    const { segments, creditsOsm } = readGpxFile(path);

    if (!creditsOsm) {
      throw new Error(`${path}: This line is not OpenStreetMap's. Attach it with --route ID`);
    }

    return [parse(file).name, segments];
  });
}
