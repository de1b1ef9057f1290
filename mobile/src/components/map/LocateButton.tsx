import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/IconButton';
import { useLocate, useWhereabouts } from '@/src/hooks/map/usePosition';
import { useBusyPress } from '@/src/hooks/ui/useBusyPress';
import { boundsAround, ITALY } from '@/src/lib/map/framing';
import type { Bounds } from '@/src/lib/services/map';
import { showToast } from '@/src/store/toasts';

/** In degrees: the valleys within a short drive. */
const NEARBY = 0.17;

export function LocateButton({ onMove }: { onMove: (bounds: Bounds) => void }): ReactNode {
  const { t } = useTranslation();
  const locate = useLocate();
  const known = useWhereabouts();

  async function moveToMe(): Promise<void> {
    const { position, access } = await locate();

    if (position) onMove(boundsAround([position], NEARBY));
    else if (access === 'denied') onMove([...ITALY]);
    else showToast(t('map.noFix'), 'error');
  }

  const { press, busy: seeking } = useBusyPress(moveToMe);
  const denied = known.access === 'denied';
  const allowedIcon = seeking ? Locate : LocateFixed;

  return (
    <IconButton
      floating
      icon={denied ? LocateOff : allowedIcon}
      tone={known.position ? 'sky' : 'ink'}
      label={t('map.locate')}
      disabled={denied || seeking}
      onPress={press}
    />
  );
}
