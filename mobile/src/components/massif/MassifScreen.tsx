import { linkPaths } from '@cengia/core/links';
import { type Massif, massifNames } from '@cengia/core/massifs';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListPack } from '@/src/components/packs/ListPack';
import { PinMap } from '@/src/components/pinMap/PinMap';
import { PicturePage } from '@/src/components/route/PicturePage';
import { Card } from '@/src/components/ui/Card';
import { FurtherDown } from '@/src/components/ui/FurtherDown';
import { IconButton } from '@/src/components/ui/IconButton';
import { Scene } from '@/src/components/ui/Scene';
import { useShareLink } from '@/src/hooks/ui/useSharing';
import { massifPack } from '@/src/lib/packs/sources';
import { goBack } from '@/src/utils/goBack';

import { MassifHero } from './MassifHero';
import { MassifRoutes } from './MassifRoutes';

const MAP_HEIGHT = 290;

export function MassifScreen({ massif }: { massif: Massif }): ReactNode {
  const { id, routes } = massif;
  const { t, i18n } = useTranslation();
  const [name] = massifNames(massif, i18n.language);
  const shareLink = useShareLink();

  return (
    <PicturePage
      title={name}
      picture={<Scene seed={name} mood="dusk" />}
      start={<IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
      end={
        <IconButton
          icon={Share2}
          label={t('common.share')}
          onPress={() => shareLink(name, linkPaths.massif(id))}
        />
      }
    >
      <MassifHero massif={massif} />
      <Card className="p-0">
        <PinMap
          label={t('massif.map')}
          height={MAP_HEIGHT}
          routes={routes}
          onExpand={() => router.push(`/massif/${id}/map`)}
        />
      </Card>
      <View className="flex-row">
        <ListPack pack={massifPack(massif)} />
      </View>
      <FurtherDown>
        <MassifRoutes routes={routes} />
      </FurtherDown>
    </PicturePage>
  );
}
