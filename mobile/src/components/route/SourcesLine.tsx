import type { Route } from '@cengia/core/routes';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CorrectionLinks } from '@/src/components/corrections/CorrectionLinks';
import { OriginsLink } from '@/src/components/guide/OriginsLink';
import { Text } from '@/src/components/ui/Text';

/** Where the facts come from, which of them are model-labelled, and how to put them right. */
export function SourcesLine({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { addedByModerator, editedFacts, reported } = route;
  const modelLabelled = route.modelLabelled.filter((fact) => !reported.includes(fact));

  const sources = [
    route.osm.length > 0 && '© OpenStreetMap',
    route.sat && `© SAT ${route.sat}`,
    t('route.sources.openData'),
  ];

  // Latitude and longitude share one name, so the names are made distinct.
  function named(facts: string[]): string {
    const names = facts.map((fact) => t(`facts.${fact}` as ParseKeys, { defaultValue: fact }));

    return [...new Set(names)].join(', ');
  }

  const sentences = [
    route.altNames.length > 0 &&
      t('route.sources.alsoCalled', { names: route.altNames.join(', ') }),
    addedByModerator
      ? t('route.sources.added')
      : t('route.sources.from', { sources: sources.filter(Boolean).join(', ') }),
    route.sourceGrade && t('route.sources.grade', { grade: route.sourceGrade }),
    !addedByModerator && editedFacts && t('route.sources.edited', { facts: named(editedFacts) }),
    modelLabelled.length > 0 && t('route.sources.modelLabelled', { facts: named(modelLabelled) }),
    reported.length > 0 && t('route.sources.reported'),
  ];

  return (
    <View className="px-1">
      <Text variant="caption" tone="faint">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      <CorrectionLinks route={route} />
      <OriginsLink route={route} />
    </View>
  );
}
