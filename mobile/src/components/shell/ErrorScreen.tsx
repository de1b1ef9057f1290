import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Signpost } from '../ui/Signpost';
import { Text } from '../ui/Text';

/** Takes the whole app's place after a crash. It needs nothing that the launch opens. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  function openMap(): Promise<void> {
    router.replace('/');

    return retry();
  }

  return (
    <Screen kind="tab">
      <Signpost
        icon={TriangleAlert}
        title={t('about.crash.title')}
        message={t('about.crash.message')}
      >
        <Button kind="main" label={t('common.retry')} onPress={retry} />
        <Button label={t('common.openMap')} onPress={openMap} />
        <Text
          selectable
          variant="digits"
          tone="faint"
          className="pt-3 text-center"
          numberOfLines={6}
        >
          {String(error)}
        </Text>
      </Signpost>
    </Screen>
  );
}
