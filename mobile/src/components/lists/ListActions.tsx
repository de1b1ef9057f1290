import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListPack } from '@/src/components/packs/ListPack';
import { Button } from '@/src/components/ui/Button';
import type { Pack } from '@/src/lib/packs/tables';
import { showOnMap } from '@/src/utils/showOnMap';

interface Props {
  list: { id: string; name: string };
  source: Pack['source'];
  routeIds: string[];
  /** The main button, where there is one. */
  children?: ReactNode;
}

/** What can be done with the routes of any list, whoever keeps it. */
export function ListActions({ list, source, routeIds, children }: Props): ReactNode {
  const { t } = useTranslation();
  if (routeIds.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {children}
      <Button
        className="grow"
        icon={MapIcon}
        label={t('lists.showOnMap')}
        onPress={() => showOnMap({ title: list.name, routeIds })}
      />
      <ListPack pack={{ id: list.id, source, name: list.name, routeIds }} />
    </View>
  );
}
