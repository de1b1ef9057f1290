import type { FilteredRoutes } from '@cengia/core/search';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Section } from '@/src/components/ui/Section';
import { Sheet } from '@/src/components/ui/Sheet';
import { type FilterName, useFilterSummaries } from '@/src/hooks/search/useFilterSummaries';
import { clearFilter } from '@/src/store/finder';

import { ClimbedChoices, FeatureChoices, RegionChoices } from './FilterChoices';
import { GradeChips } from './GradeChips';
import { RangeFields } from './RangeFields';
import { LeftOutNote } from './Shortfall';

export type FilterTopic = FilterName | 'all';

const CONTROLS: Record<FilterName, ReactNode> = {
  grades: <GradeChips />,
  regions: <RegionChoices />,
  features: <FeatureChoices />,
  gainM: <RangeFields figure="gainM" />,
  altMaxM: <RangeFields figure="altMaxM" />,
  climbed: <ClimbedChoices />,
};

interface Props {
  /** Null closes the sheet. */
  topic: FilterTopic | null;
  found: FilteredRoutes;
  onClose: () => void;
}

/** One filter or all of them. A change takes effect at once, so closing loses nothing. */
export function FilterSheet({ topic, found, onClose }: Props): ReactNode {
  const { t } = useTranslation();

  // The sheet keeps its content while it slides away.
  const [shown, setShown] = useState<FilterTopic>('all');
  if (topic && topic !== shown) setShown(topic);

  useEffect(() => {
    if (topic) Keyboard.dismiss();
  }, [topic]);

  // The many regions go last, where they push nothing out of view.
  const filters = useFilterSummaries()
    .filter(({ name }) => shown === 'all' || shown === name)
    .sort((a, b) => Number(a.name === 'regions') - Number(b.name === 'regions'));

  const footer = (
    <>
      <LeftOutNote count={found.notRecorded} />
      <View className="flex-row gap-2">
        <Button
          label={t('search.clear')}
          disabled={filters.every(({ setTo }) => setTo === null)}
          onPress={() => filters.forEach(({ name }) => clearFilter(name))}
        />
        <Button
          kind="main"
          className="flex-1"
          label={t('search.show', { count: found.routes.length })}
          onPress={onClose}
        />
      </View>
    </>
  );

  return (
    <Sheet
      open={topic !== null}
      title={t(shown === 'all' ? 'search.filters' : `search.filter.${shown}`)}
      footer={footer}
      onClose={onClose}
    >
      {shown === 'all'
        ? filters.map(({ name }) => (
            <Section key={name} title={t(`search.filter.${name}`)}>
              {CONTROLS[name]}
            </Section>
          ))
        : CONTROLS[shown]}
    </Sheet>
  );
}
