import { IDEA_LIMITS, type IdeaName } from '@cengia/core/ideas';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';

/** Says by what rule an idea's routes were picked, since nobody has picked them by hand. */
export function IdeaRule({ name }: { name: IdeaName }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="gap-0.5 rounded-xl bg-well px-3.5 py-2.5">
      <Text variant="small" className="text-[13px] leading-[18px]">
        {t(`ideas.${name}.rule`, IDEA_LIMITS)}
      </Text>
      {name === 'first' && (
        <Touch
          className="-mb-2.5 -mt-1 min-h-11 justify-center"
          onPress={() => router.push('/beginners')}
        >
          <Note icon={HardHat} tone="pine" text={t('beginners.title')} />
        </Touch>
      )}
    </View>
  );
}
