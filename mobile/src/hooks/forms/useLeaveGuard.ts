import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/src/store/confirmation';
import { goBack } from '@/src/utils/goBack';

/** Asks whether what was typed may be thrown away. */
export function useAskToDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();

  return () =>
    askToConfirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
}

/** Asks before a screen with unsaved work is left. Gives the way to leave once it is saved. */
export function useLeaveGuard(unsaved: boolean, leave = goBack): () => void {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const saved = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);

    void askToDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => {
    saved.current = true;
    leave();
  };
}
