import { shiftDay } from '@cengia/core/days';
import {
  type Period,
  PERIODS,
  rankingApi,
  SUBJECT_TYPES,
  type SubjectType,
} from '@cengia/core/rankings';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/src/components/ui/Screen';
import { Segments } from '@/src/components/ui/Segments';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { PeriodBar } from './PeriodBar';
import { RankingList } from './RankingList';

export function RankingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period['period']>('week');
  const [type, setType] = useState<SubjectType>('route');
  // A day of each period that was stepped back to. The server alone knows which is the present one.
  const [trail, setTrail] = useState<string[]>([]);

  const day = trail.at(-1);
  const query = useRemotePages(rankingApi.list, { query: { period, type, day } });
  const { data: ranking, refetch } = query;

  // A tab stays mounted, so it would otherwise show what it first loaded.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function choosePeriod(chosen: Period['period']): void {
    setPeriod(chosen);
    setTrail([]);
  }

  function stepBack(): void {
    if (ranking) setTrail([...trail, shiftDay(ranking.firstDay, -1)]);
  }

  return (
    <Screen kind="tab" title={t('common.tabs.rankings')} scrolls={false}>
      <View className="px-4">
        <View className="flex-row flex-wrap gap-2">
          <Segments
            sharesRow
            className="min-w-36 grow"
            options={PERIODS}
            labelOf={(option) => t(`rankings.period.${option}`)}
            value={period}
            onChange={choosePeriod}
          />
          <Segments
            sharesRow
            className="min-w-36 grow"
            options={SUBJECT_TYPES}
            labelOf={(option) => t(`rankings.type.${option}`)}
            value={type}
            onChange={setType}
          />
        </View>

        <PeriodBar
          period={period}
          type={type}
          ranking={ranking}
          onEarlier={stepBack}
          onLater={day ? () => setTrail(trail.slice(0, -1)) : undefined}
        />
      </View>

      <RankingList key={[period, type, day].join()} query={query} onEarlier={stepBack} />
    </Screen>
  );
}
