import type { LucideIcon } from 'lucide-react-native';
import CableCar from 'lucide-react-native/icons/cable-car';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Play from 'lucide-react-native/icons/play';
import Scissors from 'lucide-react-native/icons/scissors';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { RADII } from '@/src/lib/map/paper';
import type { MapPin } from '@/src/lib/services/map';

const PLACE = { ground: 'border-card bg-ink', tone: 'inverse' } as const;
const CABLE = { ground: 'border-card bg-pine', tone: 'inverse' } as const;

/** Hollow, so that a guess never looks like a place to head for. */
const UNSURE = { ground: 'border-dashed border-faint bg-card', tone: 'ink' } as const;

interface Look {
  ground: string;
  tone: 'ink' | 'inverse';
  sign: LucideIcon | string;
}

const LOOKS: Record<Exclude<MapPin['kind'], 'summit'>, Look> = {
  parking: { ...PLACE, sign: 'P' },
  nearest_parking: { ...UNSURE, sign: 'P?' },
  lift_bottom: { ...PLACE, sign: CableCar },
  lift_top: { ...PLACE, sign: CableCar },
  start: { ...CABLE, sign: Play },
  somewhere: { ...UNSURE, sign: '?' },
  exit: { ...CABLE, sign: Flag },
  hut: { ...PLACE, sign: House },
  cut: { ...PLACE, ground: 'border-card bg-sky', sign: Scissors },
};

const SIZE = { width: 2 * RADII.pin, height: 2 * RADII.pin };

/** A pin's sign, the same on paper and on tiles. */
export function PinDisc({ kind, label }: MapPin): ReactNode {
  if (kind === 'summit') {
    return (
      <View accessible role="img" aria-label={label}>
        <Icon as={Triangle} filled size={2 * RADII.summit} />
      </View>
    );
  }

  const { ground, tone, sign } = LOOKS[kind];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`items-center justify-center rounded-full border-[1.5px] ${ground}`}
      style={SIZE}
    >
      {typeof sign === 'string' ? (
        <Text variant="digits" tone={tone} allowFontScaling={false} className="font-figure">
          {sign}
        </Text>
      ) : (
        <Icon as={sign} tone={tone} size={13} />
      )}
    </View>
  );
}
