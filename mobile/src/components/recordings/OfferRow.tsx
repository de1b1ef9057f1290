import type { LineOffer } from '@cengia/core/lineOffers';
import type { LineDraft } from '@cengia/core/recordings';
import type { Route } from '@cengia/core/routes';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RouteIcon from 'lucide-react-native/icons/route';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { ActionRow } from '@/src/components/ui/ActionRow';
import { IconButton } from '@/src/components/ui/IconButton';
import { Note } from '@/src/components/ui/Note';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { openLineOffer, useOpenOffers, useWantsLine } from '@/src/hooks/recordings/useLineOffers';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { askToConfirm } from '@/src/store/confirmation';

function WaitingOffer({ id }: Pick<LineOffer, 'id'>): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();

  async function withdraw(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('lineOffers.withdrawTitle'),
      message: t('lineOffers.withdrawMessage'),
      confirmLabel: t('corrections.withdraw'),
      destructive: true,
    });

    if (confirmed) await write({ kind: 'withdrawLine', payload: { id } });
  }

  return (
    <View className="flex-row items-center rounded-xl border border-dashed border-contour pl-3.5">
      <View className="flex-1 gap-1 py-2">
        <Note icon={Hourglass} tone="rust" text={t('lineOffers.waiting')} />
        <UnsentMark record={`lineOffer:${id}`} />
      </View>
      <IconButton
        shape="bare"
        tone="faint"
        icon={Trash2}
        label={t('lineOffers.withdraw')}
        onPress={withdraw}
      />
    </View>
  );
}

/** Invites someone who has climbed a route to offer the line that it lacks, or shows their offer. */
export function OfferRow({ route, draft }: { route: Route; draft?: LineDraft }): ReactNode {
  const { t } = useTranslation();
  const offer = useOpenOffers().find(({ routeId }) => routeId === route.id);
  const hasClimbed = useTimesClimbed().has(route.id) || draft !== undefined;
  const wantsLine = useWantsLine(route);

  if (offer) return <WaitingOffer id={offer.id} />;
  if (!hasClimbed || !wantsLine) return null;

  return (
    <ActionRow
      icon={RouteIcon}
      label={t('lineOffers.title')}
      detail={t('lineOffers.invitation')}
      onPress={() => openLineOffer(route, draft ?? null)}
    />
  );
}
