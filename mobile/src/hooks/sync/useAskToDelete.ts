import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/src/store/confirmation';

/** The areas whose text has a `deleteTitle` and a `deleteMessage`. */
type Area = 'conditions' | 'lists' | 'logbook' | 'photos' | 'reviews' | 'tips';

/** Asks before one of the member's records is deleted. `name` is for a title that quotes it. */
export function useAskToDelete(area: Area): (name?: string) => Promise<boolean> {
  const { t } = useTranslation();

  return (name) =>
    askToConfirm({
      title: t(`${area}.deleteTitle`, { name }),
      message: t(`${area}.deleteMessage`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
}
