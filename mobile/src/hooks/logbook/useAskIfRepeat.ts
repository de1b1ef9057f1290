import { knownDate } from '@cengia/core/checkins';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/hooks/account/useAccount';
import { askToConfirm } from '@/src/store/confirmation';

/** Asks before a check-in joins another of its route on one day. Gives true if it may be saved. */
export function useAskIfRepeat(id: string, routeId: string): (date: string) => Promise<boolean> {
  const { t } = useTranslation();
  const account = useAccount();

  return async (date) => {
    const ofRoute = await account?.store.read((draft) =>
      draft.where('checkIn', 'routeId', routeId),
    );
    const thatDay = ofRoute?.filter((checkIn) => knownDate(checkIn) === date) ?? [];
    if (thatDay.length === 0 || thatDay.some((checkIn) => checkIn.id === id)) return true;

    return await askToConfirm({
      title: t('logbook.repeatTitle'),
      message: t('logbook.repeatMessage'),
      confirmLabel: t('logbook.repeatConfirm'),
    });
  };
}
