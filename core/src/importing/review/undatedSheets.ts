import { remembering } from '../../memo';
import { askedIfClimbed } from '../tables/judgeRows';
import type { TableClimb } from '../tables/readTable';
import { saysDone, saysUndated } from '../tables/signs';
import { findDate } from '../tables/writtenDate';

function explainsItself(sheet: string): boolean {
  return saysUndated(sheet) || saysDone(sheet) || findDate(sheet) !== null;
}

/** Beside a sheet of dated climbs, one with no date at all may hold wishes, whatever it is called. */
export function withUndatedSheetsAsked(found: TableClimb[]): TableClimb[] {
  const datedSheets = new Map<string, Set<string>>();
  const isExplained = remembering(explainsItself);

  for (const {
    source: { file, sheet },
    date,
    verdict,
  } of found) {
    if (sheet && date && verdict.is !== 'leftOut')
      datedSheets.set(file, (datedSheets.get(file) ?? new Set<string>()).add(sheet));
  }

  return found.map((climb) => {
    const { file, sheet = '' } = climb.source;
    const mayBeWish = datedSheets.get(file)?.has(sheet) === false && !isExplained(sheet);

    return mayBeWish ? { ...climb, verdict: askedIfClimbed(climb.verdict) } : climb;
  });
}
