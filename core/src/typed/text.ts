import { tidyName } from '../fields/tidy';

/** Keyboards and web pages have many marks for a degree, a minute, a second and a minus. */
export function tidy(text: string): string {
  return tidyName(text)
    .toLowerCase()
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[–—−]/g, '-');
}

export function plainly(typed: string, ways: [RegExp, string][]): string {
  return ways.reduce((text, [way, plain]) => text.replace(way, plain), typed);
}

export function decimal(digits = '0'): number {
  return Number(digits.replace(',', '.'));
}
