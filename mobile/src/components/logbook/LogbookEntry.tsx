import type { CheckIn } from '@cengia/core/checkins';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConditionTags } from '@/src/components/conditions/ConditionTags';
import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { PhotoMosaic } from '@/src/components/photos/PhotoMosaic';
import { GradeTile } from '@/src/components/route/GradeTile';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { Stars } from '@/src/components/ui/Stars';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import type { ShownPhoto } from '@/src/hooks/photos/usePhotos';
import { useCatalogue, useRouteName } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';

interface Props {
  checkIn: CheckIn;
  photos?: ShownPhoto[];
}

export function LogbookEntry({ checkIn, photos }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const routeName = useRouteName();
  const route = useCatalogue().byId.get(checkIn.routeId);

  const name = routeName(checkIn.routeId);
  const day = format.day(checkIn.date);

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center">
        <Touch
          className="flex-1 flex-row items-center gap-3"
          onPress={() => router.push(`/route/${checkIn.routeId}`)}
        >
          {route && <GradeTile grade={route.difficulty} />}
          <View className="min-h-11 flex-1 justify-center gap-0.5">
            <Text variant="name">{name}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2.5">
              <Text variant="digits" tone="faint">
                {checkIn.imported ? t('logbook.importedOn', { day }) : day}
              </Text>
              {checkIn.rating !== null && <Stars rating={checkIn.rating} />}
            </View>
          </View>
        </Touch>
        <IconButton
          shape="bare"
          tone="faint"
          icon={Pencil}
          label={`${t('logbook.edit')}: ${name}, ${day}`}
          onPress={() => router.push(`/check-in/${checkIn.id}`)}
        />
      </View>

      {photos && <PhotoMosaic photos={photos} album={{ checkInId: checkIn.id }} tiles="small" />}
      {checkIn.note !== null && <Text variant="small">{checkIn.note}</Text>}
      <ConditionTags conditions={checkIn.conditions} />
      <UnsentMark record={`checkIn:${checkIn.id}`} />
    </Card>
  );
}
