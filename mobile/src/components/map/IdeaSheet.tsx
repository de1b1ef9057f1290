import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IdeaCards, ideasTitle } from '@/src/components/search/IdeaCards';
import { Icon } from '@/src/components/ui/Icon';
import { LARGEST_SCALE, Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import type { MapSubject } from '@/src/hooks/map/useMap';
import { liesWithin } from '@/src/lib/map/bounds';
import type { Bounds } from '@/src/lib/services/map';
import { useFinder } from '@/src/store/finder';

import { SheetGround } from './SheetGround';

const FOLDED_HEIGHT = 48;

/** The row of cards, and the part of it that is text and so grows with the phone's setting. */
const CARDS_HEIGHT = 136;
const TEXT_HEIGHT = 35;

/** On a lower screen the sheet starts folded, or it would leave too little of the map. */
const ROOMY_SCREEN = 700;

/** A sideways drag belongs to the row of cards. */
const DRAG_SLACK: [number, number] = [-8, 8];

function useSheetState(): { open: boolean; openHeight: number } {
  const { height, fontScale } = useWindowDimensions();
  const open = useFinder(({ ideasOpen }) => ideasOpen) ?? height >= ROOMY_SCREEN;
  const growth = Math.min(Math.max(fontScale, 1), LARGEST_SCALE) - 1;

  return { open, openHeight: FOLDED_HEIGHT + CARDS_HEIGHT + TEXT_HEIGHT * growth };
}

/** Known before anything is drawn, since the map's first view must keep clear of it. */
export function useIdeaSheetHeight(): number {
  const { open, openHeight } = useSheetState();

  return open ? openHeight : FOLDED_HEIGHT;
}

interface Props {
  subject: MapSubject;
  /** What the map shows. Null until it has come to rest. */
  inView: Bounds | null;
}

/** Ideas for the chosen place, or else for what the map shows. It folds down to its title. */
export function IdeaSheet({ subject: { routes, vicinity }, inView }: Props): ReactNode {
  const { t } = useTranslation();
  const { open, openHeight } = useSheetState();

  const within = vicinity ? null : inView;
  const inSight = within ? routes.filter((route) => liesWithin(within, route)) : routes;

  return (
    <BottomSheet
      // As one accessible element, the sheet would hide its buttons from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      activeOffsetY={DRAG_SLACK}
      failOffsetX={DRAG_SLACK}
      animateOnMount={false}
      backgroundComponent={SheetGround}
      handleComponent={null}
      enableDynamicSizing={false}
      snapPoints={[FOLDED_HEIGHT, openHeight]}
      index={open ? 1 : 0}
      onChange={(index) => useFinder.setState({ ideasOpen: index > 0 })}
    >
      <BottomSheetView>
        <Touch
          aria-expanded={open}
          className="flex-row items-center gap-2 px-4 pt-2.5"
          style={{ height: FOLDED_HEIGHT }}
          onPress={() => useFinder.setState({ ideasOpen: !open })}
        >
          <View className="absolute inset-x-0 top-2 items-center">
            <View className="h-1 w-10 rounded-full bg-contour" />
          </View>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="flex-1">
            {within ? t('ideas.inView') : ideasTitle(t, vicinity)}
          </Text>
          <Icon as={open ? ChevronDown : ChevronUp} tone="faint" size={18} />
        </Touch>
        <IdeaCards routes={inSight} within={inSight.length < routes.length ? within : null} />
      </BottomSheetView>
    </BottomSheet>
  );
}
