import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConditionTags } from '@/src/components/conditions/ConditionTags';
import { PhotoFrame } from '@/src/components/photos/PhotoFrame';
import { Stars } from '@/src/components/ui/Stars';
import { Text } from '@/src/components/ui/Text';
import type { Step } from '@/src/utils/gatherPhotos';

const PHOTOS_SHOWN = 3;

/** Whichever of stars, words, conditions and photos a step has. */
export function StepContent({ step }: { step: Step }): ReactNode {
  return (
    <>
      {'rating' in step && step.rating !== null && <Stars rating={step.rating} />}
      {'text' in step && (
        <Text variant="small" numberOfLines={4}>
          {step.text}
        </Text>
      )}
      {step.kind === 'checkIn' && <ConditionTags conditions={step.conditions} />}
      {step.kind === 'photo' && (
        <View className="flex-row gap-1.5">
          {step.photos.slice(0, PHOTOS_SHOWN).map(({ id, mediaId }) => (
            <View key={id} className="h-24 flex-1">
              <PhotoFrame photo={{ id, mediaId, status: 'visible' }} />
            </View>
          ))}
        </View>
      )}
    </>
  );
}
