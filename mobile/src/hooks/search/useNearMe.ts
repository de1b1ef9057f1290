import { fittingRadiusKm } from '@cengia/core/places';
import { useTranslation } from 'react-i18next';

import { useLocate } from '@/src/hooks/map/usePosition';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { chooseVicinity } from '@/src/store/finder';
import { showToast } from '@/src/store/toasts';

/** Makes the phone's position the chosen place. It may prompt, so call it only on a tap. */
export function useNearMe(): () => Promise<void> {
  const { t } = useTranslation();
  const { listed } = useCatalogue();
  const locate = useLocate();

  return async () => {
    const { position, access } = await locate();
    if (!position) {
      return showToast(t(access === 'denied' ? 'places.needsLocation' : 'map.noFix'), 'error');
    }

    const spots = [{ lat: position.lat, lng: position.lng }];

    chooseVicinity({ name: null, spots, radiusKm: fittingRadiusKm(spots, 'town', listed) });
  };
}
