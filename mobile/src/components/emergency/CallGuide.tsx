import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

const POINTS = ['where', 'what', 'weather', 'stay'] as const;

const SIGNALS_A_MINUTE = 6;

/** A minute of signals, and a minute's silence. */
function DistressSignal(): ReactNode {
  const minute = useFormat().minutes(1);

  return (
    <View aria-hidden className="flex-row gap-3">
      {[true, false].map((isSounded) => (
        <View key={String(isSounded)} className="flex-1 gap-1">
          <View className="h-9 flex-row items-center justify-evenly rounded-lg bg-well">
            {isSounded &&
              Array.from({ length: SIGNALS_A_MINUTE }, (_, signal) => (
                <View key={signal} className="h-3 w-3 rounded-full bg-alarm" />
              ))}
            {!isSounded && <Icon as={Pause} tone="faint" size={16} />}
          </View>
          <Text variant="digits" tone="faint" className="text-center">
            {minute}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function CallGuide(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <RowGroup title={t('emergency.say.title')}>
        {POINTS.map((point, index) => (
          <View key={point} className="flex-row items-center gap-3">
            <View className="h-7 w-7 items-center justify-center rounded-full bg-ink">
              <Text variant="small" tone="inverse" allowFontScaling={false} className="font-figure">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1">{t(`emergency.say.${point}`)}</Text>
          </View>
        ))}
      </RowGroup>

      <RowGroup title={t('emergency.noNetwork.title')}>
        <Text variant="small">{t('emergency.noNetwork.message')}</Text>
        <DistressSignal />
      </RowGroup>
    </>
  );
}
