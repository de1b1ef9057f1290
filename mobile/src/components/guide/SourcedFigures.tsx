import type { Route } from '@cengia/core/routes';
import type { RouteFigure } from '@cengia/core/wording';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Figure } from '@/src/components/ui/Figure';
import { Touch } from '@/src/components/ui/Touch';

import { OriginSheet } from './OriginSheet';

/** Four figures at their full size need a screen this wide. */
const WIDE_ENOUGH = 380;

function inWords({ label, estimated, value, unit }: RouteFigure): string {
  return [`${label}:`, estimated && '≈', value, unit].filter(Boolean).join(' ');
}

interface Props {
  route: Route;
  figures: RouteFigure[];
}

/** Figures side by side. A tap on one says where it came from. */
export function SourcedFigures({ route, figures }: Props): ReactNode {
  const { t } = useTranslation();
  // The figure outlasts `open`, so that the sheet keeps its words as it slides away.
  const [asked, setAsked] = useState<{ figure: RouteFigure; open: boolean }>();
  const compact = useWindowDimensions().width < WIDE_ENOUGH;
  if (figures.length === 0) return null;

  return (
    <>
      <View className="flex-row flex-wrap gap-1">
        {figures.map((figure) => (
          <Touch
            key={figure.label}
            aria-label={t('origins.ask', { figure: inWords(figure) })}
            className="min-h-11 min-w-11 grow"
            onPress={() => setAsked({ figure, open: true })}
          >
            <Figure {...figure} compact={compact} />
          </Touch>
        ))}
      </View>
      <OriginSheet
        route={route}
        title={asked ? inWords(asked.figure) : ''}
        facts={asked?.figure.facts ?? []}
        open={asked?.open ?? false}
        onClose={() => setAsked(asked && { ...asked, open: false })}
      />
    </>
  );
}
