import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useFinder } from '@/src/store/finder';

export function MapTroubleBanner(): ReactNode {
  const { t } = useTranslation();
  const trouble = useFinder(({ mapTrouble }) => mapTrouble);
  const inList = useFinder(({ view }) => view === 'list');
  if (!trouble) return null;

  return (
    <Banner
      icon={CloudOff}
      title={t(`map.trouble.${trouble}`)}
      message={inList ? t('map.routesHaveTheirs') : undefined}
      link={
        inList &&
        trouble === 'offline' && (
          <Touch
            className="-my-2.5 min-h-11 justify-center self-start"
            onPress={() => useFinder.setState({ view: 'map' })}
          >
            <Text variant="smallStrong" tone="pine">
              {t('map.showAnyway')}
            </Text>
          </Touch>
        )
      }
    />
  );
}
