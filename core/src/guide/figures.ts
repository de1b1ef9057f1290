import type { RouteFacts } from '../routes';

/** Heights from two sources that differ by less than this can be of one place. */
export const SAME_HEIGHT_M = 40;

interface Top {
  fact: 'dayTop' | 'altMaxM';
  altM: number;
}

/** The day's highest point, which is never below the ferrata's own. */
export function topOf({ dayTop, altMaxM }: Pick<RouteFacts, 'dayTop' | 'altMaxM'>): Top | null {
  if (dayTop && dayTop.altM >= (altMaxM ?? 0)) return { fact: 'dayTop', altM: dayTop.altM };

  return altMaxM === null ? null : { fact: 'altMaxM', altM: altMaxM };
}
