import type { Route } from '../../routes';
import type { FoundClimb, KnownDate, Source, Verdict } from '../found';
import type { TableClimb } from '../tables/readTable';
import type { DayOrder } from '../tables/settleDate';
import { type LoggedClimb, markLogged } from './logged';
import { neighbourFinder } from './neighbours';
import { withRecordingsJoined } from './recorded';
import { withUndatedSheetsAsked } from './undatedSheets';

/** What the member has said so far. */
export interface Answers {
  dayOrder?: DayOrder;
  /** By the key of each item. */
  verdicts: Record<string, Verdict>;
}

export interface ReviewItem extends FoundClimb {
  /** The same for as long as its row says the same, whatever else is corrected. */
  key: string;
  /** What was made of it before the member's answer. */
  proposed: Verdict;
  /** Those of the routes in doubt that lie near the member's other climbs of that time. */
  nearOthers: string[];
  /** The logbook has it already. */
  isLogged?: true;
  /** The undated climb of the logbook to which it gives a date. */
  tickId?: string;
}

export interface Review {
  items: ReviewItem[];
  /** The first date that reads either way round, to ask by. */
  dayQuestion?: { source: Source } & Record<DayOrder, KnownDate>;
}

interface ReviewContext {
  /** Retired routes too. */
  byId: ReadonlyMap<string, Route>;
  logbook: readonly LoggedClimb[];
  today: string;
}

/** An export names routes by id: one may have been merged since, or be another server's. */
function inCatalogue(verdict: Verdict, byId: ReviewContext['byId']): Verdict {
  if (verdict.is !== 'route') return verdict;

  const route = byId.get(verdict.routeId);

  return route ? { is: 'route', routeId: route.mergedInto ?? route.id } : { is: 'own' };
}

/** Sets what was found beside the member's answers and their logbook. Nothing is saved. */
export function reviewOf(found: TableClimb[], answers: Answers, context: ReviewContext): Review {
  const seen = new Map<string, number>();
  const sure = found.flatMap(({ date, verdict }) =>
    verdict.is === 'route' ? { date, routeId: verdict.routeId } : [],
  );
  const nearOthersOf = neighbourFinder([...context.logbook, ...sure], context.byId);
  let dayQuestion: Review['dayQuestion'];

  const items = withRecordingsJoined(withUndatedSheetsAsked(found)).map(
    ({ eitherWay, recording, ...climb }): ReviewItem => {
      const { source } = climb;
      const place = [source.file, source.sheet, source.row, climb.asOwn?.name].join('\n');
      seen.set(place, (seen.get(place) ?? 0) + 1);

      const key = `${place}\n${seen.get(place)}`;
      const date = (answers.dayOrder && eitherWay?.[answers.dayOrder]) ?? climb.date;
      const isAhead = date > context.today;

      const proposed: Verdict =
        isAhead && climb.verdict.is !== 'leftOut'
          ? { is: 'leftOut', reason: 'wish' }
          : inCatalogue(climb.verdict, context.byId);
      const verdict = answers.verdicts[key] ?? proposed;

      if (eitherWay && verdict.is !== 'leftOut') dayQuestion ??= { source, ...eitherWay };

      return {
        ...climb,
        key,
        date: isAhead ? '' : date,
        proposed,
        verdict,
        nearOthers: nearOthersOf(climb),
      };
    },
  );

  return { items: markLogged(items, context.logbook), dayQuestion };
}
