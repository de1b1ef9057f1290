import { type Cut, type LineDraft, rangeOf, withCutMoved } from '@cengia/core/recordings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

/** About 50 m. */
const POINTS_A_STEP = 4;

/** The part of the line whose length tells where a cut is. */
const MEASURED: Record<Cut, [Cut, Cut]> = {
  start: ['start', 'cableStart'],
  cableStart: ['start', 'cableStart'],
  cableEnd: ['cableStart', 'cableEnd'],
  end: ['cableEnd', 'end'],
};

interface Props {
  draft: LineDraft;
  cut: Cut;
  onChange: (draft: LineDraft) => void;
}

export function CutStepper({ draft, cut, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { points, cuts } = draft;

  const [first, last] = rangeOf(draft, cut);
  const [fromM = 0, toM = 0] = MEASURED[cut].map((end) => points[cuts[end]]?.alongM);

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label={t('lineOffers.earlier')}
        disabled={cuts[cut] === first}
        onPress={() => onChange(withCutMoved(draft, cut, -POINTS_A_STEP))}
      />
      <View className="flex-1">
        <Text aria-live="polite" variant="smallStrong" className="text-center">
          {t(`lineOffers.place.${cut}`, { distance: format.distance(toM - fromM) })}
        </Text>
        <Text variant="small" tone="faint" className="text-center text-[13px] leading-[18px]">
          {t('lineOffers.hint')}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('lineOffers.later')}
        disabled={cuts[cut] === last}
        onPress={() => onChange(withCutMoved(draft, cut, POINTS_A_STEP))}
      />
    </View>
  );
}
