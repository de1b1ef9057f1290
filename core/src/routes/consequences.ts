import { metresBetween, type Spot } from '../distance';
import { exitOf, parkingOf, SAME_PARKING_M } from './parking';
import type { RouteFacts } from './schema';

type Consequence = (before: RouteFacts, after: RouteFacts) => Partial<RouteFacts>;

/** An end of the cable that moves less than this keeps what was measured there. */
const SAME_END_M = 100;

/** A start that is further than this from both old ends is on another mountain. */
const SAME_SITE_M = 1000;

const APPROACH_UNMEASURED = { approachLengthM: null, approachAscentM: null };

function leaves(from: Spot | null, to: Spot | null, reachM: number): boolean {
  return !!from && (!to || metresBetween(from, to) > reachM);
}

const ofTheStart: Consequence = (before, after) =>
  leaves(before, after, SAME_END_M) ? { ...APPROACH_UNMEASURED, startAltM: null } : {};

const ofTheExit: Consequence = (before, after) =>
  leaves(exitOf(before), exitOf(after), SAME_END_M) ? { exitAltM: null } : {};

const ofTheSite: Consequence = (before, after) =>
  [before, exitOf(before) ?? before].every((end) => leaves(end, after, SAME_SITE_M))
    ? { exitLat: null, exitLng: null, exitAltM: null, horizon: null, landmarks: [] }
    : {};

const ofTheParking: Consequence = (before, after) => {
  const { dayFrom, landmarks } = before;
  const parking = parkingOf(after);

  if (leaves(parkingOf(before), parking, SAME_PARKING_M)) {
    return { parkingName: null, ...(dayFrom?.kind === 'road' && APPROACH_UNMEASURED) };
  }

  const nearest = landmarks.find(({ kind }) => kind === 'nearest_parking');
  const confirms = nearest && !leaves(nearest, parking, SAME_PARKING_M);

  return confirms && dayFrom?.kind === 'nearest_parking'
    ? { dayFrom: { ...dayFrom, kind: 'road' } }
    : {};
};

/** A trailhead that only repeats where the day begins moves with it. */
const ofTheDayStart: Consequence = ({ dayFrom: was, trailhead }, { dayFrom: is }) => ({
  ...(was?.kind !== is?.kind && APPROACH_UNMEASURED),
  ...(trailhead === was?.name && trailhead !== is?.name && { trailhead: is?.name ?? null }),
});

const ofTheLift: Consequence = ({ usesLift: used, features, landmarks }, { usesLift }) => {
  if (usesLift === used || usesLift === null) return {};

  const others = features.filter((feature) => feature !== 'cable_car');
  if (usesLift) return { features: [...others, 'cable_car'] };

  const stations = ['lift_bottom', 'lift_top'];

  return {
    lift: null,
    features: others,
    landmarks: landmarks.filter(({ kind }) => !stations.includes(kind)),
  };
};

const CONSEQUENCES = [ofTheStart, ofTheExit, ofTheParking, ofTheDayStart, ofTheLift, ofTheSite];

/** The facts that hung on those that have been edited, as they now must be. */
export function consequencesOf(before: RouteFacts, after: RouteFacts): Partial<RouteFacts> {
  return CONSEQUENCES.reduce((all, each) => ({ ...all, ...each(before, after) }), {});
}
