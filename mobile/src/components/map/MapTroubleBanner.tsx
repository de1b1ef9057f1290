import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useFinder } from '@/src/store/finder';

export function MapTroubleBanner(): ReactNode {
  const { t } = useTranslation();
  const trouble = useFinder(({ mapTrouble }) => mapTrouble);
  const inList = useFinder(({ view }) => view === 'list');
  if (!trouble) return null;

  return (
    <>
      <Banner icon={CloudOff} title={t(`map.trouble.${trouble}`)}>
        {inList && trouble === 'offline' && (
          <Touch
            className="-my-1 min-h-11 max-w-[35%] justify-center"
            onPress={() => useFinder.setState({ view: 'map' })}
          >
            <Text variant="smallStrong" tone="pine" className="text-right">
              {t('map.showAnyway')}
            </Text>
          </Touch>
        )}
      </Banner>
      {inList && <Note icon={MapIcon} text={t('map.routesHaveTheirs')} />}
    </>
  );
}
