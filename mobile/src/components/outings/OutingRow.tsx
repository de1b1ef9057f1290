import { daysBetween } from '@cengia/core/days';
import type { Outing } from '@cengia/core/outings';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hand from 'lucide-react-native/icons/hand';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionalGrade } from '@/src/components/ownRoutes/OptionalGrade';
import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Card } from '@/src/components/ui/Card';
import { DateStamp } from '@/src/components/ui/DateStamp';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useOwnPart } from '@/src/hooks/outings/useOutings';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useToday } from '@/src/hooks/time/useToday';
import { headCountText, meetingText, nearness, outingName } from '@/src/lib/i18n/outingText';

import { OutingNotes } from './OutingNotes';

/** Further off, where to meet and what is saved would only crowd a season's programme. */
const SOON_DAYS = 7;

const ANSWER_LOOKS = {
  going: { icon: Check, tone: 'pine' },
  maybe: { icon: CircleQuestionMark, tone: 'ink' },
  cant: { icon: X, tone: 'faint' },
} as const;

function OwnAnswer({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const answer = useOwnPart(outing)?.answer;

  return answer ? (
    <Note {...ANSWER_LOOKS[answer]} text={t(`outings.answer.${answer}`)} />
  ) : (
    <Note icon={Hand} tone="rust" text={t('outings.question')} />
  );
}

/** A line of a programme. It is laid out as the logbook's entry that it will become. */
export function OutingRow({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const { byId } = useCatalogue();
  const today = useToday();

  const { id, date, cancelled } = outing;
  const routes = outing.routeIds.flatMap((routeId) => byId.get(routeId) ?? []);
  const [hardest] = [...routes].sort((a, b) => b.difficulty - a.difficulty);
  const isOn = date >= today && !cancelled;
  const isSoon = isOn && daysBetween(today, date) <= SOON_DAYS;
  const details = [isSoon && meetingText(t, outing), headCountText(t, outing)].filter(Boolean);
  const when = nearness(t, date, today);

  return (
    <Touch className="flex-row gap-2.5 py-2.5" onPress={() => router.push(`/outing/${id}`)}>
      <View className="flex-row items-center gap-2 self-start">
        <DateStamp when={date} withWeekday />
        <OptionalGrade grade={hardest} size={36} />
      </View>

      <View className="flex-1 justify-center gap-px">
        {(isSoon || date.slice(0, 4) > today.slice(0, 4)) && (
          <Text variant="label" tone={isSoon ? 'pine' : 'faint'}>
            {when}
          </Text>
        )}
        <Text variant="name" className="text-[15px] leading-[20px]">
          {outingName(routes) || t('logbook.unsyncedRoute')}
        </Text>
        <Text variant="small" tone="faint" className="text-[13px] leading-[18px]">
          {details.join('\n')}
        </Text>
        <OutingNotes outing={outing} withPack={isSoon}>
          {isOn && routes.map((route) => <RouteWarnings key={route.id} route={route} on={date} />)}
          {isOn && <OwnAnswer outing={outing} />}
        </OutingNotes>
      </View>
    </Touch>
  );
}

/** A few outings in one card. */
export function Programme(props: { outings: Outing[]; children?: ReactNode }): ReactNode {
  return (
    <Card className="gap-0 px-2.5 py-1">
      {props.outings.map((outing) => (
        <OutingRow key={outing.id} outing={outing} />
      ))}
      {props.children}
    </Card>
  );
}
