import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';

import { HazardNotes } from '@/src/components/conditions/HazardNotes';

import { ClosureNote } from './Closure';

interface Props {
  route: Route;
  /** The day that is being planned, where it may not be today. */
  on?: string;
}

/** A route's closure and recent hazards in brief. It goes wherever a route is offered. */
export function RouteWarnings({ route: { closure, hazards }, on }: Props): ReactNode {
  return (
    <>
      {closure && <ClosureNote closure={closure} on={on} />}
      {hazards && <HazardNotes hazards={hazards} />}
    </>
  );
}
