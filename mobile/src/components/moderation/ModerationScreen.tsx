import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteFinder } from '@/src/components/routeEditor/RouteFinder';
import { Screen } from '@/src/components/ui/Screen';
import { Segments } from '@/src/components/ui/Segments';

import { HiddenList } from './HiddenList';
import { ReportQueue } from './ReportQueue';
import { SuggestionQueues } from './SuggestionQueues';

const TABS = ['reports', 'corrections', 'hidden', 'routes'] as const;

export function ModerationScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('reports');

  return (
    <Screen title={t('moderation.title')} scrolls={false}>
      <Segments
        className="mx-4 mb-3"
        options={TABS}
        labelOf={(option) => t(`moderation.tabs.${option}`)}
        value={tab}
        onChange={setTab}
      />
      {tab === 'reports' && <ReportQueue />}
      {tab === 'corrections' && <SuggestionQueues />}
      {tab === 'hidden' && <HiddenList />}
      {tab === 'routes' && <RouteFinder />}
    </Screen>
  );
}
