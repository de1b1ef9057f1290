// A time of day is held as minutes after midnight.

export const DAY_MIN = 24 * 60;

const TYPED_TIME = /^(\d{1,2})(?:\s*[:.,h]?\s*([0-5]\d))?\s*(?:([ap])\.?\s*m\.?|h|uhr)?$/;

/** Reads `16:30`, `16.30`, `1630`, `16h30`, `16 Uhr` or `4:30 pm`. Anything else is null. */
export function readClockTime(typed: string): number | null {
  const [, hours, minutes = '0', half] = TYPED_TIME.exec(typed.trim().toLowerCase()) ?? [];
  if (hours === undefined || Number(hours) > (half ? 12 : 23)) return null;

  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);

  return hour * 60 + Number(minutes);
}

/** On the 24-hour clock in every language, as on a lift's timetable. It goes round at midnight. */
export function writeClockTime(time: number): string {
  const parts = [Math.floor(time / 60) % 24, time % 60];

  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
