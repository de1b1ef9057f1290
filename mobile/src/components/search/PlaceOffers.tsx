import type { Lookup, PlaceOffer } from '@cengia/core/finder';
import { type PlaceKind, routesIn } from '@cengia/core/places';
import { sortRoutes } from '@cengia/core/search';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Row } from '@/src/components/ui/Row';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { chooseVicinity } from '@/src/store/finder';

const ICONS: Partial<Record<PlaceKind, LucideIcon>> = {
  area: MapIcon,
  valley: MapIcon,
  city: Building,
  saddle: Milestone,
  lake: Sailboat,
  hut: House,
  summit: Mountain,
};

/** The name that was typed, and after it the usual one, unless either is a part of the other. */
function withUsualName(typed: string, usual: string): string {
  if (usual.includes(typed)) return usual;

  return typed.includes(usual) ? typed : `${typed} · ${usual}`;
}

interface RowProps {
  offer: PlaceOffer;
  hasNamesake: boolean;
}

function PlaceRow({ offer: { place, vicinity }, hasNamesake }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { listed } = useCatalogue();

  const routes = routesIn(vicinity, listed);
  const within = t('places.within', { count: routes.length, km: vicinity.radiusKm });

  // The nearest route's mountains tell namesakes apart.
  const [nearest] = hasNamesake ? sortRoutes(routes, 'distance', vicinity.spots) : [];
  const name = withUsualName(vicinity.name, place.names[0] ?? '');

  function choose(): void {
    Keyboard.dismiss();
    chooseVicinity(vicinity);
  }

  return (
    <Row
      icon={ICONS[place.kind] ?? MapPin}
      label={nearest ? `${name} (${nearest.massif ?? nearest.region})` : name}
      detail={`${t(`places.kind.${place.kind}`)} · ${within}`}
      onPress={choose}
    />
  );
}

/** The massifs and the places that the typed words may mean. */
export function PlaceOffers({ lookup }: { lookup: Lookup }): ReactNode {
  const { t } = useTranslation();
  const { massifs, places, placesGuessed } = lookup;
  if (massifs.length + places.length === 0) return null;

  const hasNamesake = (offer: PlaceOffer): boolean =>
    places.some((other) => other !== offer && other.vicinity.name === offer.vicinity.name);

  return (
    <RowGroup title={t(placesGuessed ? 'places.guessed' : 'places.title')}>
      {massifs.map(({ item: { id, name, routes }, names: [typed = name] }) => (
        <Row
          key={id}
          icon={MountainSnow}
          label={withUsualName(typed, name)}
          detail={`${t('places.kind.massif')} · ${t('search.count', { count: routes.length })}`}
          onPress={() => router.push(`/massif/${id}`)}
        />
      ))}
      {places.map((offer, rank) => (
        <PlaceRow key={rank} offer={offer} hasNamesake={hasNamesake(offer)} />
      ))}
    </RowGroup>
  );
}
