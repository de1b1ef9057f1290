import type { RouteFacts } from '../routes';

interface Top {
  fact: 'dayTop' | 'altMaxM';
  altM: number;
}

/** The day's highest point, which is never below the ferrata's own. */
export function topOf({ dayTop, altMaxM }: RouteFacts): Top | null {
  if (dayTop && dayTop.altM >= (altMaxM ?? 0)) return { fact: 'dayTop', altM: dayTop.altM };

  return altMaxM === null ? null : { fact: 'altMaxM', altM: altMaxM };
}
