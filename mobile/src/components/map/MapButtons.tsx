import Info from 'lucide-react-native/icons/info';
import List from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyButton } from '@/src/components/emergency/EmergencyButton';
import { GradeLegend } from '@/src/components/route/GradeLegend';
import { ViewButton } from '@/src/components/search/ViewButton';
import { IconButton } from '@/src/components/ui/IconButton';
import type { Bounds } from '@/src/lib/services/map';
import { useFinder } from '@/src/store/finder';

import { LocateButton } from './LocateButton';

/** The map's logo and credits lie along its foot. */
const CREDITS_HEIGHT = 38;

interface Props {
  count: number;
  /** The height of the sheet that they stand on. */
  above: number;
  /** Only the buttons for here and now stay above a route's card. */
  hasCard: boolean;
  onMove: (bounds: Bounds) => void;
}

export function MapButtons({ count, above, hasCard, onMove }: Props): ReactNode {
  const { t } = useTranslation();
  const [legendOpen, setLegendOpen] = useState(false);

  const routes = t('search.count', { count });
  const bottom = above + CREDITS_HEIGHT;

  return (
    <>
      {!hasCard && (
        <ViewButton
          icon={List}
          label={routes}
          spokenLabel={t('map.showList', { routes })}
          bottom={bottom}
          onPress={() => useFinder.setState({ view: 'list' })}
        />
      )}

      <View className="absolute right-4 gap-2.5" style={{ bottom }}>
        <EmergencyButton floating />
        {!hasCard && (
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
