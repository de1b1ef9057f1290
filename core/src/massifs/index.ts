import { append } from '../collections';
import { metresBetween } from '../distance';
import { oncePer } from '../memo';
import type { Route } from '../routes';
import { BORDER_RANGES, wordsOf } from '../search';

/** The widest gap between neighbours in one of the catalogue's ranges is 64 km. */
const WIDEST_GAP_M = 80_000;

export interface Massif {
  /** Its name as it fits an address, such as `odle-puez`. */
  id: string;
  name: string;
  /** Never empty, and none is retired. They keep the catalogue's order. */
  routes: Route[];
}

export interface Massifs {
  all: Massif[];
  byId: ReadonlyMap<string, Massif>;
  byRouteId: ReadonlyMap<string, Massif>;
}

function hyphenated(name: string): string {
  return wordsOf(name).join('-');
}

/** A range across a border is one massif, which is filed under its German name. */
const SHARED_SLUGS = new Map(BORDER_RANGES.map(({ de, it }) => [hyphenated(it), hyphenated(de)]));

/** The id of the first massif of that name, with which those of its namesakes begin. */
export function slugOf(name: string): string {
  const slug = hyphenated(name);

  return SHARED_SLUGS.get(slug) ?? slug;
}

/** What a reader of that language calls it, and then its name across the border, if it has one. */
export function massifNames({ name }: Massif, language: string): [string, string?] {
  const range = BORDER_RANGES.find(({ de, it }) => name === de || name === it);
  if (!range) return [name];

  return language.startsWith('it') ? [range.it, range.de] : [range.de, range.it];
}

/** Parts routes into groups, each of which can be crossed from neighbour to neighbour. */
function neighbourhoodsOf(routes: Route[]): Route[][] {
  const unplaced = new Set(routes);
  const groups: Route[][] = [];

  for (const first of unplaced) {
    const reached = new Set([first]);

    for (const route of reached) {
      for (const other of unplaced) {
        if (metresBetween(route, other) > WIDEST_GAP_M) continue;

        reached.add(other);
        unplaced.delete(other);
      }
    }

    groups.push(routes.filter((route) => reached.has(route)));
  }

  return groups;
}

/** Bundled routes come first, so that a moderator's namesake never takes a massif's id or name. */
function bySeniority(one: Route, other: Route): number {
  const added = Number(one.addedByModerator ?? false) - Number(other.addedByModerator ?? false);

  return added || (one.id < other.id ? -1 : 1);
}

function namesakesOf(slug: string, routes: Route[]): Massif[] {
  return neighbourhoodsOf(routes)
    .map((group) => ({ group, senior: group.reduce((a, b) => (bySeniority(a, b) < 0 ? a : b)) }))
    .sort((a, b) => bySeniority(a.senior, b.senior))
    .map(({ group, senior }, rank) => ({
      id: rank === 0 ? slug : `${slug}-${senior.id}`,
      name: senior.massif ?? slug,
      routes: group,
    }));
}

/** The massifs that these routes name. Two of one name that lie far apart are two massifs. */
export const massifsOf = oncePer((routes: readonly Route[]): Massifs => {
  const bySlug = new Map<string, Route[]>();

  for (const route of routes) {
    const slug = route.retired ? '' : slugOf(route.massif ?? '');
    if (slug !== '') append(bySlug, slug, route);
  }

  const all = [...bySlug].flatMap(([slug, namesakes]) => namesakesOf(slug, namesakes));

  const byId = new Map(all.map((massif) => [massif.id, massif]));

  for (const [slug, id] of SHARED_SLUGS) {
    const massif = byId.get(id);
    if (massif) byId.set(slug, massif);
  }

  return {
    all,
    byId,
    byRouteId: new Map(all.flatMap((massif) => massif.routes.map(({ id }) => [id, massif]))),
  };
});
