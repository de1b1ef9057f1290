import type { Outing } from '@cengia/core/outings';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { CardList } from '@/src/components/ui/CardList';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useOutings } from '@/src/hooks/outings/useOutings';
import { useToday } from '@/src/hooks/time/useToday';

import { OutingCard } from './OutingCard';

function under(heading: string, outings: Outing[] = []): (string | Outing)[] {
  return outings.length > 0 ? [heading, ...outings] : [];
}

export function OutingsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const outings = useOutings();

  const coming = outings?.filter(({ date }) => date >= today);
  const past = outings?.filter(({ date }) => date < today).reverse();

  return (
    <Screen title={t('outings.plural')} scrolls={false}>
      <CardList
        data={[...under(t('outings.coming'), coming), ...under(t('outings.past'), past)]}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" variant="label" className="pt-2">
              {item}
            </Text>
          ) : (
            <OutingCard outing={item} />
          )
        }
        ListEmptyComponent={
          outings && (
            <Signpost
              icon={CalendarDays}
              title={t('outings.none')}
              message={t('outings.noneMessage')}
            >
              <Button label={t('common.findRoute')} onPress={() => router.dismissTo('/')} />
            </Signpost>
          )
        }
      />
    </Screen>
  );
}
