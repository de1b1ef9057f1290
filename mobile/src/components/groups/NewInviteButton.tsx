import { groupApi } from '@cengia/core/groups';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { useAttempt } from '@/src/hooks/remote/useAttempt';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

/** Never queued: the old link must be dead when the app says so. */
export function NewInviteButton({ groupId: id }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { attempt, error } = useAttempt({
    mutationFn: async () =>
      session.account?.changeNow('group', id, (call) =>
        call(groupApi.renewInvite, { params: { id } }),
      ),
    onSuccess: () => showToast(t('invite.renewed')),
  });

  async function renew(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('invite.renewTitle'),
      message: t('invite.renewMessage'),
      confirmLabel: t('invite.renew'),
      destructive: true,
    });
    if (confirmed) await attempt();
  }

  return (
    <>
      <Button icon={RefreshCw} label={t('invite.renew')} onPress={renew} />
      <FieldError message={error} />
    </>
  );
}
