import { correctionApi, type Decision, type WaitingCorrection } from '@cengia/core/corrections';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { RouteSummary } from '@/src/components/route/RouteRow';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useQuestions } from '@/src/hooks/moderation/useQuestions';
import { useWording } from '@/src/hooks/moderation/useWording';
import { useAge } from '@/src/hooks/time/useAge';
import type { CallApi } from '@/src/lib/api/client';
import { changeTexts } from '@/src/lib/i18n/factText';

import { ChangeList } from './ChangeList';

export function CorrectionCard({ item }: { item: WaitingCorrection }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const decide = useDecide();
  const wording = useWording();
  const ask = useQuestions('accept');
  const { id, route, changes } = item;

  function answer(status: Decision['status']): Promise<boolean> {
    async function request(call: CallApi): Promise<unknown> {
      const proposal = { id: route.id, changes, basedOn: item.basedOn };
      const basedOn = status === 'accepted' ? await ask(proposal, { ...route, ...changes }) : {};

      return basedOn && call(correctionApi.decide, { params: { id }, body: { status, basedOn } });
    }

    return decide({ request, done: t(`corrections.done.${status}`) });
  }

  return (
    <Card className="gap-2.5">
      <Touch
        role="link"
        className="min-h-11 flex-row items-center"
        onPress={() => router.push(`/route/${route.id}`)}
      >
        <RouteSummary route={route} />
        <Icon as={ChevronRight} tone="faint" size={18} />
      </Touch>

      <ChangeList
        area="corrections"
        changes={changeTexts(wording, route, changes, route.estimated)}
      />

      <MemberLink member={item.author} detail={age(item.createdAt)} />
      {item.note !== null && <Text selectable>{item.note}</Text>}

      <View className="flex-row flex-wrap gap-2 pt-0.5">
        <Button
          className="grow"
          label={t('corrections.decline')}
          onPress={() => answer('declined')}
        />
        <Button
          className="grow"
          kind="main"
          label={t('corrections.accept')}
          onPress={() => answer('accepted')}
        />
      </View>
    </Card>
  );
}
