import type { Directions, DirectionTopic } from '@cengia/core/wording';
import type { LucideIcon } from 'lucide-react-native';
import CableCar from 'lucide-react-native/icons/cable-car';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Ruler from 'lucide-react-native/icons/ruler';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';

/** The other topics, such as a missing car park, no longer matter on the way. */
const ICONS: Partial<Record<DirectionTopic, LucideIcon>> = {
  begins: MapPin,
  from: MapPin,
  lift: CableCar,
  length: Ruler,
  ends: Flag,
  heights: TrendingUp,
  trails: Milestone,
  earlyExit: LogOut,
  hut: House,
  down: TrendingDown,
  via: MapPin,
  noWayDown: TriangleAlert,
  ungraded: TriangleAlert,
};

/** The guide's sentences one to a line, to be found at a glance. */
export function DirectionLines({ directions }: { directions: Directions }): ReactNode {
  return (Object.keys(directions) as DirectionTopic[]).map((topic) => {
    const [text, icon] = [directions[topic], ICONS[topic]];
    if (!text || !icon) return null;

    const tone = icon === TriangleAlert ? 'rust' : 'ink';

    return (
      <View key={topic} className="flex-row items-center gap-3">
        <View className="h-9 w-9 items-center justify-center rounded-full bg-well">
          <Icon as={icon} tone={tone} size={18} />
        </View>
        <Text tone={tone} className="flex-1 text-[17px] leading-[23px]">
          {text}
        </Text>
      </View>
    );
  });
}
