import type { MeasuredRow } from '@cengia/core/catalogue';
import type { Spot } from '@cengia/core/distance';

/** Some of a route's measured facts. */
export type Facts = Omit<MeasuredRow, 'id'>;

/** To about a metre. */
export function positionOf({ lat, lng }: Spot): Spot {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

/** Undefined for what could not be measured, so that a row leaves it out. */
export function figure(value: number | null | undefined, step = 1): number | undefined {
  const rounded = Math.round((value ?? NaN) / step) * step;

  return Number.isNaN(rounded) ? undefined : rounded + 0;
}

/** Times lean long. */
export function minutesFigure(minutes: number): number {
  return Math.ceil(minutes / 5) * 5;
}

/** Two guides differ by a sixth, so only a figure that is nearly double the other is at odds. */
export function areAtOdds(one: number, other: number, slack: number): boolean {
  return Math.max(one, other) > 1.7 * Math.min(one, other) + slack;
}

export const APPROACH_SLACK_MIN = 15;

/** No approach takes more than this share of its day. */
export const MOST_OF_A_DAY = 0.75;
