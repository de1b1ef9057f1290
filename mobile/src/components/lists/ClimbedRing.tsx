import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Ring } from '@/src/components/ui/Ring';
import { Text } from '@/src/components/ui/Text';

interface Props {
  icon: LucideIcon;
  routeIds: string[];
  timesClimbed: ReadonlyMap<string, number>;
  title: ReactNode;
  /** Further lines under the count. */
  children?: ReactNode;
}

/** A list's title, beside how much of it the member has climbed. */
export function ClimbedRing({ icon, routeIds, timesClimbed, title, children }: Props): ReactNode {
  const { t } = useTranslation();
  const total = routeIds.length;
  const climbed = routeIds.filter((id) => timesClimbed.has(id)).length;
  const share = total === 0 ? 0 : climbed / total;

  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Ring share={share} tone="sky">
        <Icon as={share === 1 ? Check : icon} tone={share > 0 ? 'sky' : 'faint'} size={22} />
      </Ring>
      <View className="flex-1 gap-0.5">
        {title}
        <Text variant="small" tone="faint">
          {total === 0 ? t('lists.noRoutes') : t('lists.climbed', { climbed, total })}
        </Text>
        {children}
      </View>
    </View>
  );
}
