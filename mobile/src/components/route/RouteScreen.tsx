import { linkPaths } from '@cengia/core/links';
import type { Route } from '@cengia/core/routes';
import { shortName } from '@cengia/core/wording';
import Archive from 'lucide-react-native/icons/archive';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HazardBanners } from '@/src/components/conditions/HazardBanners';
import { OwnSuggestions } from '@/src/components/corrections/OwnSuggestions';
import { EmergencyButton } from '@/src/components/emergency/EmergencyButton';
import { FavouriteButton } from '@/src/components/lists/FavouriteButton';
import { HeaderPhoto } from '@/src/components/photos/HeaderPhoto';
import { Banner } from '@/src/components/ui/Banner';
import { FurtherDown } from '@/src/components/ui/FurtherDown';
import { IconButton } from '@/src/components/ui/IconButton';
import { Scene } from '@/src/components/ui/Scene';
import { useShareLink } from '@/src/hooks/ui/useSharing';
import { goBack } from '@/src/utils/goBack';

import { ClosureBanner } from './Closure';
import { PicturePage } from './PicturePage';
import { RouteActions } from './RouteActions';
import { RouteHero } from './RouteHero';
import { RouteTabs } from './RouteTabs';
import { SourcesLine } from './SourcesLine';

export function RouteScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareLink();

  return (
    <PicturePage
      title={shortName(route.name)}
      picture={
        <>
          <Scene seed={route.id} />
          <HeaderPhoto route={route} />
        </>
      }
      start={<IconButton icon={ArrowLeft} label={t('common.back')} onPress={goBack} />}
      end={
        <View className="flex-row gap-2">
          <EmergencyButton />
          <FavouriteButton route={route} />
          <IconButton
            icon={Share2}
            label={t('common.share')}
            onPress={() => shareLink(route.name, linkPaths.route(route.id))}
          />
        </View>
      }
    >
      <RouteHero route={route} />
      {route.retired && (
        <Banner
          icon={Archive}
          tone="alarm"
          title={t('route.retired')}
          message={t('route.retiredMessage')}
        />
      )}
      {route.closure && <ClosureBanner closure={route.closure} />}
      <HazardBanners route={route} />
      <RouteActions route={route} />
      <OwnSuggestions route={route} />
      <FurtherDown>
        <RouteTabs route={route} />
        <SourcesLine route={route} />
      </FurtherDown>
    </PicturePage>
  );
}
