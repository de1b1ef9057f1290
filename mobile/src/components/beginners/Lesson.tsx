import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';

import { ClippingPicture } from './pictures/ClippingPicture';
import { GradesPicture } from './pictures/GradesPicture';
import { GuidePicture } from './pictures/GuidePicture';
import { KitPicture } from './pictures/KitPicture';
import { StormPicture } from './pictures/StormPicture';
import { TurningBackPicture } from './pictures/TurningBackPicture';

export const LESSONS = ['kit', 'grades', 'clipping', 'storms', 'turningBack', 'guide'] as const;

const PICTURES = {
  kit: KitPicture,
  grades: GradesPicture,
  clipping: ClippingPicture,
  storms: StormPicture,
  turningBack: TurningBackPicture,
  guide: GuidePicture,
};

export function Lesson({ topic }: { topic: (typeof LESSONS)[number] }): ReactNode {
  const { t } = useTranslation();
  const Picture = PICTURES[topic];

  return (
    <Card className="gap-0 p-0">
      <Picture />

      <View className="gap-2 p-4">
        <Text role="heading" variant="heading" className="text-[19px] leading-[25px]">
          {t(`beginners.${topic}.title`)}
        </Text>
        {t(`beginners.${topic}.points`, { returnObjects: true }).map((point) => (
          <View key={point} className="flex-row gap-2.5">
            <View className="mt-2 h-1.5 w-1.5 rounded-full bg-contour" />
            <Text className="flex-1 text-[15px] leading-[21px]">{point}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
