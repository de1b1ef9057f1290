import { RADII_KM, type Vicinity } from '@cengia/core/places';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { RadioChips } from '@/src/components/ui/RadioChips';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useFinder } from '@/src/store/finder';

/** On a narrower screen, the search field leaves only a letter of the place's name. */
const ROOM_IN_FIELD = 360;

/** The chip stands in the search field while that has room, and otherwise before the filters. */
export function useChipInField(): boolean {
  const { width, fontScale } = useWindowDimensions();

  return (
    useFinder(({ vicinity, query }) => vicinity !== null && query === '') &&
    width / fontScale >= ROOM_IN_FIELD
  );
}

/** The chosen place. A tap changes its radius, and its cross clears it. */
export function VicinityChip({ vicinity }: { vicinity: Vicinity }): ReactNode {
  const { t } = useTranslation();
  const inField = useChipInField();
  const [open, setOpen] = useState(false);

  const place = vicinity.name ?? t('places.nearMe');
  const radius = t('places.km', { km: vicinity.radiusKm });

  function askForRadius(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  function changeRadius(radiusKm: number): void {
    setOpen(false);
    useFinder.setState({ vicinity: { ...vicinity, radiusKm } });
  }

  return (
    <View className="shrink flex-row">
      {/* In the field it is drawn smaller than its two buttons, which a thumb must hit. */}
      <View
        className={`absolute left-0 bg-pine ${inField ? 'inset-y-1.5 right-3 rounded-lg' : 'inset-y-0 right-0 rounded-full'}`}
      />
      <Touch
        aria-label={`${place} · ${radius}`}
        className="min-h-11 shrink flex-row items-center pl-3"
        onPress={askForRadius}
      >
        <Text variant="smallStrong" tone="inverse" numberOfLines={1} className="shrink">
          {place}
        </Text>
        <Text variant="smallStrong" tone="inverse" className="shrink-0">{` · ${radius}`}</Text>
      </Touch>
      <Touch
        aria-label={t('places.clear')}
        className="min-h-11 w-11 items-center justify-center pr-2.5"
        onPress={() => useFinder.setState({ vicinity: null })}
      >
        <Icon as={X} tone="inverse" size={16} />
      </Touch>

      <Sheet open={open} title={place} onClose={() => setOpen(false)}>
        <RadioChips
          label={t('places.radius')}
          options={RADII_KM as readonly number[]}
          labelOf={(km) => t('places.km', { km })}
          value={vicinity.radiusKm}
          onChange={changeRadius}
        />
        <Text variant="small" tone="faint">
          {t(vicinity.spots.length > 1 ? 'places.byAirFromVillages' : 'places.byAir')}
        </Text>
      </Sheet>
    </View>
  );
}
