import type { RouteFacts } from './schema';

export interface TimeOnRoute {
  minutes: number;
  /** An estimate is always shown with "≈", and never feeds a plan. */
  estimated: boolean;
}

const MINUTES_PER_METRE_UP = 0.15;
const MINUTES_PER_METRE_ALONG = 0.02;
const MINUTES_PER_GRADE = 10;
const ESTIMATE_STEP = 15;

type Figures = Pick<RouteFacts, 'durationMin' | 'gainM' | 'lengthM' | 'difficulty'>;

/** The recorded time, else an estimate where gain and length allow one, else null. */
export function timeOnRoute(route: Figures): TimeOnRoute | null {
  const { durationMin, gainM, lengthM, difficulty } = route;

  if (durationMin !== null) return { minutes: durationMin, estimated: false };
  if (gainM === null || lengthM === null) return null;

  const minutes =
    gainM * MINUTES_PER_METRE_UP +
    lengthM * MINUTES_PER_METRE_ALONG +
    difficulty * MINUTES_PER_GRADE;

  return { minutes: Math.round(minutes / ESTIMATE_STEP) * ESTIMATE_STEP, estimated: true };
}
