import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

import { HutPicture } from './pictures/HutPicture';
import { MapPicture } from './pictures/MapPicture';
import { SummitPicture } from './pictures/SummitPicture';

export const TOPICS = ['find', 'log', 'share'] as const;

const LOOKS = {
  find: { Picture: MapPicture, icon: MapPin, tone: 'pine' },
  log: { Picture: HutPicture, icon: CloudOff, tone: 'sky' },
  share: { Picture: SummitPicture, icon: Trophy, tone: 'rust' },
} as const;

export function TourCard({ topic }: { topic: (typeof TOPICS)[number] }): ReactNode {
  const { t } = useTranslation();
  const routes = useCatalogue().listed.length;
  const { Picture, icon, tone } = LOOKS[topic];

  return (
    <ScrollView contentContainerClassName="grow px-4 pb-1">
      <Card className="grow gap-0 p-0">
        <View className="min-h-32 grow">
          <Picture />
        </View>

        <View className="gap-2 p-4">
          <Contours seed={topic} />
          <Text role="heading" variant="heading">
            {t(`welcome.${topic}.title`)}
          </Text>
          <Text tone="faint">{t(`welcome.${topic}.message`)}</Text>
          <View className="mt-1 rounded-lg bg-well px-3 py-2.5">
            <Note icon={icon} tone={tone} text={t(`welcome.${topic}.fact`, { routes })} />
          </View>
        </View>
      </Card>
    </ScrollView>
  );
}
