import { parkingOf, type Route } from '@cengia/core/routes';
import { ferrataFigures, ferrataText, startText, wayDownText } from '@cengia/core/wording';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { Entry } from './Entry';
import { MissingFacts } from './MissingFacts';
import { SourcedFigures } from './SourcedFigures';
import { SpotLink } from './SpotLink';

function Prose({ children }: { children: string }): ReactNode {
  if (!children) return null;

  return (
    <Text selectable className="text-[15px] leading-[21px]">
      {children}
    </Text>
  );
}

/** Up the mountain and down again. For a sparse route, this is the whole guide. */
export function DirectionsCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const parking = parkingOf(route);

  return (
    <Card className="gap-5">
      <Entry icon={Footprints} title={t('directions.step.start')}>
        <Prose>{startText(t, format, route)}</Prose>
        {parking && (
          <SpotLink
            spot={parking}
            icon={SquareParking}
            label={route.parkingName ?? t('facts.parkingLat')}
            pin={t('route.parking.pin', { name: route.name })}
            spoken="route.parking.open"
          />
        )}
      </Entry>

      {route.access !== null && (
        <Entry icon={Signpost} title={t('directions.step.moderator')}>
          <Prose>{route.access}</Prose>
        </Entry>
      )}

      <Entry icon={TrendingUp} title={t('directions.step.ferrata')}>
        <SourcedFigures route={route} figures={ferrataFigures(t, format, route)} />
        <Prose>{ferrataText(t, format, route)}</Prose>
        {route.startKnown && (
          <SpotLink
            spot={route}
            icon={MapPin}
            label={t('directions.startPin')}
            pin={route.name}
            spoken="directions.openStart"
          />
        )}
      </Entry>

      <Entry icon={TrendingDown} title={t('directions.step.down')}>
        <Prose>{wayDownText(t, route)}</Prose>
      </Entry>

      <MissingFacts route={route} />
    </Card>
  );
}
