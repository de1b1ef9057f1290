import { correctionApi, type Decision, type WaitingCorrection } from '@cengia/core/corrections';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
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
import { useAge } from '@/src/hooks/time/useAge';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { changeTexts } from '@/src/lib/i18n/factText';

function OldBesideNew({ route, changes }: Pick<WaitingCorrection, 'route' | 'changes'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return changeTexts(t, format, route, changes).map(({ label, before, after }) => (
    <View
      key={label}
      accessible
      role="group"
      aria-label={t('corrections.change', { label, before, after })}
    >
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Text variant="small" tone="faint" className="max-w-full">
          {before}
        </Text>
        <View className="max-w-full flex-row gap-2">
          <Icon as={ArrowRight} tone="faint" size={18} />
          <Text selectable variant="smallStrong" className="shrink">
            {after}
          </Text>
        </View>
      </View>
    </View>
  ));
}

export function CorrectionCard({ item }: { item: WaitingCorrection }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const decide = useDecide();
  const { id, route } = item;

  function answer(status: Decision['status']): Promise<boolean> {
    return decide({
      request: (call) => call(correctionApi.decide, { params: { id }, body: { status } }),
      done: t(`corrections.done.${status}`),
    });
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

      <View className="gap-2.5 rounded-lg bg-well p-3">
        <OldBesideNew route={route} changes={item.changes} />
      </View>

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
