import { newCheckInSchema } from '@cengia/core/checkins';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useMe } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';
import type { Preference } from '@/src/lib/db/preferences';
import type { Write } from '@/src/lib/sync/kinds';
import { showToast } from '@/src/store/toasts';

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

/** The routes ticked so far, which outlive a restart, and the way to tick or untick one. */
export function useTicks(): [string[], (routeId: string) => void] {
  const { t } = useTranslation();
  const [stored, store] = usePreference(welcomeTicks);
  // The next tap can come before the last one is on the disk.
  const [ticked, setTicked] = useState(stored);

  function toggle(routeId: string): void {
    const next = ticked.includes(routeId)
      ? ticked.filter((id) => id !== routeId)
      : [...ticked, routeId];

    setTicked(next);
    store(next).catch(() => showToast(t('common.notSaved'), 'error'));
  }

  return [ticked, toggle];
}

/** Logs routes as climbed some time ago, and ends the welcome on all of the member's phones. */
export function useFinishImport(): (routeIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const write = useWrite();
  const date = useToday();

  return async (routeIds) => {
    const imports = routeIds.map((routeId): Write => ({
      kind: 'createCheckIn',
      payload: newCheckInSchema.parse({ id: randomUUID(), routeId, date, imported: true }),
    }));

    const saved = await write({ kind: 'editMe', payload: { onboarded: true } }, ...imports);
    const count = imports.length;

    if (saved && count > 0) showToast(t('welcome.import.added', { count }));
  };
}
