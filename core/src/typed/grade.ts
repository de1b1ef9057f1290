import { type Grade, GRADES } from '../routes';
import { tidy } from './text';

/** Austrian letters, and Italian and French grades, by their K. D is K4 on all three scales. */
const OTHER_SCALES: Record<Grade, string[]> = {
  1: ['a', 'facile'],
  2: ['b', 'pd', 'poco difficile'],
  3: ['c', 'ad', 'media', 'moderatamente difficile'],
  4: ['d', 'difficile'],
  5: ['d/e', 'md', 'td', 'molto difficile'],
  // A lone F is the easiest grade in Italy, and the hardest in Austria.
  6: ['e', 'e/f', 'ed', 'estremamente difficile'],
};

const HARDEST = 6;

function valueOf(grade: string): number {
  const [, number] = /^(?:ks? ?)?([1-6](?:[.,]5)?)$/.exec(grade) ?? [];

  return Number(number?.replace(',', '.') ?? GRADES.find((k) => OTHER_SCALES[k].includes(grade)));
}

function topOf(text: string): number {
  const typed = tidy(text).replace(/^(?:eea|grad[eo]?)[ -]+/, '');
  const range = typed.replace(/ ?[+-]$/, '').replace(/ ?[-/] ?| (?:bis|to) /, '/');

  const value = valueOf(range) || Math.max(...range.split('/').map(valueOf));

  return Math.ceil(typed.endsWith('+') ? value + 0.5 : value);
}

/** K from `4+`, `K3-4`, `MD` or `K4 (C/D)`. It leans hard: a range takes its top, and a plus goes up. */
export function readGrade(text: string): Grade | undefined {
  const scales = text.trim().replace(/\)$/, '').split('(');
  const grade = Math.min(HARDEST, Math.max(...scales.map(topOf)));

  return GRADES.find((k) => k === grade);
}
