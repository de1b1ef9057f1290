import {
  type BadgeCode,
  type BadgeProgress,
  badgeProgress,
  type EarnedBadge,
  type Tally,
} from '@cengia/core/scores';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';

import { BadgeSheet } from './BadgeSheet';
import { Medal } from './Medal';

const WIDTH_FOR_FIVE = 350;
/** A larger goal would not fit under its medal, and is shown as a percentage. */
const LARGEST_FRACTION = 99;

interface PlaceProps {
  badge: BadgeProgress;
  onPress: () => void;
}

function ShelfPlace({ badge, onPress }: PlaceProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();

  const { code, done, goal } = badge;
  const earned = done === goal;
  const name = t(`badges.name.${code}`);
  const figure =
    goal > LARGEST_FRACTION ? `${Math.floor((100 * done) / goal)}%` : `${done}/${goal}`;

  const column = width / fontScale < WIDTH_FOR_FIVE ? 'w-[33%]' : 'flex-1';
  // One long word may lean into its neighbours' margins, where it would otherwise be broken.
  const lean = name.includes(' ') ? '' : '-mx-2';

  return (
    <Touch
      aria-label={t(earned ? 'badges.earned' : 'badges.progress', { name, done, goal })}
      className={`items-center ${column}`}
      onPress={onPress}
    >
      <Medal code={code} share={done / goal} />
      <Text
        variant="caption"
        tone={earned ? 'ink' : 'faint'}
        className={`mt-1.5 self-stretch px-1 text-center text-[11px] leading-[14px] ${lean}`}
      >
        {name}
      </Text>
      {!earned && (
        <Text variant="digits" tone="faint" className="text-[11px]">
          {figure}
        </Text>
      )}
    </Touch>
  );
}

interface Props {
  granted: EarnedBadge[];
  tally: Tally;
}

export function BadgeShelf({ granted, tally }: Props): ReactNode {
  const { t } = useTranslation();
  // The sheet keeps its badge while it slides away.
  const [sheet, setSheet] = useState<{ code?: BadgeCode; open: boolean }>({ open: false });

  const badges = badgeProgress(tally, granted);
  const chosen = badges.find(({ code }) => code === sheet.code);

  return (
    <Section title={t('badges.title')}>
      <View className="flex-row flex-wrap justify-center gap-y-3">
        {badges.map((badge) => (
          <ShelfPlace
            key={badge.code}
            badge={badge}
            onPress={() => setSheet({ code: badge.code, open: true })}
          />
        ))}
      </View>

      {chosen && (
        <BadgeSheet
          badge={chosen}
          open={sheet.open}
          onClose={() => setSheet({ ...sheet, open: false })}
        />
      )}
    </Section>
  );
}
