import type { Route } from '@cengia/core/routes';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/IconButton';
import { useShareGpx } from '@/src/hooks/routes/useShareGpx';
import { useTrack, useTrackFailure } from '@/src/hooks/routes/useTrack';
import { showToast } from '@/src/store/toasts';

export function ExportGpxButton({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const shareGpx = useShareGpx(route);
  const track = useTrack(route);
  const describeFailure = useTrackFailure();

  if (!route.gpxUrl) return null;

  async function exportGpx(): Promise<void> {
    const isCurrent = track.data?.edition === route.gpxUrl;
    const { data: file, error } = isCurrent ? track : await track.refetch();
    if (!file) return showToast(describeFailure(error), 'error');

    await shareGpx(file);
  }

  return (
    <IconButton shape="square" icon={Download} label={t('tracks.export')} onPress={exportGpx} />
  );
}
