import type { Route } from '@cengia/core/routes';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../ui/Text';

/** Where the facts come from, and which of them are model-labelled. */
export function SourcesLine({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();

  const sources = [
    route.osm.length > 0 && '© OpenStreetMap',
    route.sat && `© SAT ${route.sat}`,
    t('route.sources.openData'),
  ];

  // Latitude and longitude share one name, so the names are made distinct.
  const labelled = new Set(
    route.modelLabelled.map((fact) => t(`facts.${fact}` as ParseKeys, { defaultValue: fact })),
  );

  const sentences = [
    route.altNames.length > 0 &&
      t('route.sources.alsoCalled', { names: route.altNames.join(', ') }),
    t('route.sources.from', { sources: sources.filter(Boolean).join(', ') }),
    route.sourceGrade && t('route.sources.grade', { grade: route.sourceGrade }),
    labelled.size > 0 && t('route.sources.modelLabelled', { facts: [...labelled].join(', ') }),
  ];

  return (
    <Text variant="caption" tone="faint" className="px-1">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
