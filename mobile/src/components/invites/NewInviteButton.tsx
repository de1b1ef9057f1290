import { groupApi } from '@cengia/core/groups';
import { outingApi } from '@cengia/core/outings';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { useAttempt } from '@/src/hooks/remote/useAttempt';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

interface Props {
  type: 'group' | 'outing';
  id: string;
}

/** Never queued: the old link must be dead when the app says so. */
export function NewInviteButton({ type, id }: Props): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { attempt, error } = useAttempt({
    mutationFn: async () =>
      session.account?.changeNow(type, id, (call) =>
        type === 'group'
          ? call(groupApi.renewInvite, { params: { id } })
          : call(outingApi.renewInvite, { params: { id } }),
      ),
    onSuccess: () => showToast(t('invite.renewed')),
  });

  async function renew(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('invite.renewTitle'),
      message: t(type === 'group' ? 'invite.renewMessage' : 'outingInvite.renewMessage'),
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
