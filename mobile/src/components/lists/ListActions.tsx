import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListPack } from '@/src/components/packs/ListPack';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { useOnline } from '@/src/hooks/runtime/useOnline';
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
  const online = useOnline();
  if (routeIds.length === 0) return null;

  function openMap(): void {
    if (online) showOnMap({ title: list.name, routeIds });
    else
      router.push({ pathname: '/list/map', params: { name: list.name, routes: routeIds.join() } });
  }

  const map = { icon: MapIcon, label: t('lists.showOnMap'), onPress: openMap };

  return (
    <View className="flex-row flex-wrap gap-2">
      {children}
      {children ? (
        <IconButton shape="square" {...map} />
      ) : (
        <Button className="grow px-2" {...map} />
      )}
      <ListPack pack={{ id: list.id, source, name: list.name, routeIds }} />
    </View>
  );
}
