import { type ReactNode, useDeferredValue } from 'react';

/** The lower part of a long page. The page opens without waiting for it to be drawn. */
export function FurtherDown({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
