import { TrackFault } from '@cengia/core/tracks';
import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { Note } from '@/src/components/ui/Note';
import { usePackActions } from '@/src/hooks/packs/usePacks';
import type { PackStatus } from '@/src/hooks/packs/usePackStatus';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useServices } from '@/src/hooks/runtime/useServices';
import { ApiError } from '@/src/lib/api/errors';
import { describeError } from '@/src/lib/i18n/lookUp';
import type { Pack } from '@/src/lib/packs/tables';

function describeFailure(t: TFunction, failure: unknown): string {
  if (failure instanceof ApiError) return describeError(t, failure);
  if (failure instanceof TrackFault) return t('tracks.damaged');

  return t(failure ? 'common.notSaved' : 'packs.mapFailed');
}

interface Props {
  pack: Pack;
  status: PackStatus;
  onRemoved?: () => void;
}

/** What stands in a pack's way, and the buttons to go on, update and remove it. */
export function PackControls({ pack, status, onRemoved }: Props): ReactNode {
  const { phase, failure, mapFailed } = status;
  const { t } = useTranslation();
  const { mapPacks } = useServices();
  const actions = usePackActions();
  const isStopped = phase === 'stopped';
  const isOutings = pack.source === 'outing';
  const isHeldUp = useOnline() && (isStopped || phase === 'saved');

  async function remove(): Promise<void> {
    if (await actions.remove(pack)) onRemoved?.();
  }

  return (
    <>
      {isHeldUp && (failure !== null || mapFailed) && (
        <Note icon={TriangleAlert} tone="rust" text={describeFailure(t, failure)} />
      )}
      {!mapPacks.available && <Note icon={Info} text={t('packs.noMaps')} />}
      {isOutings && <Note icon={Info} text={t('outings.packStays')} />}

      <View className="flex-row items-center gap-2">
        <Button
          className="flex-1"
          icon={RefreshCw}
          label={t(isStopped ? 'packs.goOn' : 'packs.update')}
          disabled={['checking', 'saving', 'waiting'].includes(phase)}
          onPress={actions.update}
        />
        {!isOutings && (
          <IconButton shape="square" icon={Trash} label={t('packs.remove')} onPress={remove} />
        )}
      </View>
    </>
  );
}
