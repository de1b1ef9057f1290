import { type IdeaName, ideasAmong, massifsAmong } from '@cengia/core/ideas';
import { type Massif, massifNames } from '@cengia/core/massifs';
import type { Vicinity } from '@cengia/core/places';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Scene, type SceneMood } from '@/src/components/ui/Scene';
import { Text } from '@/src/components/ui/Text';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useClimber } from '@/src/hooks/search/useClimber';
import type { Bounds } from '@/src/lib/services/map';
import { useFinder } from '@/src/store/finder';

const CARD_WIDTH = 150;
const MOST_MASSIFS = 2;

const MOODS: Partial<Record<IdeaName, SceneMood>> = {
  winterSun: 'winter',
  summerShade: 'shade',
  bigDay: 'dawn',
};

export function ideasTitle(t: TFunction, vicinity: Vicinity | null): string {
  if (!vicinity) return t('ideas.title');

  return vicinity.name === null ? t('ideas.nearMe') : t('ideas.near', { place: vicinity.name });
}

interface PostcardProps {
  title: string;
  detail: string;
  mood?: SceneMood;
  onPress: () => void;
  children?: ReactNode;
}

function Postcard({ title, detail, mood, onPress, children }: PostcardProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={{ minWidth: CARD_WIDTH * Math.max(fontScale, 1) }}>
      <Card className="grow gap-0 p-0" onPress={onPress}>
        <View className="h-14">
          <Scene seed={title} mood={mood} />
        </View>
        <View className="min-h-16 px-2.5 pb-2 pt-1.5">
          <Text variant="smallStrong">{title}</Text>
          <Text variant="caption" tone="faint" className="pb-1">
            {detail}
          </Text>
          {children}
        </View>
      </Card>
    </View>
  );
}

function MassifCard({ massif }: { massif: Massif }): ReactNode {
  const { id, routes } = massif;
  const { t, i18n } = useTranslation();
  const [name] = massifNames(massif, i18n.language);
  const timesClimbed = useTimesClimbed();

  const count = routes.length;
  const climbed = routes.filter((route) => timesClimbed.has(route.id)).length;
  const hasLogbook = timesClimbed.size > 0;
  const detail = hasLogbook
    ? t('ideas.progress', { climbed, total: count })
    : t('search.count', { count });

  return (
    <Postcard title={name} detail={detail} mood="dusk" onPress={() => router.push(`/massif/${id}`)}>
      {hasLogbook && (
        <View aria-hidden>
          <ProgressBar tone="sky" label={detail} share={climbed / count} />
        </View>
      )}
    </Postcard>
  );
}

interface Props {
  routes: Route[];
  /** The view that these routes are in, to which a chosen idea then keeps. */
  within?: Bounds | null;
  /** Around a place, whose radius can grow: a beginner is shown the way even if nothing suits. */
  reachesOut?: boolean;
  /** For cards that are not on the Map tab. */
  onChoose?: (name: IdeaName) => void;
}

/** A row of the ideas, and of the main massifs, that these routes give. */
export function IdeaCards({ routes, within = null, reachesOut, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { listed } = useCatalogue();
  const climber = useClimber();

  const found = ideasAmong(routes, climber);
  // Chosen, it finds nothing here, and so offers a wider radius and the beginners' page.
  const lacksAFirst = reachesOut && climber.hardestGrade === null && found[0]?.name !== 'first';
  const offered = lacksAFirst ? [{ name: 'first' as const, routes: [] }, ...found] : found;

  const [firstIdea, ...ideas] = offered.map(({ name, routes: { length } }) => (
    <Postcard
      key={name}
      title={t(`ideas.${name}.title`)}
      detail={
        length === 0
          ? t('ideas.furtherAway')
          : t(`ideas.${name}.count`, { count: length, grade: (climber.hardestGrade ?? 0) + 1 })
      }
      mood={MOODS[name]}
      onPress={() => (onChoose ? onChoose(name) : useFinder.setState({ idea: { name, within } }))}
    />
  ));

  const isBegun = (massif: Massif): boolean =>
    massif.routes.some(({ id }) => climber.hasClimbed(id));

  const [firstMassif, ...massifs] = massifsAmong(routes, listed)
    .sort((a, b) => Number(isBegun(b)) - Number(isBegun(a)))
    .slice(0, MOST_MASSIFS)
    .map((massif) => <MassifCard key={massif.id} massif={massif} />);

  if (!firstIdea && !firstMassif) {
    return (
      <Text variant="small" tone="faint" className="px-4">
        {t(within ? 'ideas.noneInView' : 'ideas.none')}
      </Text>
    );
  }

  return (
    <ScrollView
      horizontal
      className="grow-0"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2.5 px-4 pb-0.5"
    >
      {firstIdea}
      {firstMassif}
      {ideas}
      {massifs}
    </ScrollView>
  );
}
