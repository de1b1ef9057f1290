import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { useUnsent } from '../../hooks/useUnsent';
import { describeError } from '../../lib/i18n/lookUp';
import { askToConfirm } from '../../store/confirmation';
import { showToast } from '../../store/toasts';
import { Row } from '../ui/Row';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const count = useUnsent()?.length ?? 0;

  async function signOut(): Promise<void> {
    const losesWork = count > 0;
    const confirmed = await askToConfirm({
      title: t('account.signOut.question'),
      message: losesWork ? t('account.signOut.unsent', { count }) : t('account.signOut.safe'),
      confirmLabel: t(losesWork ? 'account.signOut.anyway' : 'account.signOut.action'),
      destructive: losesWork,
    });
    if (!confirmed) return;

    try {
      await session.signOut();
      router.dismissTo('/');
      showToast(t('account.signOut.done'));
    } catch (error) {
      showToast(describeError(t, error), 'error');
    }
  }

  return <Row icon={LogOut} label={t('account.signOut.action')} end={null} onPress={signOut} />;
}
