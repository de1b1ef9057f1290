import { useTranslation } from 'react-i18next';

import { useOnline } from '@/src/hooks/runtime/useOnline';
import { askToConfirm } from '@/src/store/confirmation';

/** The areas whose text has a `deleteTitle` and a `deleteMessage`. */
type Area = 'conditions' | 'lists' | 'logbook' | 'photos' | 'reviews' | 'tips';

/** Asks before one of the member's records is deleted. `name` is for a title that quotes it. */
export function useAskToDelete(area: Area): (name?: string) => Promise<boolean> {
  const { t } = useTranslation();
  // A list may be private, so its link has a warning of its own.
  const lingers = !useOnline() && area !== 'lists';
  const message = t(`${area}.deleteMessage`);

  return (name) =>
    askToConfirm({
      title: t(`${area}.deleteTitle`, { name }),
      message: lingers ? `${message}\n\n${t('outbox.lingers')}` : message,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
}
