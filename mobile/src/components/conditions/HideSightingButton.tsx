import { conditionApi, type Sighting } from '@cengia/core/conditions';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/IconButton';
import { useAttempt } from '@/src/hooks/remote/useAttempt';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useMe } from '@/src/hooks/sync/useRecords';
import { readAgain, REMOTE } from '@/src/lib/api/queries';
import { describeError } from '@/src/lib/i18n/lookUp';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

/** For moderators only. Like all moderation, it needs a connection. */
export function HideSightingButton({
  sighting: { id, source },
}: {
  sighting: Sighting;
}): ReactNode {
  const { t } = useTranslation();
  const { call, queries } = useRuntime();
  const { attempt } = useAttempt({
    mutationFn: () => call(conditionApi.hide, { body: { id, source } }),
    onSuccess: () => readAgain(queries, [REMOTE], 'active'),
    onError: (failure) => showToast(describeError(t, failure), 'error'),
  });
  if (useMe()?.role !== 'moderator') return null;

  async function hide(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('conditions.hideTitle'),
      message: t('conditions.hideMessage'),
      confirmLabel: t('conditions.hide'),
      destructive: true,
    });
    if (confirmed) await attempt();
  }

  return (
    <IconButton
      shape="bare"
      tone="faint"
      icon={EyeOff}
      label={t('conditions.hide')}
      onPress={hide}
    />
  );
}
