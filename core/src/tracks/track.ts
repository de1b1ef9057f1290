import { z } from 'zod';

import type { Spot } from '../distance';

export const CABLE_MARKS = ['cable start', 'cable end'] as const;

export interface TrackPoint extends Spot {
  /** Metres above sea level, where the source has them. */
  heightM: number | null;
  /** On a line of the whole day, where its cable starts and ends. In GPX it is the `<type>`. */
  mark?: (typeof CABLE_MARKS)[number];
}

/** A point as it was recorded. Its time, NaN where it has none, is never stored or sent. */
export interface Fix extends TrackPoint {
  timeMs: number;
}

/** What a file from a watch holds, without the receiver's glitches. Either can be empty. */
export interface Recording {
  title: string;
  fixes: Fix[];
}

/** An unbroken piece of a line. Nothing is ever drawn or measured from one piece to the next. */
export type Segment = TrackPoint[];

/** How many stray or empty points, false heights and doubled pieces a file held. */
export const leftOutSchema = z.object({ points: z.int(), heights: z.int(), copies: z.int() });
export type LeftOut = z.infer<typeof leftOutSchema>;

/** A route's line, and nothing of who recorded it or when. */
export interface Track {
  segments: Segment[];
  /** Whether the line is OpenStreetMap's, whose credit must go wherever it goes. */
  creditsOsm: boolean;
}

export interface ReadTrack extends Track {
  leftOut: LeftOut;
}

export const GPX_MIME_TYPE = 'application/gpx+xml';

export const GPX_MAX_MEGABYTES = 20;
export const GPX_MAX_BYTES = GPX_MAX_MEGABYTES * 1024 * 1024;
