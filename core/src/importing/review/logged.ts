import { append } from '../../collections';
import { tidyName } from '../../fields';
import { markOf } from '../../imports';
import { OWN_ROUTE_NAME_MAX } from '../../ownRoutes';
import { wordsOf } from '../../search';
import type { FoundClimb, KnownDate } from '../found';
import { cut } from '../tables/details';

/** A climb that the logbook has: of a route of the catalogue, or of an own route by its name. */
export interface LoggedClimb {
  id?: string;
  date: KnownDate;
  /** Its id, if it is a tick. */
  tickId?: string;
  routeId?: string;
  ownName?: string;
}

export function ownNameOf({ asOwn, source }: FoundClimb): string {
  const name = [asOwn?.name ?? '', source.text, source.file].find((text) =>
    /[\p{L}\p{N}]/u.test(text),
  );

  return cut(tidyName(name ?? '?'), OWN_ROUTE_NAME_MAX);
}

/** The same for two spellings of one own route. */
export function ownKey(name: string): string {
  return `own ${wordsOf(name).join('') || name}`;
}

function routeKeyOf(climb: FoundClimb): string | undefined {
  if (climb.verdict.is === 'own') return ownKey(ownNameOf(climb));

  return climb.verdict.is === 'route' ? climb.verdict.routeId : undefined;
}

type Marked<Item> = Item & { isLogged?: true; tickId?: string };

/** Each logged climb stands for one found climb, so that a repeat in the same year still comes in. */
class Ledger {
  private readonly byRoute = new Map<string, LoggedClimb[]>();
  private readonly byMark = new Map<string, LoggedClimb>();
  private readonly claimed = new Set<LoggedClimb>();

  constructor(logbook: readonly LoggedClimb[]) {
    for (const climb of logbook) {
      if (climb.id) this.byMark.set(markOf(climb.id), climb);
      if (climb.routeId) append(this.byRoute, climb.routeId, climb);
      if (climb.ownName) append(this.byRoute, ownKey(climb.ownName), climb);
    }
  }

  /** A climb of an export is known whatever has been changed in it since. A tick still takes its date. */
  hasCopyOf({ exportedId, date }: FoundClimb): boolean {
    const copy = exportedId === undefined ? undefined : this.byMark.get(markOf(exportedId));
    if (!copy || (date && !copy.date)) return false;

    this.claimed.add(copy);

    return true;
  }

  /** An undated climb adds nothing to a route that is logged at all. */
  has(key: string, date: KnownDate): boolean {
    const same = this.byRoute.get(key)?.filter((climb) => climb.date === date) ?? [];
    if (date) same.forEach((climb) => this.claimed.add(climb));

    return date ? same.length > 0 : this.byRoute.has(key);
  }

  claim(key: string, fits: (date: KnownDate) => boolean): LoggedClimb | undefined {
    const climb = this.byRoute.get(key)?.find((each) => !this.claimed.has(each) && fits(each.date));
    if (climb) this.claimed.add(climb);

    return climb;
  }
}

/** Two files can tell of one day, and a route takes one undated climb. A row written twice is two. */
function withoutRepeats<Item extends FoundClimb>(items: Item[]): Item[] {
  const firstSeenIn = new Map<string, string>();

  return items.map((item) => {
    const route = routeKeyOf(item);
    if (!route) return item;

    const [climb, table] = [`${route} ${item.date}`, `${item.source.file} ${item.source.sheet}`];
    const earlier = firstSeenIn.get(climb);
    if (!earlier) firstSeenIn.set(climb, table);

    const isRepeat = earlier !== undefined && (earlier !== table || !item.date);

    return isRepeat ? { ...item, verdict: { is: 'leftOut', reason: 'repeated' } } : item;
  });
}

/** Marks what the logbook has already, and the ticks that get a date. */
export function markLogged<Item extends FoundClimb>(
  items: Item[],
  logbook: readonly LoggedClimb[],
): Marked<Item>[] {
  const ledger = new Ledger(logbook);

  function bySameDate(item: Item): Marked<Item> {
    const { verdict, date } = item;
    const key = routeKeyOf(item);
    if (key)
      return ledger.hasCopyOf(item) || ledger.has(key, date) ? { ...item, isLogged: true } : item;
    if (verdict.is !== 'doubtful') return item;

    // It was asked about when this file was first brought.
    const routeId = date
      ? verdict.routeIds.find((id) => ledger.claim(id, (logged) => logged === date))
      : undefined;
    if (routeId) return { ...item, verdict: { is: 'route', routeId }, isLogged: true };

    return ledger.has(ownKey(ownNameOf(item)), date)
      ? { ...item, verdict: { is: 'own' }, isLogged: true }
      : item;
  }

  function byVaguerDate(item: Marked<Item>): Marked<Item> {
    const { date } = item;
    const key = routeKeyOf(item);
    if (!key || !date || item.isLogged) return item;

    const overlaps = (logged: KnownDate): boolean =>
      logged !== '' && (logged.startsWith(date) || date.startsWith(logged));
    if (ledger.claim(key, overlaps)) return { ...item, isLogged: true };

    return { ...item, tickId: ledger.claim(key, (logged) => logged === '')?.tickId };
  }

  const isSure = ({ verdict }: Item): boolean => verdict.is !== 'doubtful';

  return withoutRepeats(items)
    .map((item) => (isSure(item) ? bySameDate(item) : item))
    .map((item) => (isSure(item) ? item : bySameDate(item)))
    .map(byVaguerDate);
}
