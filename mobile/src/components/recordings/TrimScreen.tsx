import { waypointsOf } from '@cengia/core/guide';
import { OPEN_OFFERS_MAX } from '@cengia/core/lineOffers';
import {
  type Cut,
  CUTS,
  type LineDraft,
  offeredLineOf,
  withCutNear,
} from '@cengia/core/recordings';
import type { Route } from '@cengia/core/routes';
import type { TFunction } from 'i18next';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMap } from '@/src/components/pinMap/PinMap';
import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { Screen } from '@/src/components/ui/Screen';
import { Segments } from '@/src/components/ui/Segments';
import { useLeaveGuard } from '@/src/hooks/forms/useLeaveGuard';
import { useNewId } from '@/src/hooks/forms/useNewId';
import { useOpenOffers } from '@/src/hooks/recordings/useLineOffers';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { pinsFor } from '@/src/lib/map/pins';
import type { MapLine, MapPin } from '@/src/lib/services/map';
import { showToast } from '@/src/store/toasts';

import { CutStepper } from './CutStepper';

const OUTER_CUTS = ['start', 'end'] as const;

function linesOf({ points, cuts }: LineDraft): MapLine[] {
  const kinds = ['unused', 'walk', 'cable', 'walk', 'unused'] as const;
  const edges = [0, ...CUTS.map((cut) => cuts[cut]), points.length - 1];

  return kinds
    .map((kind, at) => ({ kind, points: points.slice(edges[at], Number(edges[at + 1]) + 1) }))
    .filter((line) => line.points.length > 1);
}

/** Only the chosen one has a pin, since a round walk ends where it began. */
function cutPinOf(t: TFunction, { points, cuts }: LineDraft, cut: Cut): MapPin[] {
  const point = points[cuts[cut]];

  return point ? [{ ...point, kind: 'cut', label: t(`lineOffers.cut.${cut}`) }] : [];
}

/** Shows exactly what would be sent, and lets the member move its ends. */
export function TrimScreen({ route, proposed }: { route: Route; proposed: LineDraft }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const id = useNewId();
  const openCount = useOpenOffers().length;
  const [draft, setDraft] = useState(proposed);
  const [cut, setCut] = useState<Cut>(proposed.knowsCable ? 'start' : 'cableStart');
  const leave = useLeaveGuard(draft !== proposed);

  async function send(): Promise<void> {
    const { cableStart, cableEnd } = draft.cuts;
    const isMarked =
      cableStart !== proposed.cuts.cableStart &&
      cableEnd !== proposed.cuts.cableEnd &&
      cableEnd > cableStart + 1;

    if (openCount >= OPEN_OFFERS_MAX) {
      return showToast(t('lineOffers.refusal.too_many_offers'), 'error');
    }
    if (!draft.knowsCable && !isMarked) {
      return showToast(t('lineOffers.markCable'), 'error');
    }

    const payload = { id, routeId: route.id, line: offeredLineOf(draft) };
    if (!(await write({ kind: 'offerLine', payload }))) return;

    leave();
    showToast(t('lineOffers.sent'));
  }

  const footer = (
    <>
      <Segments
        question={t('lineOffers.whichEnd')}
        options={draft.knowsCable ? OUTER_CUTS : CUTS}
        labelOf={(option) => t(`lineOffers.cut.${option}`)}
        value={cut}
        onChange={setCut}
      />
      <CutStepper draft={draft} cut={cut} onChange={setDraft} />
      <Note icon={Lock} text={t('lineOffers.privacy')} />
      <Note icon={Globe} text={t('lineOffers.terms')} />
      <Button kind="main" label={t('lineOffers.send')} onPress={send} />
    </>
  );

  return (
    <Screen kind="form" title={t('lineOffers.title')} scrolls={false} footer={footer}>
      <View className="flex-1 border-y border-line">
        <PinMap
          movable
          label={t('lineOffers.map')}
          frame={proposed.points}
          lines={linesOf(draft)}
          pins={[...pinsFor(t, waypointsOf(route)), ...cutPinOf(t, draft, cut)]}
          onTap={(spot) => setDraft(withCutNear(draft, cut, spot))}
        />
      </View>
    </Screen>
  );
}
