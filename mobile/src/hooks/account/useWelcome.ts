import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';

import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useMe } from '@/src/hooks/sync/useRecords';
import type { Preference } from '@/src/lib/db/preferences';
import { sayNotSaved } from '@/src/store/toasts';

type Action = () => unknown;

const welcomeTicks: Preference<string[]> = {
  key: 'welcomeTicks',
  scope: 'member',
  schema: z.array(z.string()),
  initial: [],
};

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

/** The routes ticked so far, which outlive a restart. */
export function useTicks(): [string[], (change: (ticked: string[]) => string[]) => void] {
  const [stored, store] = usePreference(welcomeTicks);
  // The next tap can come before the last one is on the disk.
  const [ticked, setTicked] = useState(stored);
  const latest = useRef(stored);

  function apply(change: (ticked: string[]) => string[]): void {
    latest.current = change(latest.current);
    setTicked(latest.current);
    store(latest.current).catch(sayNotSaved);
  }

  return [ticked, apply];
}
