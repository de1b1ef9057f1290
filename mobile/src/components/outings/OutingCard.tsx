import type { Outing } from '@cengia/core/outings';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Tag } from '@/src/components/ui/Tag';
import { Text } from '@/src/components/ui/Text';
import { useOwnPart } from '@/src/hooks/outings/useOutings';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { headCountText, meetingText, outingName, whenText } from '@/src/lib/i18n/outingText';

import { OutingNotes } from './OutingNotes';

const ANSWER_LOOKS = {
  going: { icon: Check, tone: 'pine' },
  maybe: { icon: CircleQuestionMark, tone: 'ink' },
  cant: { icon: X, tone: 'faint' },
} as const;

function AnswerTag({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const answer = useOwnPart(outing)?.answer;

  return answer ? (
    <Tag {...ANSWER_LOOKS[answer]} label={t(`outings.answer.${answer}`)} />
  ) : (
    <Tag tone="rust" label={t('outings.question')} />
  );
}

export function OutingCard({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const { byId } = useCatalogue();
  const format = useFormat();
  const today = useToday();

  const { id, date, cancelled } = outing;
  const routes = outing.routeIds.flatMap((routeId) => byId.get(routeId) ?? []);
  const [hardest] = [...routes].sort((a, b) => b.difficulty - a.difficulty);
  const isOn = date >= today && !cancelled;

  return (
    <Card className="gap-1.5 p-3" onPress={() => router.push(`/outing/${id}`)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="label">{whenText(t, format, date, today)}</Text>
        {isOn && <AnswerTag outing={outing} />}
      </View>

      <View className="flex-row items-center gap-3">
        {hardest && <GradeTile grade={hardest} />}
        <View className="flex-1">
          <Text variant="name">{outingName(routes) || t('logbook.unsyncedRoute')}</Text>
          <Text variant="small" tone="faint" className="text-[13px] leading-[17px]">
            {[meetingText(t, outing) ?? [], headCountText(t, outing)].flat().join('\n')}
          </Text>
        </View>
        <Icon as={ChevronRight} tone="faint" size={18} />
      </View>

      <OutingNotes outing={outing}>
        {isOn && routes.map((route) => <RouteWarnings key={route.id} route={route} on={date} />)}
      </OutingNotes>
    </Card>
  );
}
