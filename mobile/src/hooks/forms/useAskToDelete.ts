import { useTranslation } from 'react-i18next';

import { useOnline } from '@/src/hooks/runtime/useOnline';
import { askToConfirm } from '@/src/store/confirmation';

/** The areas whose text has a `deleteTitle` and a `deleteMessage`. */
type Area =
  | 'checkInForm'
  | 'conditions'
  | 'lists'
  | 'logbook'
  | 'ownRoutes'
  | 'ownRoutes.climb'
  | 'photos'
  | 'reviews'
  | 'tips';

/** Nobody else sees these. A list may be private too, so its link has a warning of its own. */
const UNSEEN: Area[] = ['checkInForm', 'lists', 'ownRoutes', 'ownRoutes.climb'];

/** Asks before one of the member's records is deleted. `name` is for a title that quotes it. */
export function useAskToDelete(area: Area): (name?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const lingers = !useOnline() && !UNSEEN.includes(area);
  const message = t(`${area}.deleteMessage`);

  return (name) =>
    askToConfirm({
      title: t(`${area}.deleteTitle`, { name }),
      message: lingers ? `${message}\n\n${t('outbox.lingers')}` : message,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
}
