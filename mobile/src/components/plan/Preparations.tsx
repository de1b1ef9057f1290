import { kitFor } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import Backpack from 'lucide-react-native/icons/backpack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TellSomeoneButton } from '@/src/components/outings/TellSomeoneButton';
import { SaveRouteRow } from '@/src/components/packs/SaveRouteRow';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Section } from '@/src/components/ui/Section';
import { Tag } from '@/src/components/ui/Tag';
import { Text } from '@/src/components/ui/Text';

/** What to do before the day. None of it needs an account. */
export function Preparations({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const kit = kitFor(timetable);

  return (
    <Section title={t('plan.before')}>
      <Card className="gap-1 pt-2">
        <TellSomeoneButton asRow timetable={timetable} />
        {timetable.routes.length === 1 && <SaveRouteRow route={timetable.routes[0]} />}

        <View className="gap-2 pt-2">
          <View className="flex-row items-center gap-3">
            <Icon as={Backpack} tone="faint" />
            <Text role="heading" variant="name" className="flex-1 text-[15px] leading-[20px]">
              {t('kit.title')}
            </Text>
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            {kit.map(({ item, reason }) => (
              <Tag key={item} tone={reason && 'rust'} label={t(`kit.item.${item}`)} />
            ))}
          </View>
          <Text variant="caption" tone="faint">
            {t('plan.kitCaveat')}
          </Text>
        </View>
      </Card>
    </Section>
  );
}
