import type { BadgeCode } from '@cengia/core/scores';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Text } from '@/src/components/ui/Text';
import { useNewBadges } from '@/src/hooks/logbook/useNewBadges';
import { useMe } from '@/src/hooks/sync/useRecords';
import { useAnnouncement } from '@/src/hooks/ui/useAnnouncement';
import { BELOW_HEADER, shadows } from '@/src/theme/tokens';

import { Medal } from './Medal';
import { Sunburst } from './Sunburst';

const SHOWN_MS = 4500;

interface Props {
  code: BadgeCode;
  /** Those that came with it, as after an import. */
  others: BadgeCode[];
  onDone: () => void;
}

function NewBadgeCard({ code, others, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const name = t(`badges.name.${code}`);
  const title = t(others.length > 0 ? 'badges.several' : 'badges.new');
  const otherNames = others.map((other) => t(`badges.name.${other}`));

  useAnnouncement(`${title}: ${[name, ...otherNames].join(', ')}`);

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);

    const timer = setTimeout(onDone, SHOWN_MS);

    return () => clearTimeout(timer);
  }, [onDone]);

  return (
    <View className="absolute inset-x-6" style={{ top: insets.top + BELOW_HEADER }}>
      <Animated.View entering={FadeInUp.duration(240)}>
        <View role="status" className="rounded-xl" style={shadows.action}>
          <Card className="flex-row items-center gap-5 border-2 border-rust px-4" onPress={onDone}>
            <Contours seed={code} />
            <Sunburst>
              <Medal code={code} size={62} />
            </Sunburst>
            <View className="flex-1">
              <Text variant="label" tone="rust">
                {title}
              </Text>
              <Text variant="heading">{name}</Text>
              <Text variant="small" tone="faint">
                {otherNames.join(' · ') || t(`badges.cheer.${code}`)}
              </Text>
            </View>
          </Card>
        </View>
      </Animated.View>
    </View>
  );
}

function NewBadges({ held }: { held: boolean }): ReactNode {
  const [codes, done] = useNewBadges();
  const code = codes.at(-1);

  return (
    code &&
    !held && <NewBadgeCard key={code} code={code} others={codes.slice(0, -1)} onDone={done} />
  );
}

/** Greets new badges with one card that leaves by itself. The screen below stays in use. */
export function BadgeCelebration(): ReactNode {
  const me = useMe();

  // Badges for routes ticked in the welcome wait until it no longer covers the app.
  return me && <NewBadges key={me.id} held={!me.onboarded} />;
}
