import type { BadgeProgress } from '@cengia/core/scores';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Note } from '@/src/components/ui/Note';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { Medal } from './Medal';

function Standing({ done, goal, earnedAt }: BadgeProgress): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  if (done === goal) {
    const text = earnedAt
      ? t('badges.earnedOn', { day: format.dayOf(earnedAt) })
      : t('badges.unconfirmed');

    return <Note icon={Award} tone="rust" text={text} />;
  }

  const soFar = t('badges.soFar', { done, goal });

  return (
    <View className="gap-1.5">
      <ProgressBar label={soFar} share={done / goal} />
      <Text variant="digits" tone="faint">
        {soFar}
      </Text>
    </View>
  );
}

interface Props {
  badge: BadgeProgress;
  open: boolean;
  onClose: () => void;
}

/** A badge's rule, with the day on which it was earned or the way still to go. */
export function BadgeSheet({ badge, open, onClose }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet open={open} title={t(`badges.name.${badge.code}`)} onClose={onClose}>
      <View className="flex-row items-center gap-4 pb-3">
        <Medal code={badge.code} share={badge.done / badge.goal} size={84} />
        <View className="flex-1 gap-2">
          <Text>{t(`badges.rule.${badge.code}`, { goal: badge.goal })}</Text>
          <Standing {...badge} />
        </View>
      </View>
    </Sheet>
  );
}
