import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { Box } from '@/src/lib/map/lettering';
import { scaleBarOf, type Size, type View as MapView } from '@/src/lib/map/view';

/** The corner that this takes on paper, and that a map of tiles takes for its logo and credits. */
export function bearingsBox({ height }: Size): Box {
  return { x: 0, y: height - 34, width: 122, height: 34 };
}

/** North and a scale bar. */
export function Bearings({ view }: { view: MapView }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const { metres, length } = scaleBarOf(view);
  const distance =
    metres < 1000 ? format.metres(metres) : `${format.number(metres / 1000)}\u00A0km`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('pinMap.scale', { length: distance })}
      className="absolute bottom-2 left-2 flex-row items-end gap-2"
    >
      <View className="items-center">
        <Text variant="digits" allowFontScaling={false} className="text-[10px] leading-[12px]">
          N
        </Text>
        <Icon as={Navigation2} filled size={12} />
      </View>
      <View>
        <Text variant="digits" allowFontScaling={false} className="text-[10px] leading-[14px]">
          {distance}
        </Text>
        <View className="h-1.5 border-x border-b border-ink" style={{ width: length }} />
      </View>
    </View>
  );
}
