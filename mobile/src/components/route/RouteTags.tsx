import type { Route } from '@cengia/core/routes';
import { type Caution, cautionTags, featureTags } from '@cengia/core/wording';
import type { LucideIcon } from 'lucide-react-native';
import Coins from 'lucide-react-native/icons/coins';
import Flashlight from 'lucide-react-native/icons/flashlight';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import MoveRight from 'lucide-react-native/icons/move-right';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Star from 'lucide-react-native/icons/star';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/src/components/ui/Tag';
import { Touch } from '@/src/components/ui/Touch';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { GradeLegend } from './GradeLegend';

const CAUTION_ICONS: Record<Caution['kind'], LucideIcon> = {
  glacier: Snowflake,
  tunnel: Flashlight,
  unprotected: Unlink,
  fee: Coins,
  fromHut: House,
  oneWay: MoveRight,
};

/** Grade, rating, season and features, and then what must be known beforehand. */
export function RouteTags({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [legendOpen, setLegendOpen] = useState(false);

  const gradeName = t(`route.grade.k${route.difficulty}`);

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Touch
          aria-label={`${gradeName}. ${t('route.legend.title')}`}
          className="-my-2.5 py-2.5"
          onPress={() => setLegendOpen(true)}
        >
          <Tag icon={Info} label={gradeName} />
        </Touch>
        {route.avgRating !== null && (
          <Tag
            icon={Star}
            tone="rust"
            label={`${format.number(route.avgRating, 1)} (${format.number(route.ratingCount)})`}
          />
        )}
        {featureTags(t, format, route).map((label) => (
          <Tag key={label} label={label} />
        ))}
        {cautionTags(t, route).map(({ kind, label }) => (
          <Tag key={kind} icon={CAUTION_ICONS[kind]} tone="rust" label={label} />
        ))}
      </View>
      <GradeLegend open={legendOpen} onClose={() => setLegendOpen(false)} />
    </>
  );
}
