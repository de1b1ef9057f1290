import { lineOfferApi, type WaitingOffer } from '@cengia/core/lineOffers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinMapScreen } from '@/src/components/pinMap/PinMapScreen';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { useOfferDrawing } from '@/src/hooks/recordings/useOfferDrawing';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

import { OfferFacts } from './OfferCard';

function OfferMap({ offer }: { offer: WaitingOffer }): ReactNode {
  const { t } = useTranslation();
  const drawing = useOfferDrawing(offer);

  return (
    <PinMapScreen
      {...drawing}
      title={offer.route.name}
      label={t('lineOffers.map')}
      footer={<OfferFacts {...offer} />}
    />
  );
}

/** One of the lines in the moderators' queue, to look at closely. */
export function OfferMapScreen({ id }: { id: string }): ReactNode {
  const query = useRemotePages(lineOfferApi.waiting, { query: {} });
  const offer = query.data?.items.find((each) => each.id === id);

  if (offer) return <OfferMap offer={offer} />;
  if (query.data) return <NotFoundScreen />;

  return (
    <Screen>
      <RemoteStatus query={query} />
    </Screen>
  );
}
