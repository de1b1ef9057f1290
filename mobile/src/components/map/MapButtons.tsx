import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyButton } from '@/src/components/emergency/EmergencyButton';
import { GradeLegend } from '@/src/components/route/GradeLegend';
import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import type { Bounds } from '@/src/lib/services/map';
import { useFinder } from '@/src/store/finder';
import { shadows } from '@/src/theme/tokens';

import { LocateButton } from './LocateButton';

/** The map's logo and credits lie along its foot. */
const CREDITS_HEIGHT = 38;

interface Props {
  count: number;
  /** The height of the card, while one is open. Only the buttons for here and now stay above it. */
  above: number;
  onMove: (bounds: Bounds) => void;
}

export function MapButtons({ count, above, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const [legendOpen, setLegendOpen] = useState(false);

  const routes = t('search.count', { count });
  const place = { bottom: above + CREDITS_HEIGHT };
  const browsing = above === 0;

  return (
    <>
      {browsing && (
        <Touch
          aria-label={t('map.showList', { routes })}
          className="absolute left-4 min-h-11 flex-row items-center gap-2 rounded-full bg-pine px-4"
          style={[place, shadows.action]}
          onPress={() => useFinder.setState({ view: 'list' })}
        >
          <Icon as={List} tone="inverse" size={18} />
          <Text variant="smallStrong" tone="inverse">
            {routes}
          </Text>
        </Touch>
      )}

      <View className="absolute right-4 gap-2.5" style={place}>
        <EmergencyButton floating />
        {browsing && (
          <IconButton
            floating
            icon={Info}
            label={t('route.legend.title')}
            onPress={() => setLegendOpen(true)}
          />
        )}
        <LocateButton onMove={onMove} />
      </View>

      <GradeLegend open={legendOpen} onClose={() => setLegendOpen(false)} />
    </>
  );
}
