import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/src/components/ui/Row';
import { Text } from '@/src/components/ui/Text';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useOutings } from '@/src/hooks/outings/useOutings';
import { useToday } from '@/src/hooks/time/useToday';

import { Programme } from './OutingRow';

const SHOWN = 2;

/** The head of the Lists tab: the next few that the member has not said no to. */
export function ComingOutings(): ReactNode {
  const { t } = useTranslation();
  const ownId = useAccount()?.id;
  const today = useToday();
  const outings = useOutings() ?? [];
  if (outings.length === 0) return null;

  const shown = outings
    .filter(({ date }) => date >= today)
    .filter(({ people }) => people.find(({ member }) => member.id === ownId)?.answer !== 'cant')
    .slice(0, SHOWN);

  return (
    <View className="gap-2.5">
      <Text role="heading" variant="label">
        {t(shown.length > 0 ? 'outings.coming' : 'outings.plural')}
      </Text>
      <Programme outings={shown}>
        <View className="pl-2">
          <Row
            icon={CalendarDays}
            label={`${t('outings.all')} · ${outings.length}`}
            onPress={() => router.push('/outings')}
          />
        </View>
      </Programme>

      <Text role="heading" variant="label" className="pt-2">
        {t('outings.ownLists')}
      </Text>
    </View>
  );
}
