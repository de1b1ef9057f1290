import type { Route } from '@cengia/core/routes';
import { namesRegion, regionsByCountry, wordsOf } from '@cengia/core/search';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import type { RouteFormValues } from '@/src/lib/routeForm/values';

import { FactField } from './FactField';
import { SpotField } from './SpotField';

const REGIONS_OFFERED = 4;

/** Offers the catalogue's own spellings, since filters and badges count a new one as a new region. */
function RegionField(): ReactNode {
  const { t } = useTranslation();
  const { listed } = useCatalogue();
  const { control, setValue } = useFormContext<RouteFormValues>();
  const typed = useWatch({ control, name: 'region' })?.trim() ?? '';

  const known = regionsByCountry(listed).flatMap(({ country, regions }) =>
    regions.map((region) => ({ country, region })),
  );
  const isUnlisted = typed !== '' && !known.some(({ region }) => region === typed);
  const isNew = isUnlisted && !known.some(({ region }) => namesRegion(typed, region));
  const alike = known.filter(
    ({ region }) =>
      namesRegion(typed, region) || wordsOf(region).join().includes(wordsOf(typed).join()),
  );

  function choose({ region, country }: (typeof known)[number]): void {
    const asTyped = { shouldDirty: true, shouldValidate: true };

    setValue('region', region, asTyped);
    setValue('country', country, asTyped);
  }

  return (
    <View className="gap-2">
      <FactField name="region" remark={() => (isNew ? t('routeForm.hint.newRegion') : undefined)} />
      {isUnlisted && (
        <View className="flex-row flex-wrap gap-1.5">
          {alike.slice(0, REGIONS_OFFERED).map((each) => (
            <Chip
              key={each.country + each.region}
              role="button"
              label={each.region}
              selected={false}
              onPress={() => choose(each)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function PlaceFields({ route }: { route?: Route }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FactField name="name" />
      <FactField name="altNames" placeholder={t('routeForm.hint.list')} />
      <SpotField name="position" route={route} />
      <RegionField />
      <FactField name="country" autoCapitalize="characters" placeholder="IT, AT, CH, DE…" />
      <FactField name="massif" />
      <FactField name="municipality" />
    </>
  );
}
