import { PARTS_OF_DAY } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import type { Light } from '@cengia/core/search';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { DayField } from '@/src/components/ui/DayField';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { useFinderDay } from '@/src/hooks/search/useClimber';
import { useToday } from '@/src/hooks/time/useToday';
import { changeFilters, useFinder } from '@/src/store/finder';

const LIGHTS = PARTS_OF_DAY.flatMap((part): Light[] => [
  { wanted: 'sun', part },
  { wanted: 'shade', part },
]);

/** The filters whose answer depends on the day: sun or shade, the season, and closures. */
export function DayChoices(): ReactNode {
  const { t } = useTranslation();
  const filters = useFinder((finder) => finder.filters);
  const today = useToday();
  const day = useFinderDay();

  return (
    <>
      <DayField
        label={t('dayFilters.when')}
        value={day}
        earliest={today}
        nearDays={[
          { day: today, label: t('common.today') },
          { day: shiftDay(today, 1), label: t('dayFilters.tomorrow') },
        ]}
        onChange={(chosen) => useFinder.setState({ day: chosen })}
      />

      <Section title={t('dayFilters.light')}>
        <View className="flex-row flex-wrap gap-1.5">
          {LIGHTS.map((light) => {
            const { wanted, part } = light;
            const selected = filters.light?.wanted === wanted && filters.light.part === part;

            return (
              <Chip
                key={wanted + part}
                icon={wanted === 'sun' ? Sun : SunDim}
                label={t(`dayFilters.${wanted}.${part}`)}
                selected={selected}
                onPress={() => changeFilters({ light: selected ? null : light })}
              />
            );
          })}
        </View>
        <Text variant="caption" tone="faint">
          {t('dayFilters.lightNote')}
        </Text>
      </Section>

      <Section title={t('dayFilters.seasonAndClosures')}>
        <View className="flex-row flex-wrap gap-1.5">
          {(['inSeason', 'notClosed'] as const).map((name) => (
            <Chip
              key={name}
              label={t(`search.filter.${name}`)}
              selected={filters[name]}
              onPress={() => changeFilters({ [name]: !filters[name] })}
            />
          ))}
        </View>
        <Text variant="caption" tone="faint">
          {t('dayFilters.closureNote')}
        </Text>
      </Section>
    </>
  );
}
