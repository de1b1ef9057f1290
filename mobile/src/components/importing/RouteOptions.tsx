import type { ReviewItem, Verdict } from '@cengia/core/importing';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { knownDateText } from '@/src/lib/i18n/importText';

interface Props {
  label: string;
  item: ReviewItem;
  routeIds: string[];
  onAnswer: (verdict: Verdict) => void;
}

/** The routes that a row may be. */
export function RouteOptions({ label, item, routeIds, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useCatalogue();
  const { verdict, nearOthers, date } = item;

  const routes = routeIds.flatMap((id) => byId.get(id) ?? []);
  const nearness = t('importReview.nearOthers', { when: knownDateText(format, date.slice(0, 7)) });
  if (routes.length === 0) return null;

  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      {routes.map((route) => {
        const { id, name, massif, region } = route;
        const chosen = verdict.is === 'route' && verdict.routeId === id;

        return (
          <Touch
            key={id}
            role="radio"
            aria-checked={chosen}
            className={`min-h-12 flex-row items-center gap-2.5 rounded-xl ${chosen ? 'border-2 border-pine px-2 py-1' : 'border border-line px-[9px] py-[5px]'}`}
            onPress={() => onAnswer({ is: 'route', routeId: id })}
          >
            <GradeTile grade={route} size={32} />
            <View className="flex-1">
              <Text variant="smallStrong">{name}</Text>
              <Text variant="caption" tone="faint">
                {[massif ?? region, nearOthers.includes(id) && nearness]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
            <Icon as={chosen ? CircleCheck : Circle} tone={chosen ? 'pine' : 'faint'} />
          </Touch>
        );
      })}
    </View>
  );
}
