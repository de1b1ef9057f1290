import type { Route } from '@cengia/core/routes';
import { pointerToStart } from '@cengia/core/underway';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useHeading } from '@/src/hooks/map/useFix';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { doubtsAbout } from '@/src/lib/emergency/readout';
import type { Position } from '@/src/lib/services/locator';

import { Dial } from './Dial';
import { LargeMeasure } from './LargeMeasure';

/** Neither the map nor a fix is better than this, so any nearer an arrow would only spin. */
const THERE_M = 20;

/** Apart from the rest, since the compass speaks many times a second. */
function Compass(props: { bearing: number | null; isDoubtful: boolean }): ReactNode {
  const { t } = useTranslation();
  const heading = useHeading();

  return (
    <>
      <Dial
        bearing={props.bearing}
        heading={heading?.degrees ?? 0}
        isDoubtful={props.isDoubtful || !heading || heading.rough}
      />
      {props.bearing !== null && (!heading || heading.rough) && (
        <Text variant="smallStrong" tone="rust" className="text-center">
          {t(heading ? 'day.roughCompass' : 'day.noCompass')}
        </Text>
      )}
    </>
  );
}

export interface Sighting {
  route: Route;
  position: Position | null;
  now: number;
}

export function Pointer({ route, position, now }: Sighting): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const pointer = position && pointerToStart(route, position);
  const isDoubtful = !position || doubtsAbout(position, now).length > 0;
  const isNear = pointer && pointer.metres <= Math.max(THERE_M, position.accuracyM ?? 0);

  return (
    <View className="items-center gap-1">
      <Compass bearing={pointer && !isNear ? pointer.degrees : null} isDoubtful={isDoubtful} />

      {pointer && (
        <>
          <LargeMeasure text={format.distance(pointer.metres)} isDoubtful={isDoubtful} />
          <Text variant="small" tone="faint" className="text-center">
            {isNear ? t('day.near') : t('day.straight', { way: t(`day.way.${pointer.towards}`) })}
          </Text>
        </>
      )}
    </View>
  );
}
