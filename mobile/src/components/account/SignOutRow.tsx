import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/src/components/ui/Row';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useUnsent } from '@/src/hooks/sync/useUnsent';
import { describeError } from '@/src/lib/i18n/lookUp';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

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
