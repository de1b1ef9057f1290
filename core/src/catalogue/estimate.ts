import { addUp, type RouteFacts, type StageTimes } from '../routes';
import type fitted from './data/weights.json';
import { type Ground, groundOf, type Rough } from './ground';

/** `npm run survey:fit` fits them to the reported days. */
export type Weights = typeof fitted;

const STEP_M = 10;

/** An hour for 400 m up and another for 600 m down, with no distance at all. */
const LEAST_MIN_PER_METRE_OF_ASCENT = 60 / 400 + 60 / 600;

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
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
function stagesOf(facts: RouteFacts, ground: Ground, weights: Weights): StageTimes | null {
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
    ...(stages && addUp(facts, stages, (dayAscentM ?? 0) * LEAST_MIN_PER_METRE_OF_ASCENT)),
    ...(dayAscentM !== facts.dayAscentM && { dayAscentM }),
  };
}
