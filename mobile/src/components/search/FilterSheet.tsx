import type { FilteredRoutes } from '@cengia/core/search';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Section } from '@/src/components/ui/Section';
import { Sheet } from '@/src/components/ui/Sheet';
import { type FilterName, useFilterSummaries } from '@/src/hooks/search/useFilterSummaries';
import { clearFilter } from '@/src/store/finder';

import { DayChoices } from './DayChoices';
import { EitherChoices, FeatureChoices, RegionChoices } from './FilterChoices';
import { GradeChips } from './GradeChips';
import { RangeChoices, RangeFields } from './RangeFields';
import { LeftOutNote } from './Shortfall';

/** In the sheet's order. The many regions go last, where they push nothing out of view. */
const CONTROLS = {
  grades: <GradeChips />,
  dayMin: <RangeChoices figure="dayMin" />,
  approachMin: <RangeChoices figure="approachMin" />,
  byLift: <EitherChoices name="byLift" />,
  onTheDay: <DayChoices key="onTheDay" />,
  features: <FeatureChoices />,
  gainM: <RangeFields figure="gainM" />,
  altMaxM: <RangeFields figure="altMaxM" />,
  climbed: <EitherChoices name="climbed" />,
  regions: <RegionChoices />,
};

type Topic = keyof typeof CONTROLS;
export type FilterTopic = Topic | 'all';

function topicOf(name: FilterName): Topic {
  return name === 'light' || name === 'inSeason' || name === 'notClosed' ? 'onTheDay' : name;
}

function AllControls(): ReactNode {
  const { t } = useTranslation();
  const onOffer = useFilterSummaries().map(({ name }) => topicOf(name));
  const topics = (Object.keys(CONTROLS) as Topic[]).filter((topic) => onOffer.includes(topic));

  // The day's filters bring their own headings.
  return topics.map((topic) =>
    topic === 'onTheDay' ? (
      CONTROLS[topic]
    ) : (
      <Section key={topic} title={t(`search.filter.${topic}`)}>
        {CONTROLS[topic]}
      </Section>
    ),
  );
}

interface Props {
  /** Null closes the sheet. */
  topic: FilterTopic | null;
  found: FilteredRoutes;
  onClose: () => void;
}

/** One filter or all of them. A change takes effect at once, so closing loses nothing. */
export function FilterSheet({ topic, found, onClose }: Props): ReactNode {
  const { t } = useTranslation();

  // It keeps its content while it slides away, and once closed is not drawn again for each search.
  const [shown, setShown] = useState({ topic: 'all' as FilterTopic, found });
  if (topic && (topic !== shown.topic || found !== shown.found)) setShown({ topic, found });

  useEffect(() => {
    if (topic) Keyboard.dismiss();
  }, [topic]);

  const filters = useFilterSummaries().filter(
    ({ name }) => shown.topic === 'all' || shown.topic === topicOf(name),
  );

  const footer = (
    <>
      <LeftOutNote count={shown.found.notRecorded} />
      <View className="flex-row gap-2">
        <Button
          label={t('search.clear')}
          disabled={filters.every(({ setTo }) => setTo === null)}
          onPress={() => filters.forEach(({ name }) => clearFilter(name))}
        />
        <Button
          kind="main"
          className="flex-1"
          label={t('search.show', { count: shown.found.routes.length })}
          onPress={onClose}
        />
      </View>
    </>
  );

  return (
    <Sheet
      open={topic !== null}
      title={t(shown.topic === 'all' ? 'search.filters' : `search.filter.${shown.topic}`)}
      footer={footer}
      onClose={onClose}
    >
      {shown.topic === 'all' ? <AllControls /> : CONTROLS[shown.topic]}
    </Sheet>
  );
}
