import { useTranslation } from 'react-i18next';

import { askToConfirm } from '../store/confirmation';

export function useAskToDeletePhoto(): () => Promise<boolean> {
  const { t } = useTranslation();

  return () =>
    askToConfirm({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
}
