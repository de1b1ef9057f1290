import type { HeightProfile, HeightSample } from '@cengia/core/tracks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { HeightPlot, PLOT_HEIGHT } from './HeightPlot';

interface Props {
  profile: HeightProfile;
  lengthM: number;
}

function sampleNearest({ runs }: HeightProfile, alongM: number): HeightSample {
  const offBy = (sample: HeightSample): number => Math.abs(sample.alongM - alongM);

  return runs.flat().reduce((best, sample) => (offBy(sample) < offBy(best) ? sample : best));
}

/** Height over distance. A finger on it reads off the height at that place. */
export function HeightChart({ profile, lengthM }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<HeightSample | null>(null);

  const lowest = format.metres(profile.lowestM);
  const highest = format.metres(profile.highestM);
  const length = format.distance(lengthM);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    setTouched(sampleNearest(profile, (nativeEvent.locationX / width) * lengthM));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('tracks.profileSpoken', { lowest, highest, length })}
      className="gap-1 pt-1"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label">{t('tracks.profile')}</Text>
        <Text variant="digits" tone={touched ? 'pine' : 'ink'}>
          {touched
            ? `${format.distance(touched.alongM)} · ${format.metres(touched.heightM)}`
            : `${format.number(profile.lowestM)}–${highest}`}
        </Text>
      </View>

      <View
        style={{ height: PLOT_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderRelease={() => setTouched(null)}
        onResponderTerminate={() => setTouched(null)}
      >
        {width > 0 && (
          // The drawing takes no touches, so that their place is measured from the chart's edge.
          <View className="pointer-events-none">
            <HeightPlot profile={profile} lengthM={lengthM} width={width} marked={touched} />
          </View>
        )}
      </View>

      <View className="flex-row justify-between">
        {[0, 0.5, 1].map((share) => (
          <Text key={share} variant="digits" tone="faint">
            {format.distance(share * lengthM)}
          </Text>
        ))}
      </View>
    </View>
  );
}
