import { getTimes } from 'suncalc';

import { readClockTime } from './clock';
import { type Place, timeZoneOf } from './zones';

const MINUTE_MS = 60_000;

/** Formatters are slow to make, so they are kept. */
const clocks = new Map<string, Intl.DateTimeFormat>();

/** Sunrise and sunset over a level horizon, in minutes after midnight on the route's own clocks. */
export interface Daylight {
  sunrise: number;
  sunset: number;
  /** The sunset as an instant, which ties the route's clocks to the phone's. */
  sunsetAt: number;
}

function toTheMinute(moment: Date): number {
  return Math.round(moment.getTime() / MINUTE_MS) * MINUTE_MS;
}

/**
 * Hermes formats a time in any zone, but cannot be relied on for the zone's offset, which
 * `@date-fns/tz` asks it for. So this reads the time as it is written.
 */
function onClocksOf(timeZone: string, instant: number): number | null {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  clocks.set(timeZone, clock);

  return readClockTime(clock.format(instant));
}

/** Null where the local time is not known, or the sun does not both rise and set on that day. */
export function daylightAt(place: Place, day: string): Daylight | null {
  const zone = timeZoneOf(place);
  const times = getTimes(new Date(`${day}T12:00:00Z`), place.lat, place.lng);
  if (!zone || !times.sunrise || !times.sunset) return null;

  const sunsetAt = toTheMinute(times.sunset);
  const sunrise = onClocksOf(zone, toTheMinute(times.sunrise));
  const sunset = onClocksOf(zone, sunsetAt);
  if (sunrise === null || sunset === null || sunset <= sunrise) return null;

  return { sunrise, sunset, sunsetAt };
}

/** The instant of a time between that day's sunrise and sunset. */
export function instantOf(time: number, daylight: Daylight): number {
  return daylight.sunsetAt - (daylight.sunset - time) * MINUTE_MS;
}

/** Whether a time between that day's sunrise and sunset is over. */
export function hasPassed(time: number, daylight: Daylight, now: number): boolean {
  return now > instantOf(time, daylight);
}
