import type { Route } from '@cengia/core/routes';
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

const CAUTION_ICONS: Record<Route['cautions'][number], LucideIcon> = {
  glacier: Snowflake,
  tunnel: Flashlight,
  unprotected: Unlink,
  fee: Coins,
};

function Season({ from, until }: NonNullable<Route['season']>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const allYear = (until % 12) + 1 === from;
  const months = [...new Set([from, until])].map((month) => format.month(month)).join('–');

  return <Tag label={allYear ? t('guide.allYear') : t('guide.season', { months })} />;
}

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
        {route.season && <Season {...route.season} />}
        {route.features.map((feature) => (
          <Tag key={feature} label={t(`route.feature.${feature}`)} />
        ))}
        {route.earlyExit && <Tag label={t('facts.earlyExit')} />}
        {route.cautions.map((caution) => (
          <Tag
            key={caution}
            icon={CAUTION_ICONS[caution]}
            tone="rust"
            label={t(`guide.caution.${caution}`)}
          />
        ))}
        {route.dayFrom?.kind === 'hut' && (
          <Tag icon={House} tone="rust" label={t('guide.fromHut')} />
        )}
        {route.dayTo !== null && <Tag icon={MoveRight} tone="rust" label={t('guide.oneWay')} />}
      </View>
      <GradeLegend open={legendOpen} onClose={() => setLegendOpen(false)} />
    </>
  );
}
