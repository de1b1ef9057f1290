import type { WriteName } from '../../../mobile/src/lib/sync/kinds';
import type { Dice } from '../dice';
import type { Action, Area } from './area';
import { checkIns } from './checkIns';
import { conditions } from './conditions';
import { corrections } from './corrections';
import { favourites } from './favourites';
import { groups } from './groups';
import { imports } from './imports';
import { inbox } from './inbox';
import { lineOffers } from './lineOffers';
import { lists } from './lists';
import { outings } from './outings';
import { ownRoutes } from './ownRoutes';
import { photos } from './photos';
import { posts } from './posts';
import { profile } from './profile';

const areas = [
  checkIns,
  conditions,
  corrections,
  favourites,
  groups,
  imports,
  inbox,
  lineOffers,
  lists,
  outings,
  ownRoutes,
  photos,
  posts,
  profile,
];

export const actions: Partial<Record<WriteName, Action<unknown>>> = Object.assign(
  {},
  ...areas.map((area) => area.actions),
);

export const recordRules: Area['records'] = Object.assign({}, ...areas.map((area) => area.records));

/** A history keeps to two or three areas, so that its writes get in each other's way. */
export function chooseKinds(dice: Dice): WriteName[] {
  const chosen = dice.shuffled(areas).slice(0, 2 + dice.below(2));
  const kinds = chosen.flatMap((area) => [...Object.keys(area.actions), ...(area.alsoMakes ?? [])]);

  return [...new Set(kinds as WriteName[])];
}
