import type { Limit, Standing } from '@cengia/core/plan';
import type { LucideIcon } from 'lucide-react-native';
import CableCar from 'lucide-react-native/icons/cable-car';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Send from 'lucide-react-native/icons/send';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { limitText } from '@/src/lib/i18n/planText';

const LIMIT_ICONS = { storms: CloudLightning, lastLift: CableCar, sunset: Sunset, home: Send };

/** Nothing is green, since nothing may suggest that a day is safe. */
const VERDICT_TONES = { met: 'ink', tight: 'rust', missed: 'alarm' } as const;

interface Props {
  icon: LucideIcon;
  text: string;
  tone?: 'ink' | 'rust' | 'alarm';
}

/** One thing to know about a day's times. */
export function Remark({ icon, text, tone = 'ink' }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon as={icon} tone={tone} size={18} />
      <Text variant={tone === 'ink' ? 'small' : 'smallStrong'} tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function LimitRemark({ limit, standing }: { limit: Limit; standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Remark
      icon={LIMIT_ICONS[limit.name]}
      tone={VERDICT_TONES[standing.verdict]}
      text={limitText(t, format, limit, standing)}
    />
  );
}
