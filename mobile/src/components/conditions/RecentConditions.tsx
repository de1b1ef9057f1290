import { RECENT_DAYS } from '@cengia/core/conditions';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SavedStatus } from '@/src/components/packs/SavedStatus';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Placeholders } from '@/src/components/ui/Placeholders';
import { MoreButton } from '@/src/components/ui/Remote';
import { Text } from '@/src/components/ui/Text';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useBlocks } from '@/src/hooks/community/useBlocks';
import { useSavedPages } from '@/src/hooks/remote/useSaved';
import { useHazards, useSightings } from '@/src/hooks/routes/useSightings';

import { SightingRow } from './SightingRow';

const SHOWN_AT_FIRST = 3;

export function RecentConditions({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const { isBlocked } = useBlocks();
  const [unfolded, setUnfolded] = useState(false);

  const { query, savedAt } = useSavedPages('conditions', route);
  const { data } = query;
  const sightings = useSightings(route.id, data?.items).filter(
    ({ author }) => !isBlocked(author.id),
  );
  const hazards = useHazards(route);

  const shown = unfolded ? sightings : sightings.slice(0, SHOWN_AT_FIRST);
  // Until the server has answered, nobody knows that there are none.
  const noneReported = data?.next === null && sightings.length + hazards.length === 0;

  function report(): void {
    asMember(t('conditions.signInReason'), () => router.push(`/route/${route.id}/conditions`));
  }

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="label">
        {t('conditions.recent', { days: RECENT_DAYS })}
      </Text>
      {query.isLoading ? (
        <Placeholders count={1} height={24} />
      ) : (
        <SavedStatus query={query} savedAt={savedAt} />
      )}

      {shown.length > 0 && (
        <View role="list" aria-label={t('conditions.reports')} className="gap-2.5">
          {shown.map((sighting) => (
            <SightingRow key={sighting.source + sighting.id} sighting={sighting} />
          ))}
        </View>
      )}
      {shown.length < sightings.length ? (
        <Button kind="quiet" label={t('conditions.earlier')} onPress={() => setUnfolded(true)} />
      ) : (
        <MoreButton query={query} />
      )}

      <View className="gap-0.5">
        {noneReported && <Text>{t(savedAt ? 'conditions.noneSaved' : 'conditions.none')}</Text>}
        <Text variant="small" tone="faint">
          {t(noneReported ? 'conditions.noneMeansNothing' : 'conditions.unchecked')}
        </Text>
      </View>
      <Button icon={Megaphone} label={t('conditions.report')} onPress={report} />
    </Card>
  );
}
