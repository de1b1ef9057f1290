import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useBackButton } from '@/src/hooks/ui/useBackButton';

export function ReadingStep({
  share,
  onCancel,
}: {
  share: number;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();

  useBackButton(onCancel);

  return (
    <Screen title={t('importing.title')} onBack={onCancel}>
      <Signpost icon={FileSearch} title={t('importing.reading')}>
        <View className="w-60 gap-5">
          <ProgressBar label={t('importing.reading')} share={share} />
          <Button label={t('common.cancel')} onPress={onCancel} />
        </View>
      </Signpost>
    </Screen>
  );
}
