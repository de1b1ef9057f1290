import type { Route } from '@cengia/core/routes';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { RouteRow } from '@/src/components/route/RouteRow';
import { Contours } from '@/src/components/ui/Contours';
import { Text } from '@/src/components/ui/Text';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useBackButton } from '@/src/hooks/ui/useBackButton';

import { MarkerCard } from './MarkerCard';
import { SheetGround } from './SheetGround';

const MOST_OF_THE_SCREEN = 0.55;

interface Props {
  routes: Route[];
  onHeight: (height: number) => void;
  onClose: () => void;
}

/** The card of a tapped marker, or the choice between routes that start on one spot. */
export function MarkerSheet({ routes, onHeight, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const timesClimbed = useTimesClimbed();
  const tallest = useWindowDimensions().height * MOST_OF_THE_SCREEN;
  useBackButton(useIsFocused() ? onClose : null);

  const single = routes.length === 1 ? routes[0] : undefined;

  return (
    <BottomSheet
      enablePanDownToClose
      // As one accessible element, the sheet would hide its buttons from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetGround}
      handleComponent={null}
      maxDynamicContentSize={tallest}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          className="gap-3 overflow-hidden rounded-t-[20px] px-4 pb-5 pt-2.5"
          onLayout={({ nativeEvent }) => onHeight(Math.min(nativeEvent.layout.height, tallest))}
        >
          {single && <Contours seed={single.id} />}
          <View className="h-1 w-10 self-center rounded-full bg-contour" />

          {single ? (
            <MarkerCard route={single} timesClimbed={timesClimbed.get(single.id)} />
          ) : (
            <>
              <Text role="heading" variant="label">
                {t('map.sameSpot', { count: routes.length })}
              </Text>
              {routes.map((route) => (
                <RouteRow
                  key={route.id}
                  route={route}
                  timesClimbed={timesClimbed.get(route.id)}
                  onPress={() => router.push(`/route/${route.id}`)}
                />
              ))}
            </>
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
