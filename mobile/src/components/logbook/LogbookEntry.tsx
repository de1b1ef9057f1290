import { durationsOf } from '@cengia/core/checkins';
import type { Entry } from '@cengia/core/logbook';
import type { Format } from '@cengia/core/wording';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { OptionalGrade } from '@/src/components/ownRoutes/OptionalGrade';
import { DateStamp } from '@/src/components/ui/DateStamp';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import type { ShownPhoto } from '@/src/hooks/photos/usePhotos';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { EntryPhotos } from './EntryPhotos';

const FORMS = { checkIn: '/check-in', ownClimb: '/own-climb' } as const;

function repeatText(t: TFunction, nth: number): string {
  if (nth > 3) return t('logbook.nthTime', { nth });

  return t(nth === 2 ? 'logbook.secondTime' : 'logbook.thirdTime');
}

/** What set this climb apart, or else where it was. */
function summaryOf(t: TFunction, format: Format, entry: Entry): string {
  const { type, climb, route, nth } = entry;
  const { totalMin } = durationsOf(climb.times);

  const parts = [
    totalMin && format.minutes(totalMin),
    climb.partners.length > 0 && t('logbook.with', { names: climb.partners.join(', ') }),
    nth > 1 && !totalMin && repeatText(t, nth),
    ...(type === 'ownClimb' ? [t('logbook.ownRoute'), route?.place] : []),
  ].filter(Boolean);
  if (type === 'checkIn' && parts.length === 0) return route?.massif ?? route?.region ?? '';

  return parts.join(' · ').replace(/^./, (first) => first.toUpperCase());
}

interface Props {
  entry: Entry;
  photos?: ShownPhoto[];
}

export function LogbookEntry({ entry, photos }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, climb, route } = entry;

  const name = route?.name ?? t('logbook.unsyncedRoute');
  const summary = summaryOf(t, format, entry);
  const keptPrivate = type === 'checkIn' && climb.keptPrivate;

  const spoken = [
    `${t('logbook.edit')}: ${name}`,
    format.climbDate(climb) ?? t('logbook.undated'),
    summary,
    climb.rating && t('common.stars', { count: climb.rating }),
    keptPrivate && t('logbook.onlyYou'),
    climb.note,
  ];

  const indent = entry.when === '' ? 'pl-[46px]' : 'pl-[90px]';

  return (
    <View>
      <Touch
        className="min-h-[60px] py-2"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => router.push(`${FORMS[type]}/${climb.id}`)}
      >
        <View className={`flex-row gap-2.5 ${photos ? 'pr-[52px]' : ''}`}>
          <View className="h-11 flex-row items-center gap-2">
            {entry.when !== '' && <DateStamp when={entry.when} />}
            <OptionalGrade
              grade={entry.type === 'checkIn' ? entry.route : route?.difficulty}
              size={36}
            />
          </View>

          <View className="flex-1 justify-center gap-px">
            <Text variant="name" className="text-[15px] leading-[20px]">
              {name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text
                variant="small"
                tone="faint"
                numberOfLines={2}
                className="shrink text-[13px] leading-[18px]"
              >
                {summary}
              </Text>
              {climb.rating !== null && (
                <Note icon={Star} tone="rust" text={String(climb.rating)} />
              )}
              {keptPrivate && <Note icon={Lock} text={t('logbook.onlyYou')} />}
            </View>
          </View>
        </View>
        {climb.note !== null && (
          <Text
            variant="small"
            numberOfLines={3}
            className={`pt-0.5 text-[13px] leading-[18px] ${indent}`}
          >
            {climb.note}
          </Text>
        )}
      </Touch>
      <View className={`-top-1.5 ${indent}`}>
        <UnsentMark record={`${type}:${climb.id}`} />
      </View>

      {photos && <EntryPhotos checkInId={climb.id} photos={photos} />}
    </View>
  );
}
