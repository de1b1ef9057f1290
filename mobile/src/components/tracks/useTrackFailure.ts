import { TrackFault } from '@cengia/core/tracks';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../hooks/useOnline';
import { describeError } from '../../lib/i18n/lookUp';

/** Says why a track did not load. */
export function useTrackFailure(): (error: unknown) => string {
  const { t } = useTranslation();
  const online = useOnline();

  return (error) => {
    if (!online) return t('tracks.offline');

    return error instanceof TrackFault ? t('tracks.damaged') : describeError(t, error);
  };
}
