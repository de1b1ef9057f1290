import {
  type BelongingsReview,
  countOf,
  type Review,
  type ReviewItem,
} from '@cengia/core/importing';

export const REVIEW_TABS = ['toCheck', 'matched', 'leftOut'] as const;
type ReviewTab = (typeof REVIEW_TABS)[number];

export type Groups = Record<ReviewTab | 'own' | 'logged', ReviewItem[]>;

const GROUP_OF_VERDICT = {
  route: 'matched',
  doubtful: 'toCheck',
  own: 'own',
  leftOut: 'leftOut',
} as const;

export function groupsOf(items: ReviewItem[]): Groups {
  const groups: Groups = { matched: [], toCheck: [], own: [], logged: [], leftOut: [] };

  for (const item of items)
    groups[item.isLogged ? 'logged' : GROUP_OF_VERDICT[item.verdict.is]].push(item);

  return groups;
}

function isFurniture({ verdict }: ReviewItem): boolean {
  return verdict.is === 'leftOut' && (verdict.reason === 'heading' || verdict.reason === 'total');
}

/** A question stays in its place once it is answered. In the other tabs, what may be a mistake is first. */
export function itemsOfTab(tab: ReviewTab, items: ReviewItem[], answered: object): ReviewItem[] {
  const { own, matched, leftOut, logged } = groupsOf(items);

  switch (tab) {
    case 'toCheck':
      return items.filter(
        ({ key, proposed, isLogged }) =>
          proposed.is === 'doubtful' && (!isLogged || key in answered),
      );
    case 'matched':
      return [...own, ...matched];
    case 'leftOut':
      return [
        ...leftOut.filter((item) => !isFurniture(item)),
        ...logged,
        ...leftOut.filter(isFurniture),
      ];
  }
}

/** The first that has something to show. */
export function firstTabOf(
  { items, dayQuestion }: Review,
  belongings: BelongingsReview,
): ReviewTab {
  const others = {
    toCheck: dayQuestion ? 1 : 0,
    matched: countOf(belongings.fresh),
    leftOut: belongings.stopped.length + belongings.staysBehind.length,
  };

  return (
    REVIEW_TABS.find((tab) => others[tab] + itemsOfTab(tab, items, {}).length > 0) ?? 'toCheck'
  );
}

/** The ids of the routes that a row may be, the likeliest first. */
export function offeredFor({ proposed, verdict, nearOthers }: ReviewItem): string[] {
  const ids = [proposed, verdict].flatMap((each) => {
    if (each.is === 'route') return each.routeId;

    return each.is === 'doubtful' ? each.routeIds : [];
  });

  return [...new Set([...nearOthers, ...ids])];
}
