import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { gradeColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

/** A mark for each route. The climbed ones lead, in their grades' colours. */
export function RouteTally({ routes }: { routes: Route[] }): ReactNode {
  const { line } = usePalette();
  const climbed = useTimesClimbed();

  const inOrder = [...routes].sort(
    (a, b) => Number(climbed.has(b.id)) - Number(climbed.has(a.id)) || a.difficulty - b.difficulty,
  );

  return (
    <View aria-hidden className="flex-row gap-0.5">
      {inOrder.map(({ id, difficulty }) => (
        <View
          key={id}
          className="h-2 flex-1 rounded-sm"
          style={{ backgroundColor: climbed.has(id) ? gradeColours[difficulty].fill : line }}
        />
      ))}
    </View>
  );
}
