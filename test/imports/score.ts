import type { ProposedRow } from '../../dev/import/propose';

export interface Score {
  /** The rows that name routes of the catalogue, and those of them that were matched unaided. */
  named: number;
  matched: number;
  /** Matched to a route that the row does not name. */
  wrong: string[];
  wrongDates: string[];
  /** Asked about, left out or kept as an own route, where something else was expected. */
  others: string[];
}

const NO_ROUTE = ['ask', 'own route', 'skip'];

/** An expected route may be given by a part of its id. */
export function scoreOf(expected: ProposedRow[], proposed: ProposedRow[]): Score {
  const score: Score = { named: 0, matched: 0, wrong: [], wrongDates: [], others: [] };

  for (const row of new Set([...expected, ...proposed].map((each) => each.row))) {
    const [wanted = [], got = []] = [expected, proposed].map((all) =>
      all.filter((each) => each.row === row),
    );
    const says = (all: ProposedRow[]): string =>
      all.map(({ result, date }) => `${result} ${date}`.trim()).join(' + ');
    const account = `${row}: ${says(got)}, and not ${says(wanted)}`;

    const isWanted = ({ result }: ProposedRow): boolean =>
      wanted.some((each) => result.includes(each.result));
    const isRight = got.length === wanted.length && got.every(isWanted);
    const climbs = got.filter(({ result }) => result !== 'skip');

    if (wanted.some(({ result }) => !NO_ROUTE.includes(result))) {
      score.named += 1;
      score.matched += Number(isRight);
    }

    if (got.some((each) => !NO_ROUTE.includes(each.result) && !isWanted(each)))
      score.wrong.push(account);
    else if (!isRight) score.others.push(account);

    const hasWrongDate = climbs.some(({ date }) => wanted.every((each) => each.date !== date));
    if (wanted[0]?.result !== 'skip' && hasWrongDate) score.wrongDates.push(account);
  }

  return score;
}
