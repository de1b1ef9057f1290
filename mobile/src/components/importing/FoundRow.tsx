import { ownNameOf, type ReviewItem } from '@cengia/core/importing';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionalGrade } from '@/src/components/ownRoutes/OptionalGrade';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { knownDateText, sourceText } from '@/src/lib/i18n/importText';

/** A row that needs no answer: what becomes of it, and what it said. */
export function FoundRow({ item, onPress }: { item: ReviewItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useCatalogue();
  const { verdict, date, isLogged, tickId, asOwn, source } = item;

  const route = verdict.is === 'route' ? byId.get(verdict.routeId) : undefined;
  const place = route ? (route.massif ?? route.region) : t('importReview.ownRoute');
  const when = knownDateText(format, date) ?? t('importReview.undated');

  return (
    <Card className="flex-row items-center p-3" onPress={onPress}>
      {verdict.is !== 'leftOut' && <OptionalGrade grade={route ?? asOwn?.difficulty} size={36} />}

      <View className="flex-1 gap-0.5">
        {verdict.is === 'leftOut' ? (
          <Text variant="smallStrong">{t(`importReview.reason.${verdict.reason}`)}</Text>
        ) : (
          <>
            <Text variant="name">{route?.name ?? ownNameOf(item)}</Text>
            <Text variant="small">{`${when} · ${isLogged ? t('importReview.alreadyLogged') : place}`}</Text>
          </>
        )}
        <Text variant="digits" tone="faint" numberOfLines={2}>
          {sourceText(t, format, source)}
        </Text>
        {tickId !== undefined && (
          <Note icon={CalendarCheck} tone="sky" text={t('importReview.datesTick')} />
        )}
      </View>

      <Icon as={Pencil} tone="faint" size={16} />
    </Card>
  );
}
