import type { Route } from '@cengia/core/routes';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteGuide } from '@/src/components/guide/RouteGuide';
import { RouteGallery } from '@/src/components/photos/RouteGallery';
import { RouteReviews } from '@/src/components/reviews/RouteReviews';
import { RouteTips } from '@/src/components/tips/RouteTips';
import { Segments } from '@/src/components/ui/Segments';

import { LinkTarget } from './LinkTarget';
const TABS = ['guide', 'gallery', 'reviews', 'tips'] as const;

export function RouteTabs({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const linked = useLocalSearchParams().tab;
  const [tab, setTab] = useState(TABS.find((name) => name === linked) ?? 'guide');

  // The least height keeps the page from jumping while a tab loads.
  return (
    <LinkTarget isLinked={tab === linked} className="min-h-80 gap-3">
      <Segments
        options={TABS}
        labelOf={(option) => t(`route.tabs.${option}`)}
        value={tab}
        onChange={setTab}
      />
      {tab === 'guide' && <RouteGuide route={route} />}
      {tab === 'gallery' && <RouteGallery route={route} />}
      {tab === 'reviews' && <RouteReviews route={route} />}
      {tab === 'tips' && <RouteTips route={route} />}
    </LinkTarget>
  );
}
