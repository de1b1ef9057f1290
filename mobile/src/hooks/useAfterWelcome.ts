import { useEffect, useRef, useState } from 'react';

import { useMe } from './useRecords';

type Action = () => unknown;

/** Runs an action once the member is past ticking their routes, which would hide what it opens. */
export function useAfterWelcome(): (action: Action) => void {
  const onboarded = useMe()?.onboarded;
  const [waiting, setWaiting] = useState<{ action: Action }>();
  const done = useRef(waiting);

  useEffect(() => {
    if (!onboarded || done.current === waiting) return;

    done.current = waiting;
    waiting?.action();
  }, [onboarded, waiting]);

  return (action) => setWaiting({ action });
}
