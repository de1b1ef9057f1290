import {
  lineOfferApi,
  type OfferDecision,
  segmentOf,
  type WaitingOffer,
} from '@cengia/core/lineOffers';
import { lengthOf } from '@cengia/core/tracks';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { PinMap } from '@/src/components/pinMap/PinMap';
import { RouteSummary } from '@/src/components/route/RouteRow';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Touch } from '@/src/components/ui/Touch';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useOfferDrawing } from '@/src/hooks/recordings/useOfferDrawing';
import { useAge } from '@/src/hooks/time/useAge';
import { useFormat } from '@/src/hooks/ui/useFormat';

const MAP_HEIGHT = 280;

export function OfferFacts({ line, route }: WaitingOffer): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const segment = segmentOf(line);
  const edges = [0, ...line.cable, segment.length - 1];

  return (
    <>
      <Figures>
        {(['approach', 'cable', 'back'] as const).map((part, at) => (
          <Figure
            key={part}
            label={t(`lineOffers.length.${part}`)}
            value={format.distance(lengthOf([segment.slice(edges[at], Number(edges[at + 1]) + 1)]))}
          />
        ))}
      </Figures>
      <Note icon={Layers} text={t(route.gpxUrl ? 'lineOffers.replaces' : 'lineOffers.isFirst')} />
    </>
  );
}

export function OfferCard({ item }: { item: WaitingOffer }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const decide = useDecide();
  const drawing = useOfferDrawing(item);
  const { id, route } = item;

  function answer(status: OfferDecision['status']): Promise<boolean> {
    return decide({
      request: (call) => call(lineOfferApi.decide, { params: { id }, body: { status } }),
      done: t(`lineOffers.done.${status}`),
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

      <View className="overflow-hidden rounded-lg border border-line">
        <PinMap
          {...drawing}
          label={t('lineOffers.map')}
          height={MAP_HEIGHT}
          onExpand={() => router.push(`/moderation/line/${id}`)}
        />
      </View>
      <OfferFacts {...item} />
      <MemberLink member={item.author} detail={age(item.createdAt)} />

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
