import type { RouteFacts } from '../routes';
import type fitted from './data/weights.json';
import { type Ground, groundOf, type Rough } from './ground';

/** `npm run survey:fit` fits them to the reported days. */
export type Weights = typeof fitted;

type Times = Partial<Pick<RouteFacts, 'approachMin' | 'descentMin' | 'dayMin'>>;

const STAGES = ['approachMin', 'durationMin', 'descentMin'] as const;
type Stages = Record<(typeof STAGES)[number], number>;

const STEP_MIN = 5;
const STEP_M = 10;

/** An hour for 400 m up and another for 600 m down, with no distance at all. */
const LEAST_MIN_PER_METRE_OF_ASCENT = 60 / 400 + 60 / 600;

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function ascentOf({ approach, cable, onwardUpM, riseM }: Ground, weights: Weights): number | null {
  const climbedM = approach && cable && approach.upM + cable.upM;
  if (climbedM === null && !riseM) return null;

  const byRise = weights.ascentPerMetreOfRise * (riseM ?? 0);
  const byParts =
    weights.ascentPerMetreClimbed * (climbedM ?? 0) + weights.ascentPerMetreOnward * onwardUpM;

  return roundUp(weights.ascentBaseM + Math.max(byRise, byParts, cable?.upM ?? 0), STEP_M);
}

/** Each stage's known time, or else what the ground suggests. */
function stagesOf(facts: RouteFacts, ground: Ground, weights: Weights): Stages | null {
  const { approach, cable, onwardUpM } = ground;
  if (!approach || !cable) return null;

  const approachMin =
    facts.approachMin ?? weights.approachBaseMin + weights.approachPerWalkMin * approach.minutes;

  const durationMin =
    facts.durationMin ??
    weights.cableMinPerMetreUp * cable.upM +
      weights.cableMinPerMetreAlong * cable.alongM +
      weights.cableMinPerGrade * facts.difficulty;

  const climbsDown = facts.wayDown?.how.some((way) => way === 'ferrata' || way === 'same_way');

  const descentMin =
    facts.descentMin ??
    weights.backPerApproachMin * approachMin +
      (climbsDown ? weights.climbDownPerCableMin : weights.backPerCableMin) * durationMin +
      weights.backMinPerMetreOnward * onwardUpM;

  return { approachMin, durationMin, descentMin };
}

/** The unknown stages share what the day leaves over, so that all its times add up. */
function timesOf(facts: RouteFacts, stages: Stages, ascentM: number): Times {
  const unknown = STAGES.filter((name) => facts[name] === null);
  const leastMin = sum(STAGES.map((name) => facts[name] ?? STEP_MIN));

  const likelyMin = Math.max(sum(Object.values(stages)), ascentM * LEAST_MIN_PER_METRE_OF_ASCENT);
  const estimatedMin = unknown.length > 0 ? roundUp(likelyMin, STEP_MIN) : leastMin;
  const dayMin = facts.dayMin ?? Math.max(leastMin, estimatedMin);

  const times: Times = facts.dayMin === null ? { dayMin } : {};
  let spareMin = dayMin - leastMin;

  unknown.forEach((name, index) => {
    const share = stages[name] / sum(unknown.slice(index).map((stage) => stages[stage]));
    const extraMin = Math.round((spareMin * share) / STEP_MIN) * STEP_MIN;
    spareMin -= extraMin;

    // `durationMin` is only ever a recorded time. `timeOnRoute` gives the ferrata what is left.
    if (name !== 'durationMin') times[name] = STEP_MIN + extraMin;
  });

  return times;
}

/** The figures of the day that no source gives, where enough is known to estimate them. */
export function estimateDay(
  facts: RouteFacts,
  rough: Rough,
  weights: Weights,
): Partial<RouteFacts> {
  const ground = groundOf(facts, rough);
  const stages = stagesOf(facts, ground, weights);
  const dayAscentM = facts.dayAscentM ?? ascentOf(ground, weights);

  return {
    ...(stages && timesOf(facts, stages, dayAscentM ?? 0)),
    ...(dayAscentM !== facts.dayAscentM && { dayAscentM }),
  };
}
