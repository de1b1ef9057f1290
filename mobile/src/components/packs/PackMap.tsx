import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMap } from '@/src/components/pinMap/PinMap';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

const MAP_HEIGHT = 200;

/** Where some saved routes lie, at the top of a card with no padding. */
export function PackMap({ routeIds }: { routeIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { byId } = useCatalogue();

  const routes = [...new Set(routeIds)].flatMap((id) => byId.get(id) ?? []);
  if (routes.length === 0) return null;

  return (
    <View className="border-b border-line">
      <PinMap label={t('packs.map')} height={MAP_HEIGHT} routes={routes} />
    </View>
  );
}
