import type { Spot } from '@cengia/core/distance';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/src/components/ui/Screen';
import { useFix } from '@/src/hooks/map/useFix';
import { useLocate } from '@/src/hooks/map/usePosition';
import { useBusyPress } from '@/src/hooks/ui/useBusyPress';
import { showToast } from '@/src/store/toasts';

import { PinMap, type PinMapProps } from './PinMap';
import { framedBy } from './SizedMap';

interface Props extends Omit<PinMapProps, 'height' | 'position' | 'movable' | 'button'> {
  title: string;
  footer?: ReactNode;
  /** For a map that is shown in another screen's place. */
  onBack?: () => void;
}

/** A map that fills the screen, and follows the member on it. Only its button asks for that. */
export function PinMapScreen({ title, footer, onBack, ...map }: Props): ReactNode {
  const { t } = useTranslation();
  const locate = useLocate();
  const { position, status } = useFix({ asks: false });
  const [found, setFound] = useState<Spot[]>([]);

  // An old position would be taken for where the member is now.
  const isCurrent = status === 'following' || found.length > 0;

  async function showMe(): Promise<void> {
    const now = await locate();

    if (now.position) setFound([now.position]);
    else showToast(t(now.access === 'granted' ? 'map.noFix' : 'pinMap.denied'), 'error');
  }

  const { press, busy: seeking } = useBusyPress(showMe);

  return (
    <Screen title={title} scrolls={false} footer={footer} onBack={onBack}>
      <View className="flex-1 border-y border-line">
        <PinMap
          {...map}
          movable
          position={isCurrent ? position : null}
          frame={[...framedBy(map), ...found]}
          button={{
            icon: isCurrent ? LocateFixed : Locate,
            tone: isCurrent ? 'sky' : 'ink',
            label: t('map.locate'),
            disabled: seeking,
            onPress: press,
          }}
        />
      </View>
    </Screen>
  );
}
