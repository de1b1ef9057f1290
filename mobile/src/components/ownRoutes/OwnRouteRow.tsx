import type { OwnRoute } from '@cengia/core/ownRoutes';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mountain from 'lucide-react-native/icons/mountain';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { OptionalGrade } from './OptionalGrade';

type Facts = Pick<OwnRoute, 'name' | 'place' | 'difficulty' | 'gainM' | 'altMaxM'>;

export function OwnRouteSummary({ route, kind }: { route: Facts; kind?: string }): ReactNode {
  const format = useFormat();
  const whereabouts = [kind, route.place].filter(Boolean).join(' · ');

  return (
    <View className="flex-1 flex-row items-center gap-3">
      <OptionalGrade grade={route.difficulty} />
      <View className="flex-1 gap-0.5">
        <Text variant="name">{route.name}</Text>
        {whereabouts !== '' && (
          <Text variant="small" tone="faint" className="text-[13px] leading-[17px]">
            {whereabouts}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-x-2.5">
          {route.gainM !== null && <Note icon={TrendingUp} text={format.metres(route.gainM)} />}
          {route.altMaxM !== null && <Note icon={Mountain} text={format.metres(route.altMaxM)} />}
        </View>
      </View>
    </View>
  );
}

export function OwnRouteRow({
  route,
  onPress,
}: {
  route: OwnRoute;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center p-3" onPress={onPress}>
      <OwnRouteSummary route={route} kind={t('ownRoutes.title')} />
      <Icon as={ChevronRight} tone="faint" size={18} />
    </Card>
  );
}
