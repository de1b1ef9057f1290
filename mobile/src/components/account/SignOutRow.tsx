import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/src/components/ui/Row';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { describeError } from '@/src/lib/i18n/lookUp';
import { holdsUnsentWork, unsentWrites } from '@/src/lib/sync/queue';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();

  async function askFirst(): Promise<boolean> {
    // Read at the tap: just after launch, the screens' copy of the queue is still loading.
    const count = (await session.account?.store.read(unsentWrites))?.length ?? 0;
    const losesWork = await session.account?.store.read(holdsUnsentWork);
    const loss =
      count > 0 ? t('account.signOut.unsent', { count }) : t('account.signOut.recovering');

    return await askToConfirm({
      title: t('account.signOut.question'),
      message: losesWork ? loss : t('account.signOut.safe'),
      confirmLabel: t(losesWork ? 'account.signOut.anyway' : 'account.signOut.action'),
      destructive: losesWork,
    });
  }

  async function signOut(): Promise<void> {
    try {
      if (!(await askFirst())) return;

      await session.signOut();
      router.dismissTo('/');
      showToast(t('account.signOut.done'));
    } catch (error) {
      showToast(describeError(t, error), 'error');
    }
  }

  return <Row icon={LogOut} label={t('account.signOut.action')} end={null} onPress={signOut} />;
}
