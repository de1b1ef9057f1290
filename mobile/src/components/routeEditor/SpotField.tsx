import type { Spot } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactNode, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { useLocate } from '@/src/hooks/map/usePosition';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { pinsFor } from '@/src/lib/map/pins';
import { readInEurope } from '@/src/lib/routeForm/fields';
import { typedWaypoints } from '@/src/lib/routeForm/typedWaypoints';
import type { RouteFormValues, SpotName } from '@/src/lib/routeForm/values';
import { useSpotRequest } from '@/src/store/spotRequest';

import { TypedField } from './FactField';

/** A phone that shares only an approximate location can be out by kilometres. */
const ROUGHEST_FIX_M = 100;

const FACTS = { position: 'lat', parking: 'parkingLat', exit: 'exitLat' } as const;

/** A position that is typed, pasted, set on the map, or taken from where the phone is. */
export function SpotField({ name, route }: { name: SpotName; route?: Route }): ReactNode {
  const { t } = useTranslation();
  const locate = useLocate();
  const format = useFormat();
  const { getValues, setValue } = useFormContext<RouteFormValues>();
  const [trouble, setTrouble] = useState<string | null>(null);

  const label = t(`facts.${FACTS[name]}`);

  function enter(spot: Spot): void {
    setValue(name, format.coordinates(spot), { shouldDirty: true, shouldValidate: true });
  }

  function openMap(): void {
    const values = getValues();
    const startKind = values.startKnown ? 'start' : 'somewhere';
    const kind = name === 'position' ? startKind : name;
    const title = kind === 'start' ? t('pinMap.pin.start') : label;
    const others = typedWaypoints(values, route).filter((other) => other.kind !== kind);

    setTrouble(null);
    useSpotRequest.setState({
      title,
      pin: { kind, label: title },
      spot: readInEurope(values[name] ?? '') ?? null,
      others: pinsFor(t, others),
      route,
      onPick: enter,
    });
    router.push('/spot');
  }

  async function takeFix(): Promise<void> {
    setTrouble(null);

    const { access, position } = await locate();
    if (access === 'denied') return setTrouble(t('routeForm.here.denied'));
    if (!position) return setTrouble(t('map.noFix'));

    const { accuracyM } = position;
    if (accuracyM !== null && accuracyM > ROUGHEST_FIX_M) {
      return setTrouble(t('routeForm.here.rough', { distance: format.distance(accuracyM) }));
    }

    enter(position);
  }

  return (
    <View className="gap-2">
      <TypedField name={name} label={label} placeholder={t('routeForm.hint.spot')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow px-2"
          icon={MapPinned}
          label={t('routeForm.onMap.open')}
          onPress={openMap}
        />
        <Button
          className="grow px-2"
          icon={LocateFixed}
          label={t('routeForm.here.take')}
          onPress={takeFix}
        />
      </View>
      <FieldError message={trouble} />
    </View>
  );
}
