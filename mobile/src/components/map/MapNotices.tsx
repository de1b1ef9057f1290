import LocateOff from 'lucide-react-native/icons/locate-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SetFilterChips } from '@/src/components/search/FilterChips';
import { LeftOutNote, NoMatch } from '@/src/components/search/Shortfall';
import { Banner } from '@/src/components/ui/Banner';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { useWhereabouts } from '@/src/hooks/map/usePosition';
import type { Found } from '@/src/hooks/search/useFoundRoutes';
import { useFinder } from '@/src/store/finder';

import { MapTroubleBanner } from './MapTroubleBanner';

function LocationHint(): ReactNode {
  const { t } = useTranslation();
  const { access } = useWhereabouts();
  const closed = useFinder(({ locationHintClosed }) => locationHintClosed);
  if (access !== 'denied' || closed) return null;

  return (
    <Banner icon={LocateOff} title={t('map.denied')} message={t('map.deniedHint')}>
      <View className="-mr-2.5">
        <IconButton
          shape="bare"
          icon={X}
          label={t('common.close')}
          onPress={() => useFinder.setState({ locationHintClosed: true })}
        />
      </View>
    </Banner>
  );
}

/** What floats under the search bar, to say why the map shows what it does. */
export function MapNotices({ found }: { found: Found }): ReactNode {
  return (
    <>
      <SetFilterChips />
      <View className="mx-4 gap-2">
        <MapTroubleBanner />
        <LocationHint />
        {found.notRecorded > 0 && (
          <Card className="max-w-full self-start px-3 py-1.5">
            <LeftOutNote count={found.notRecorded} />
          </Card>
        )}
        {found.routes.length === 0 && (
          <Card className="p-0">
            <NoMatch found={found} />
          </Card>
        )}
      </View>
    </>
  );
}
