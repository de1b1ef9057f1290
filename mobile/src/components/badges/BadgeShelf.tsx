import { BADGE_CODES, type BadgeCode, BADGES, type Tally } from '@cengia/core/scores';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/Icon';
import { Ring } from '../ui/Ring';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const ICONS: Record<BadgeCode, LucideIcon> = {
  first_via_ferrata: Flag,
  explorer: Compass,
  expert: Mountain,
  heart_of_steel: Heart,
  photographer: Camera,
};

export function BadgeShelf({ earned, tally }: { earned: BadgeCode[]; tally: Tally }): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('badges.title')}>
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {BADGE_CODES.map((code) => {
          const { counts, goal } = BADGES[code];
          const held = earned.includes(code);
          const name = t(`badges.name.${code}`);
          const label = t(held ? 'badges.earned' : 'badges.progress', {
            name,
            done: tally[counts],
            goal,
          });

          return (
            <View
              key={code}
              accessible
              role="img"
              aria-label={label}
              className="max-w-20 items-center gap-1"
            >
              <Ring share={held ? 1 : tally[counts] / goal} tone="rust">
                <View
                  className={`h-11 w-11 items-center justify-center rounded-full ${held ? 'bg-rust' : 'bg-card'}`}
                >
                  <Icon as={ICONS[code]} tone={held ? 'inverse' : 'faint'} size={22} />
                </View>
              </Ring>
              <Text variant="caption" tone={held ? 'ink' : 'faint'} className="text-center">
                {name}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}
