import { useEffect, useState } from 'react';

import { useServices } from '@/src/hooks/runtime/useServices';
import { useInSight } from '@/src/hooks/ui/useInSight';
import type { Heading, Locator, Position } from '@/src/lib/services/locator';
import { noteWhereabouts, useLatestWhereabouts } from '@/src/store/whereabouts';

import { useWhereabouts } from './usePosition';

/** After this the screen says that there is no fix. The receiver goes on looking. */
const PATIENCE_MS = 20_000;

type Search = 'seeking' | 'noFix' | 'following';

export type FixStatus = Search | 'switchedOff' | 'denied';

export interface Fix {
  /** The newest that is known, which may be old. */
  position: Position | null;
  status: FixStatus;
  askAgain: () => Promise<void>;
}

async function ask(locator: Locator): Promise<void> {
  noteWhereabouts({ access: await locator.ask(), position: await locator.lastPosition() });
}

/** Follows the phone's position while the screen is in sight. If it `asks`, it may prompt at once. */
export function useFix({ asks = true } = {}): Fix {
  const { locator } = useServices();
  const { access, position } = useWhereabouts();
  const [search, setSearch] = useState<Search>('seeking');
  const watching = useInSight() && access === 'granted';

  useEffect(() => {
    if (asks) void ask(locator);
  }, [asks, locator]);

  useEffect(() => {
    if (!watching) return;

    const patience = setTimeout(() => setSearch('noFix'), PATIENCE_MS);
    const stop = locator.watchPosition((found) => {
      clearTimeout(patience);
      noteWhereabouts({ access: 'granted', position: found });
      setSearch('following');
    });

    return () => {
      stop();
      clearTimeout(patience);
      setSearch('seeking');
    };
  }, [locator, watching]);

  return {
    position,
    status: access === 'denied' || access === 'switchedOff' ? access : search,
    askAgain: () => ask(locator),
  };
}

/** Follows the compass while the screen is in sight, once `useFix` has got the permission. */
export function useHeading(): Heading | null {
  const { locator } = useServices();
  const [heading, setHeading] = useState<Heading | null>(null);
  const allowed = useLatestWhereabouts(({ access }) => access === 'granted');
  const watching = useInSight() && allowed;

  useEffect(() => (watching ? locator.watchHeading(setHeading) : undefined), [locator, watching]);

  return watching ? heading : null;
}
