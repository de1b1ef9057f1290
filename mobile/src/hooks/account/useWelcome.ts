import { newCheckInSchema } from '@cengia/core/checkins';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';
import type { Write } from '@/src/lib/sync/kinds';
import { showToast } from '@/src/store/toasts';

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
