import { SKETCH_HEIGHT, sketchDay, type SketchMark } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
import CableCar from 'lucide-react-native/icons/cable-car';
import CarFront from 'lucide-react-native/icons/car-front';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { diagramColours, fonts } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

const ICONS = {
  car: CarFront,
  lift: CableCar,
  hut: House,
  walker: Footprints,
  summit: Mountain,
  flag: Flag,
};

function Disc({ x, y, radius, symbol }: SketchMark): ReactNode {
  if (!symbol) return null;

  return (
    <View
      className="absolute items-center justify-center rounded-full bg-ink"
      style={{ left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius }}
    >
      <Icon as={ICONS[symbol]} tone="inverse" size={13} />
    </View>
  );
}

/** The day as height over time. The text below says the same, so it is not read aloud. */
export function DaySketch({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [width, setWidth] = useState(0);

  const sketch = sketchDay(route, width);
  if (!sketch) return null;

  const { marks, labels, ground, walks, cable, guessed } = sketch;
  const rings = marks.filter(({ symbol }) => !symbol);

  return (
    <View className="gap-1">
      <View
        aria-hidden
        style={{ height: SKETCH_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Svg width={width} height={SKETCH_HEIGHT}>
              <Path d={ground} fill={palette.contour} fillOpacity={0.22} />
              <Path
                d={walks}
                fill="none"
                stroke={palette.faint}
                strokeWidth={1.75}
                strokeDasharray={[3, 4]}
              />
              <Path
                d={cable}
                fill="none"
                stroke={diagramColours.cable}
                strokeWidth={4.5}
                strokeLinejoin="round"
              />
              {rings.map(({ name, x, y, radius }) => (
                <Circle
                  key={name}
                  cx={x}
                  cy={y}
                  r={radius}
                  fill={palette.card}
                  stroke={diagramColours.cable}
                  strokeWidth={3}
                />
              ))}
              {labels.map(({ x, y, altM }) => (
                <SvgText
                  key={`${x} ${y}`}
                  x={x}
                  y={y + 4}
                  textAnchor="middle"
                  fontFamily={fonts.digits}
                  fontSize={11}
                  fill={palette.faint}
                >
                  {format.number(altM)}
                </SvgText>
              ))}
            </Svg>
            {marks.map((mark) => (
              <Disc key={mark.name} {...mark} />
            ))}
          </>
        )}
      </View>
      <Text variant="caption" tone="faint">
        {t(guessed ? 'guide.sketchGuessed' : 'guide.sketch')}
      </Text>
    </View>
  );
}
