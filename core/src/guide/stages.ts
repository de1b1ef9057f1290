import { type RouteFacts, type TimeOnRoute, timeOnRoute } from '../routes';
import { SAME_HEIGHT_M, topOf } from './figures';

const GAIN_SMOOTHED_AWAY_M = 15;

/** A traverse may dip this far below both of its ends. */
const DIP_M = 50;

export interface DayStage {
  name: 'approach' | 'ferrata' | 'back';
  time: TimeOnRoute | null;
  /** Negative on the way down. */
  climbM: number | null;
  lengthM: number | null;
}

/** A route's highest point can be the summit beyond the exit. The cable's measured gain tells. */
function climbsToItsHighest({ startAltM, gainM, altMaxM, measured }: RouteFacts): boolean {
  if (startAltM === null || gainM === null || altMaxM === null) return false;

  return measured.includes('gainM') && startAltM + gainM >= altMaxM - GAIN_SMOOTHED_AWAY_M;
}

/** The stage that crosses the day's top. Null where an end of the cable is, or may be, the top. */
export function stageOfTop(route: RouteFacts): DayStage['name'] | null {
  const { startAltM, exitAltM, altMaxM } = route;
  const topM = topOf(route)?.altM;
  if (topM === undefined) return null;
  if (topM < Math.max(startAltM ?? 0, exitAltM ?? 0) + SAME_HEIGHT_M) return null;

  const endsLower = startAltM !== null && exitAltM !== null && exitAltM < startAltM;
  const isRoutesOwn = altMaxM !== null && topM < altMaxM + SAME_HEIGHT_M;
  if (isRoutesOwn && exitAltM === null) return null;
  if (isRoutesOwn && (endsLower || climbsToItsHighest(route))) return 'ferrata';

  return endsLower ? null : 'back';
}

/** A route that loses more height than it gains is told by its drop. */
function climbOnCableOf({ startAltM, exitAltM, gainM }: RouteFacts): number | null {
  const dropM = startAltM !== null && exitAltM !== null ? startAltM - exitAltM : 0;

  return dropM > Math.max(gainM ?? 0, SAME_HEIGHT_M) ? -dropM : gainM;
}

/** A register's gain and length are its whole trail's, which may begin in the valley. */
function cableOf(route: RouteFacts): Pick<DayStage, 'climbM' | 'lengthM'> {
  const { sat, altMinM, startAltM, exitAltM, lengthM } = route;
  const hasHeights = altMinM !== null && startAltM !== null && exitAltM !== null;

  if (sat && hasHeights && altMinM < Math.min(startAltM, exitAltM) - DIP_M) {
    return { climbM: exitAltM - startAltM, lengthM: null };
  }

  return { climbM: climbOnCableOf(route), lengthM };
}

/** Whether the day rides down by a lift that it did not begin at. */
export function endsAtLift({ dayFrom, wayDown }: RouteFacts): boolean {
  return dayFrom?.kind !== 'lift' && !!wayDown?.how.includes('lift');
}

/** Known only where the day is walked back to where it began. */
function climbBackOf(route: RouteFacts): number | null {
  const { dayFrom, dayTo, exitAltM, wayDown } = route;
  if (!dayFrom?.altM || exitAltM === null || !wayDown || dayTo || endsAtLift(route)) return null;

  const highestM = stageOfTop(route) === 'back' ? Number(topOf(route)?.altM) : exitAltM;

  return dayFrom.altM - highestM;
}

export function stagesOf(route: RouteFacts): [DayStage, DayStage, DayStage] {
  function timeOf(fact: 'approachMin' | 'descentMin'): TimeOnRoute | null {
    const minutes = route[fact];

    return minutes === null ? null : { minutes, estimated: route.estimated.includes(fact) };
  }

  return [
    {
      name: 'approach',
      time: timeOf('approachMin'),
      climbM: route.approachAscentM,
      lengthM: route.approachLengthM,
    },
    { name: 'ferrata', time: timeOnRoute(route), ...cableOf(route) },
    { name: 'back', time: timeOf('descentMin'), climbM: climbBackOf(route), lengthM: null },
  ];
}
