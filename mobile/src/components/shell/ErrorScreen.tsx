import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useServices } from '@/src/hooks/runtime/useServices';
import { launcherOf } from '@/src/lib/launcher';

/** Takes the whole app's place after a crash. It needs nothing that the launch opens. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const launcher = launcherOf(useServices());
  const isDamaged = useStore(launcher.databases.damaged) !== null;
  const [repairFailure, setRepairFailure] = useState<Error>();
  const trouble = isDamaged ? 'damage' : 'crash';

  function repair(): Promise<void> {
    return launcher.repair().then(retry, setRepairFailure);
  }

  function openMap(): Promise<void> {
    router.replace('/');

    return retry();
  }

  return (
    <Screen kind="tab">
      <Signpost
        icon={TriangleAlert}
        title={t(`about.${trouble}.title`)}
        message={t(`about.${trouble}.message`)}
      >
        <Button kind="main" label={t('common.retry')} onPress={retry} />
        {isDamaged ? (
          <Button label={t('about.damage.repair')} onPress={repair} />
        ) : (
          <Button label={t('common.openMap')} onPress={openMap} />
        )}
        <Text
          selectable
          variant="digits"
          tone="faint"
          className="pt-3 text-center"
          numberOfLines={6}
        >
          {String(repairFailure ?? error)}
        </Text>
      </Signpost>
    </Screen>
  );
}
