import type { RouteFacts } from './schema';

export interface TimeOnRoute {
  minutes: number;
  /** An estimate is always shown with "≈". */
  estimated: boolean;
}

type Times = Pick<RouteFacts, 'durationMin' | 'dayMin' | 'approachMin' | 'descentMin'>;

/** The recorded time, else what the day leaves for the cable, else null. */
export function timeOnRoute(route: Times): TimeOnRoute | null {
  const { durationMin, dayMin, approachMin, descentMin } = route;

  if (durationMin !== null) return { minutes: durationMin, estimated: false };
  if (dayMin === null || approachMin === null || descentMin === null) return null;

  const minutes = dayMin - approachMin - descentMin;

  return minutes > 0 ? { minutes, estimated: true } : null;
}
