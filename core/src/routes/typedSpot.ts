import type { Spot } from './distance';
import { decimal, tidy } from './typing';

const SIXTIETHS = '[0-5]?\\d(?:[.,]\\d+)?';
const ANGLE = `(-?\\d+[.,]\\d+°?|\\d+(?:° ?| )${SIXTIETHS}(?:(?:' ?| )${SIXTIETHS}"?|')?)`;
const SPOT = new RegExp(`^\\(?n? ?${ANGLE} ?n?[ ,;/]+([ewo]?) ?${ANGLE} ?([ewo]?)\\)?$`);

const LABELS = /\b(?:lat|lon|lng)[a-z]*[.:= ]*/g;

const DEGREES = '(-?\\d+\\.\\d+)';
const PAIR = `${DEGREES}(?:,|%2c)(?:\\+|%20)?${DEGREES}`;

/** Where map links hold a position. A pin comes before the middle of the view. */
const IN_LINKS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]m?lat=${DEGREES}&m?(?:lon|lng)=${DEGREES}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=${PAIR}`,
  `(?:^geo:|/search/|/place/|/@)${PAIR}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
  `[?&](?=x=[^&]+&y=${DEGREES})x=${DEGREES}`,
].map((pattern) => new RegExp(pattern));

function readAngle(angle: string): number {
  const [degrees, minutes, seconds] = angle.match(/[-\d.,]+/g) ?? [];

  return decimal(degrees) + decimal(minutes) / 60 + decimal(seconds) / 3600;
}

/** Whether the same figures, taken as west, lie in the open Atlantic. */
function canOnlyBeEast({ lat, lng }: Spot): boolean {
  return (lng > 5.2 && lat > 44 && lat < 49.8) || (lng > 11 && lat > 34 && lat < 62);
}

function readCoordinates(typed: string): Spot | undefined {
  const plain = typed.replace(LABELS, '').replace(/º/g, '°');
  const [, lat, sideBefore, lng, sideAfter] = SPOT.exec(plain) ?? [];
  if (!lat || !lng) return undefined;

  const side = sideBefore || sideAfter;
  const spot = { lat: readAngle(lat), lng: readAngle(lng) };

  // An O is east in German, and west in Italian and French.
  if (side === 'o') return canOnlyBeEast(spot) ? spot : undefined;

  return side === 'w' ? { ...spot, lng: -Math.abs(spot.lng) } : spot;
}

/** A position from `46.5, 11.8`, `N46°33.072 E11°49.926`, `46°30'00"N 11°48'00"E` or a map link. */
export function readSpot(text: string): Spot | undefined {
  const typed = tidy(text);
  const [, lat, lng] = IN_LINKS.map((pattern) => pattern.exec(typed)).find(Boolean) ?? [];

  return lat && lng ? { lat: Number(lat), lng: Number(lng) } : readCoordinates(typed);
}
