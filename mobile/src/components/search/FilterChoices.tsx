import { ROUTE_FEATURES } from '@cengia/core/routes';
import { regionsByCountry } from '@cengia/core/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { Text } from '@/src/components/ui/Text';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { fromAnyArea } from '@/src/lib/i18n/lookUp';
import { changeFilters, toggleFilter, useFinder } from '@/src/store/finder';

export function FeatureChoices(): ReactNode {
  const { t } = useTranslation();
  const chosen = useFinder(({ filters }) => filters.features);

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {ROUTE_FEATURES.map((feature) => (
        <Chip
          key={feature}
          label={t(`route.feature.${feature}`)}
          selected={chosen.includes(feature)}
          onPress={() => toggleFilter('features', feature)}
        />
      ))}
    </View>
  );
}

export function RegionChoices(): ReactNode {
  const { t } = useTranslation();
  const { listed } = useCatalogue();
  const chosen = useFinder(({ filters }) => filters.regions);
  const countries = regionsByCountry(listed);

  return countries.map(({ country, regions }) => (
    <View key={country} className="gap-2 pb-1">
      <Text variant="smallStrong">{fromAnyArea(t, `country.${country}`, country)}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {regions.map((region) => (
          <Chip
            key={region}
            label={region}
            selected={chosen.includes(region)}
            onPress={() => toggleFilter('regions', region)}
          />
        ))}
      </View>
    </View>
  ));
}

const ANSWERS = {
  byLift: { yes: 'dayFilters.byLift', no: 'dayFilters.noLift' },
  climbed: { yes: 'search.climbed', no: 'search.notClimbed' },
} as const;

/** Yes, no, or with neither chosen, both. */
export function EitherChoices({ name }: { name: keyof typeof ANSWERS }): ReactNode {
  const { t } = useTranslation();
  const chosen = useFinder(({ filters }) => filters[name]);

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {[true, false].map((answer) => (
        <Chip
          key={String(answer)}
          label={t(answer ? ANSWERS[name].yes : ANSWERS[name].no)}
          selected={chosen === answer}
          onPress={() => changeFilters({ [name]: chosen === answer ? null : answer })}
        />
      ))}
    </View>
  );
}
