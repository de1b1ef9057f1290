import type { RouteFacts } from '../routes';
import type { MeasuredRow } from './schema';

export type Rough = NonNullable<MeasuredRow['rough']>;

/** The size of a day's parts, as well as it is known: good for an estimate, and never shown. */
export interface Ground {
  approach: { minutes: number; upM: number } | null;
  cable: { upM: number; alongM: number } | null;
  /** From the exit on to the day's top. */
  onwardUpM: number;
  /** From where the day begins to its top. */
  riseM: number | null;
}

/** Signposts allow an hour for 300 to 400 m. */
const METRES_UP_A_MINUTE = 6;

/** The catalogue's median cable is about twice as long as it is high. */
const CABLE_LENGTH_PER_METRE_UP = 2;

function riseBetween(fromM?: number | null, toM?: number | null): number | null {
  return fromM && toM ? Math.max(0, toM - fromM) : null;
}

/** A rough walk can begin at another place than the day does, so reported figures come first. */
function approachOf(facts: RouteFacts, rough: Rough): Ground['approach'] {
  const riseM = riseBetween(facts.dayFrom?.altM, facts.startAltM ?? facts.altMinM);
  const knownUpM = facts.approachAscentM ?? riseM;

  if (facts.approachMin !== null) {
    const mostUpM = facts.approachMin * METRES_UP_A_MINUTE;

    return {
      minutes: facts.approachMin,
      upM: knownUpM ?? Math.min(mostUpM, rough.approachAscentM ?? mostUpM),
    };
  }

  if (rough.approachMin === undefined && riseM === null) return null;

  const minutes = Math.max(rough.approachMin ?? 0, (riseM ?? 0) / METRES_UP_A_MINUTE);

  return { minutes, upM: knownUpM ?? rough.approachAscentM ?? minutes * METRES_UP_A_MINUTE };
}

function cableOf(facts: RouteFacts, rough: Rough): Ground['cable'] {
  const upM = facts.gainM ?? rough.gainM;
  const alongM = facts.lengthM ?? rough.lengthM;

  if (upM !== undefined) return { upM, alongM: alongM ?? upM * CABLE_LENGTH_PER_METRE_UP };

  return alongM === undefined ? null : { upM: alongM / CABLE_LENGTH_PER_METRE_UP, alongM };
}

export function groundOf(facts: RouteFacts, rough: Rough): Ground {
  const { dayFrom, dayTop, altMaxM } = facts;

  return {
    approach: approachOf(facts, rough),
    cable: cableOf(facts, rough),
    onwardUpM: riseBetween(altMaxM, dayTop?.altM) ?? rough.summitAscentM ?? 0,
    riseM: riseBetween(dayFrom?.altM, dayTop?.altM ?? altMaxM),
  };
}
