import { routesIn } from '@cengia/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/src/components/ui/Section';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFinder } from '@/src/store/finder';
import { openIdea } from '@/src/utils/showOnMap';

import { IdeaCards, ideasTitle } from './IdeaCards';

/** For a tab that has nothing to show yet. An idea opens on the Map tab, around the place chosen there. */
export function IdeasInstead(): ReactNode {
  const { t } = useTranslation();
  const { listed } = useCatalogue();
  const vicinity = useFinder((finder) => finder.vicinity);

  return (
    <Section title={vicinity ? ideasTitle(t, vicinity) : t('ideas.toBegin')}>
      <View className="-mx-4">
        <IdeaCards routes={vicinity ? routesIn(vicinity, listed) : listed} onChoose={openIdea} />
      </View>
    </Section>
  );
}
