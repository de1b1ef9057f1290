import type { Route } from '@cengia/core/routes';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteGallery } from '../photos/RouteGallery';
import { RouteReviews } from '../reviews/RouteReviews';
import { RouteTips } from '../tips/RouteTips';
import { Segments } from '../ui/Segments';

const TABS = ['gallery', 'reviews', 'tips'] as const;

export function RouteCommunity({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const linked = useLocalSearchParams().tab;
  const [tab, setTab] = useState(TABS.find((name) => name === linked) ?? 'gallery');
  const options = TABS.map((value) => ({ value, label: t(`route.tabs.${value}`) }));

  // The least height keeps the page from jumping while a tab loads.
  return (
    <View className="min-h-80 gap-3">
      <Segments options={options} value={tab} onChange={setTab} />
      {tab === 'gallery' && <RouteGallery route={route} />}
      {tab === 'reviews' && <RouteReviews route={route} />}
      {tab === 'tips' && <RouteTips route={route} />}
    </View>
  );
}
