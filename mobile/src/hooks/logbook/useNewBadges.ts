import { BADGE_CODES, type BadgeCode } from '@cengia/core/scores';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useMe } from '@/src/hooks/sync/useRecords';
import type { Preference } from '@/src/lib/db/preferences';

import { useAchievements } from './useLogbook';

/** Null until the member's first moment on this phone. */
const knownBadges: Preference<BadgeCode[] | null> = {
  key: 'knownBadges',
  scope: 'member',
  schema: z.array(z.enum(BADGE_CODES)),
  initial: null,
};

/** The badges to celebrate, and the way to be done with them. Each comes once. */
export function useNewBadges(): [BadgeCode[], () => void] {
  const preferences = useAccount()?.preferences;
  const granted = useMe()?.badges;
  const { earned } = useAchievements();
  const [waiting, setWaiting] = useState<BadgeCode[]>([]);

  useEffect(() => {
    if (!preferences || !granted) return;

    // What a member brings to a new phone is old news.
    const stored = preferences.get(knownBadges);
    const known = stored ?? granted.map(({ code }) => code);
    const fresh = earned.filter((code) => !known.includes(code));
    if (stored && fresh.length === 0) return;

    void preferences
      .set(knownBadges, [...known, ...fresh])
      .then(() => setWaiting((before) => [...new Set([...before, ...fresh])]));
  }, [preferences, granted, earned]);

  return [waiting, () => setWaiting((before) => before.filter((code) => !waiting.includes(code)))];
}
