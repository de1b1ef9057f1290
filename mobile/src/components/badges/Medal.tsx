import type { BadgeCode } from '@cengia/core/scores';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Ring } from '@/src/components/ui/Ring';

const RIM = 11;

const ICONS: Record<BadgeCode, LucideIcon> = {
  first_via_ferrata: Flag,
  explorer: Compass,
  expert: Mountain,
  heart_of_steel: Heart,
  photographer: Camera,
};

interface Props {
  code: BadgeCode;
  /** From 0 to 1. A full ring is an earned badge. */
  share?: number;
  size?: number;
}

export function Medal({ code, share = 1, size = 54 }: Props): ReactNode {
  const earned = share === 1;

  return (
    <Ring share={share} tone="rust" size={size}>
      <View
        className={`items-center justify-center rounded-full ${earned ? 'bg-rust' : 'bg-card'}`}
        style={{ width: size - RIM, height: size - RIM }}
      >
        <Icon as={ICONS[code]} tone={earned ? 'inverse' : 'faint'} size={size * 0.42} />
      </View>
    </Ring>
  );
}
