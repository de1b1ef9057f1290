import { metresBetween, type Spot } from '@cengia/core/distance';
import {
  type EditableFacts,
  type FactChanges,
  newRouteSchema,
  NOTHING_RECORDED,
  type Proposal,
  type Question,
  QUESTIONED_FIGURES,
} from '@cengia/core/routes';
import { wordsOf } from '@cengia/core/search';
import { closestApproach } from '@cengia/core/tracks';
import { iso1A2Code } from '@rapideditor/country-coder';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { found } from '../../http/refusal';
import { tracks } from '../../tables/tracks';
import { unseenIn } from './editing';
import { listedPlaces, type Place, spelledAsKnown } from './places';
import { findRoute, type RouteRow } from './queries';

/** One record can mark a route's foot, and another its summit or its car park. */
const SAME_PLACE_M = 5000;
const SAME_REGION_M = 40_000;
const NEAR_TRACK_M = 300;

/** About a kilometre. Many routes climb to a ridge that is a border. */
const BORDER_SLACK_DEGREES = 0.01;

/** A new figure is far from the last when it differs both by this much and by this factor. */
const FAR = {
  difficulty: { by: 2, factor: 1 },
  durationMin: { by: 45, factor: 2 },
  gainM: { by: 100, factor: 1.5 },
  lengthM: { by: 200, factor: 2 },
  altMinM: { by: 300, factor: 1 },
  altMaxM: { by: 300, factor: 1 },
  startAltM: { by: 300, factor: 1 },
  exitAltM: { by: 300, factor: 1 },
  dayMin: { by: 90, factor: 1.5 },
  dayAscentM: { by: 200, factor: 1.5 },
};

const UNTELLING_WORDS = new Set(
  wordsOf(`
    via vf ferrata sentiero attrezzato klettersteig steig
    di del dell della delle dei degli al alla de du des la le am der
  `),
);

function touches(changes: FactChanges, ...names: (keyof FactChanges)[]): boolean {
  return names.some((name) => name in changes);
}

function namesOf({ name, altNames }: Pick<Place, 'name' | 'altNames'>): string[][] {
  return [name, ...altNames]
    .map((each) => wordsOf(each.replace(/klettersteig\b/i, '')))
    .map((words) => words.filter((word) => !UNTELLING_WORDS.has(word)))
    .filter((words) => words.length > 0);
}

/** "Tridentina" is "Ferrata Brigata Tridentina". Two routes may share another name, as stages do. */
function isNamedAlike(facts: EditableFacts, other: Place): boolean {
  const isPartOf = (part: string[], whole: string[]): boolean =>
    part.every((word) => whole.includes(word));
  const isAmong = ([name]: string[][], names: string[][]): boolean =>
    name !== undefined && names.some((each) => isPartOf(name, each) || isPartOf(each, name));

  return isAmong(namesOf(facts), namesOf(other)) || isAmong(namesOf(other), namesOf(facts));
}

function nearestFirst(
  places: Place[],
  to: Spot,
  withinM: number,
): (Place & { distanceM: number })[] {
  return places
    .map((place) => ({ ...place, distanceM: Math.round(metresBetween(place, to)) }))
    .filter(({ distanceM }) => distanceM <= withinM)
    .sort((a, b) => a.distanceM - b.distanceM);
}

function sameRoute(facts: EditableFacts, others: Place[]): Question[] {
  return nearestFirst(others, facts, SAME_PLACE_M)
    .filter((other) => isNamedAlike(facts, other))
    .map(({ id, name, distanceM }) => ({ kind: 'same_route', routeId: id, name, distanceM }));
}

function farFigures(before: EditableFacts, after: EditableFacts): Question[] {
  return QUESTIONED_FIGURES.flatMap((fact): Question[] => {
    const [last, given] = [before[fact], after[fact]];
    if (last === null || given === null) return [];

    const [less, more] = [Math.min(last, given), Math.max(last, given)];
    const isFar = more - less >= FAR[fact].by && more >= less * FAR[fact].factor;

    return isFar ? [{ kind: 'far_figure', fact, last, given }] : [];
  });
}

function wrongCountry({ country, lat, lng }: EditableFacts): Question[] {
  const steps = [0, -BORDER_SLACK_DEGREES, BORDER_SLACK_DEGREES];
  const around = steps.flatMap((east) =>
    steps.map((north) => iso1A2Code([lng + east, lat + north])),
  );
  if (around.includes(country)) return [];

  return [{ kind: 'wrong_country', given: country, found: iso1A2Code([lng, lat]) }];
}

function newRegion(facts: EditableFacts, places: Place[]): Question[] {
  if (spelledAsKnown(places, facts.region)) return [];

  const inCountry = places.filter(({ country }) => country === facts.country);
  const [nearest] = nearestFirst(inCountry, facts, SAME_REGION_M);

  return [{ kind: 'new_region', given: facts.region, nearby: nearest?.region ?? null }];
}

function offTrack(ctx: Context, route: RouteRow, to: Spot): Question[] {
  const segments = ctx.db.select().from(tracks).where(eq(tracks.routeId, route.id)).get()
    ?.track.segments;
  if (!segments) return [];

  const distanceM = closestApproach(segments, to);
  const movesAway = distanceM > Math.max(NEAR_TRACK_M, closestApproach(segments, route.facts));

  return movesAway ? [{ kind: 'off_track', distanceM: Math.round(distanceM) }] : [];
}

function editConflict(route: RouteRow, { changes, basedOn = {} }: Proposal): Question[] {
  const current = unseenIn(route, changes, basedOn);

  return Object.keys(current).length > 0 ? [{ kind: 'edit_conflict', current }] : [];
}

/** What a moderator should answer before the changes are saved. Facts that stay are not doubted. */
export function questionsOn(ctx: Context, proposal: Proposal): Question[] {
  const { id, changes } = proposal;
  const route = findRoute(ctx, id);
  const known = route?.facts ?? found(newRouteSchema.safeParse({ id, ...changes }).data);
  const facts = { ...NOTHING_RECORDED, ...known, ...changes };

  const moves = touches(changes, 'lat', 'lng');
  const mayBeAnother = moves || touches(changes, 'name');
  const places = mayBeAnother || touches(changes, 'region') ? listedPlaces(ctx) : [];
  const others = places.filter((place) => place.id !== id);

  return [
    route && editConflict(route, proposal),
    mayBeAnother && sameRoute(facts, others),
    route && farFigures(route.facts, facts),
    (moves || touches(changes, 'country')) && wrongCountry(facts),
    touches(changes, 'region') && newRegion(facts, places),
    route && moves && offTrack(ctx, route, facts),
  ].flatMap((questions) => questions || []);
}
