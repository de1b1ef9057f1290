import type { Route } from '@cengia/core/routes';
import { GPX_MIME_TYPE, gpxFileName } from '@cengia/core/tracks';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { useTrack, useTrackFailure } from '@/src/hooks/routes/useTrack';
import { useServices } from '@/src/hooks/runtime/useServices';
import { showToast } from '@/src/store/toasts';

const GPX_TYPE = { mimeType: GPX_MIME_TYPE, uti: 'com.topografix.gpx' };

export function ExportGpxButton({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const track = useTrack(route);
  const describeFailure = useTrackFailure();

  if (!route.gpxUrl) return null;

  async function exportGpx(): Promise<void> {
    const isCurrent = track.data?.edition === route.gpxUrl;
    const { data: file, error } = isCurrent ? track : await track.refetch();
    if (!file) return showToast(describeFailure(error), 'error');

    await share
      .file({ ...GPX_TYPE, name: gpxFileName(route.name), text: file.text })
      .catch(() => showToast(t('common.notShared'), 'error'));
  }

  return (
    <Button
      className="grow"
      icon={Download}
      label="GPX"
      spokenLabel={t('tracks.export')}
      onPress={exportGpx}
    />
  );
}
