import { useState } from 'react';

/** The record as it was first found. A form goes on with this when a sync takes the record away. */
export function useFirstFound<Found>(found: Found | undefined): Found | undefined {
  const [first, setFirst] = useState(found);
  if (first === undefined && found !== undefined) setFirst(found);

  return first;
}
