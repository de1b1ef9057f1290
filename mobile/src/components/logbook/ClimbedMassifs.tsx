import { progressByMassif } from '@cengia/core/logbook';
import { massifsOf } from '@cengia/core/massifs';
import { router } from 'expo-router';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMap } from '@/src/components/pinMap/PinMap';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { CardList } from '@/src/components/ui/CardList';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useAchievements, useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

import { MassifCard } from './MassifCard';

const MAP_HEIGHT = 220;

export function ClimbedMassifs(): ReactNode {
  const { t } = useTranslation();
  const { all } = massifsOf(useCatalogue().listed);
  const progress = progressByMassif(all, useTimesClimbed());
  const { climbed } = useAchievements();

  return (
    <CardList
      data={progress}
      keyExtractor={({ massif }) => massif.id}
      renderItem={({ item }) => <MassifCard {...item} />}
      ListHeaderComponent={
        <View className="gap-3 pb-2">
          {climbed.length > 0 && (
            <Card className="p-0">
              <PinMap
                label={t('logbook.map')}
                height={MAP_HEIGHT}
                routes={climbed}
                onExpand={() => router.push('/logbook/map')}
              />
            </Card>
          )}
          {progress.length > 0 && (
            <Text role="heading" variant="label">
              {t('logbook.massifs', { done: progress.length, total: all.length })}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <Signpost
          icon={Mountain}
          title={t('logbook.noMassifs')}
          message={t('logbook.noMassifsMessage')}
        >
          <Button label={t('logbook.add')} onPress={() => router.push('/logbook/add')} />
        </Signpost>
      }
    />
  );
}
