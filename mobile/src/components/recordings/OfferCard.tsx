import {
  lineOfferApi,
  type OfferDecision,
  segmentOf,
  type WaitingOffer,
} from '@cengia/core/lineOffers';
import { lengthOf } from '@cengia/core/tracks';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SuggestionCard } from '@/src/components/moderation/SuggestionCard';
import { PinMap } from '@/src/components/pinMap/PinMap';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Note } from '@/src/components/ui/Note';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useOfferDrawing } from '@/src/hooks/recordings/useOfferDrawing';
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
  const decide = useDecide();
  const drawing = useOfferDrawing(item);
  const { id } = item;

  function answer(status: OfferDecision['status']): Promise<boolean> {
    return decide({
      request: (call) => call(lineOfferApi.decide, { params: { id }, body: { status } }),
      done: t(`lineOffers.done.${status}`),
    });
  }

  return (
    <SuggestionCard item={item} onAnswer={answer}>
      <View className="overflow-hidden rounded-lg border border-line">
        <PinMap
          {...drawing}
          label={t('lineOffers.map')}
          height={MAP_HEIGHT}
          onExpand={() => router.push(`/moderation/line/${id}`)}
        />
      </View>
      <OfferFacts {...item} />
    </SuggestionCard>
  );
}
