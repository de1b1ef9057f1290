import type { Route } from '@cengia/core/routes';
import { sourcesText } from '@cengia/core/wording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CorrectionLinks } from '@/src/components/corrections/CorrectionLinks';
import { OriginsLink } from '@/src/components/guide/OriginsLink';
import { Text } from '@/src/components/ui/Text';

/** Where the facts come from, which of them are model-labelled, and how to put them right. */
export function SourcesLine({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="px-1">
      <Text variant="caption" tone="faint">
        {sourcesText(t, route)}
      </Text>
      <CorrectionLinks route={route} />
      <OriginsLink route={route} />
    </View>
  );
}
