import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Step } from '../../utils/gatherPhotos';
import { Stars } from '../ui/Stars';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

/** Whichever of stars, words, conditions and photos a step has. */
export function StepContent({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {'rating' in step && step.rating !== null && <Stars rating={step.rating} />}
      {'text' in step && (
        <Text variant="small" numberOfLines={4}>
          {step.text}
        </Text>
      )}
      {step.kind === 'checkIn' && step.conditions.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {step.conditions.map((condition) => (
            <Tag key={condition} label={t(`conditions.name.${condition}`)} />
          ))}
        </View>
      )}
    </>
  );
}
