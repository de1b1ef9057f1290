import type { Spot } from '@cengia/core/distance';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { openInMapApp } from '@/src/lib/device/mapApp';
import { showToast } from '@/src/store/toasts';

interface Props {
  spot: Spot;
  icon: LucideIcon;
  label: string;
  /** The name of its pin in the map app. */
  pin: string;
  spoken: 'route.parking.open' | 'directions.openStart';
}

/** A position that opens in the phone's map app. */
export function SpotLink({ spot, icon, label, pin, spoken }: Props): ReactNode {
  const { t } = useTranslation();
  const coordinates = useFormat().coordinates(spot);

  function open(): void {
    openInMapApp(spot, pin).catch(() => showToast(t('route.parking.noMapApp'), 'error'));
  }

  return (
    <Touch
      role="link"
      aria-label={`${label}. ${t(spoken, { coordinates })}`}
      className="mt-0.5 min-h-11 flex-row items-center gap-2.5 rounded-lg border border-line px-2.5 py-1.5"
      onPress={open}
    >
      <Icon as={icon} tone="pine" />
      <View className="flex-1">
        <Text variant="smallStrong">{label}</Text>
        <Text variant="digits" tone="faint">
          {coordinates}
        </Text>
      </View>
      <Icon as={ArrowUpRight} tone="pine" size={18} />
    </Touch>
  );
}
