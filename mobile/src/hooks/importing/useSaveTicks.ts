import { newCheckInSchema } from '@cengia/core/checkins';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';
import type { Write } from '@/src/lib/sync/kinds';
import { showToast } from '@/src/store/toasts';

/** Logs routes as climbed some time ago, after any other writes. False if nothing was saved. */
export function useSaveTicks(): (routeIds: string[], ...before: Write[]) => Promise<boolean> {
  const { t } = useTranslation();
  const write = useWrite();
  const date = useToday();

  return async (routeIds, ...before) => {
    const ticks = routeIds.map((routeId): Write => ({
      kind: 'createCheckIn',
      payload: newCheckInSchema.parse({ id: randomUUID(), routeId, date, imported: true }),
    }));

    const saved = await write(...before, ...ticks);
    if (saved && ticks.length > 0) showToast(t('welcome.import.added', { count: ticks.length }));

    return saved;
  };
}
