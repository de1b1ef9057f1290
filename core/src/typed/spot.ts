import type { Spot } from '../distance';
import { decimal, plainly, tidy } from './text';

const SIXTIETHS = '[0-5]?\\d(?:[.,]\\d+)?';
const ANGLE = `([+-]?\\d+[.,]\\d+(?: ?°)?|\\d+(?:° ?| )${SIXTIETHS}(?:(?:' ?| )${SIXTIETHS}"?|')?)`;
const LAT = `n?:? ?${ANGLE} ?n?`;
const LNG = `([ewo]?):? ?${ANGLE} ?([ewo]?)`;
const SPOT = new RegExp(`^[([]?${LAT}[ ,;/]+${LNG}[)\\]]?\\.?$`);

/** Ways of writing a position, each with the plain way that it stands for. */
const SPELLINGS: [RegExp, string][] = [
  [/\b(?:(n)ord|(n)orth|(e)a?st|(o)st|(w)est)\b/g, '$1$2$3$4$5'],
  [/\bovest\b/, 'w'],
  // Where a label or a letter says so, the longitude can come first.
  [/^((?:lon|lng|länge).*?)[ ,;/]+((?:lat|breite).*)$/, '$2 $1'],
  [/^(.*[ewo])[ ,;/]+(\d.*n)$/, '$2 $1'],
  [/^([ewo].*?)[ ,;/]+(n.*)$/, '$2 $1'],
  [/\b(?:gps|lat|lon|lng|breite|länge)[a-z]*[.:= ]*/g, ''],
  // Only a letter parts the two.
  [/(\dn)(\d)|(\d)(e\d)/, '$1$3 $2$4'],
];

const DEGREES = '(-?\\d+\\.\\d+)';
const PAIR = `${DEGREES}(?:[,~]|%2c)(?:[+ ]|%20)?${DEGREES}`;

/** Where map links hold a position. A pin or a journey's end comes before the middle of the view. */
const IN_LINKS = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `[?&]m?lat=${DEGREES}&m?(?:lon|lng)=${DEGREES}`,
  `[?&](?:q|query|pin|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/dir/[^@]*/${PAIR}(?:/@|/?$)`,
  `(?:[?&](?:ll|cp)=|^geo:|/search/|/place/)${PAIR}`,
  // The middle of a journey is no place at all.
  `^(?!.*/dir/).*?/@${PAIR}`,
  `#(?:map|marker)=[\\d.]+/${DEGREES}/${DEGREES}`,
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
  const [, lat, sideBefore, lng, sideAfter] = SPOT.exec(plainly(typed, SPELLINGS)) ?? [];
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
