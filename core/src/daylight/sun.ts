import { getTimes } from 'suncalc';

import { DAY_MIN } from './clock';
import { clockAt, MINUTE_MS } from './localTime';
import { type Place, timeZoneOf } from './zones';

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

/** Null where the local time is not known, or the sun does not both rise and set on that day. */
export function daylightAt(place: Place, day: string): Daylight | null {
  const times = getTimes(new Date(`${day}T12:00:00Z`), place.lat, place.lng);
  if (!timeZoneOf(place) || !times.sunrise || !times.sunset) return null;

  const sunsetAt = toTheMinute(times.sunset);
  const sunrise = clockAt(place, toTheMinute(times.sunrise), day);
  const sunset = clockAt(place, sunsetAt, day);
  if (sunrise < 0 || sunset >= DAY_MIN) return null;

  return { sunrise, sunset, sunsetAt };
}

/** The instant of a time between that day's sunrise and sunset. */
export function instantOf(time: number, daylight: Daylight): number {
  return daylight.sunsetAt - (daylight.sunset - time) * MINUTE_MS;
}
