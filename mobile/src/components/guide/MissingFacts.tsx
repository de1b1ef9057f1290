import { originOf, topOf } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
import type { NamedFact } from '@cengia/core/wording';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/src/components/ui/Tag';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useCorrectRoute } from '@/src/hooks/moderation/useCorrections';
import type { Topic } from '@/src/lib/routeForm/topics';

/** The facts worth asking for, and the part of the form that takes each. */
const WANTED: { fact: NamedFact; topic: Topic }[] = [
  { fact: 'parkingLat', topic: 'access' },
  { fact: 'startKnown', topic: 'cable' },
  { fact: 'dayMin', topic: 'day' },
  { fact: 'durationMin', topic: 'figures' },
  { fact: 'gainM', topic: 'figures' },
  { fact: 'altMaxM', topic: 'figures' },
  { fact: 'wayDown', topic: 'down' },
];

function lacks(route: Route, fact: NamedFact): boolean {
  if (fact === 'altMaxM') return topOf(route) === null;

  return route[fact] === false || originOf(route, fact) === null;
}

/** The gaps in a route's facts, which whoever knows can tap to fill. */
export function MissingFacts({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { open } = useCorrectRoute(route);

  const missing = WANTED.filter(({ fact }) => lacks(route, fact));
  if (missing.length === 0) return null;

  return (
    <View className="-mb-2">
      <Text variant="small" tone="faint">
        {t('guide.missing')}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {missing.map(({ fact, topic }) => (
          <Touch
            key={fact}
            aria-label={t('corrections.fill', { fact: t(`facts.${fact}`) })}
            className="min-h-11 max-w-full justify-center"
            onPress={() => open(topic)}
          >
            <Tag icon={Plus} tone="pine" label={t(`facts.${fact}`)} />
          </Touch>
        ))}
      </View>
    </View>
  );
}
