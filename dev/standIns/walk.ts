import type { Spot } from '@cengia/core/distance';

/** Where a pretend climber stands, and which way they face. */
export interface Stance extends Spot {
  altitudeM: number;
  headingDeg: number;
}

// In localStorage, which the desk and the frame inside it share, and which outlasts a restart.
const STANCE_KEY = 'preview.stance';

export function stanceOnWalk(): Stance | null {
  return JSON.parse(localStorage.getItem(STANCE_KEY) ?? 'null') as Stance | null;
}

/** Null gives the position back to the browser. */
export function standAt(stance: Stance | null): void {
  localStorage.setItem(STANCE_KEY, JSON.stringify(stance));
}
