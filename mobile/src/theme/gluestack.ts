import { AnimationResolver } from '@gluestack-style/animation-resolver';
import { MotionAnimationDriver } from '@gluestack-style/legend-motion-animation-driver';
import { createStyle } from '@gluestack-style/react';
import { Actionsheet } from '@gluestack-ui/config/build/theme/Actionsheet';
import { ActionsheetBackdrop } from '@gluestack-ui/config/build/theme/ActionsheetBackdrop';
import { ActionsheetIndicatorWrapper } from '@gluestack-ui/config/build/theme/ActionsheetIndicatorWrapper';

import { palettes } from './tokens';

const BACKDROP = '#171717';

/**
 * gluestack's behaviour in Cengia's shapes, for the components that the app uses. Colours that
 * follow the theme are set where they are drawn: `_dark` styles miss a change while the app is open.
 */
export const gluestackConfig = {
  // The aliases and tokens are those that the three stock styles name.
  aliases: { bg: 'backgroundColor', py: 'paddingVertical', w: 'width' },
  tokens: {
    colors: { backgroundLight950: BACKDROP, backgroundDark950: BACKDROP },
    space: { 1: 4, full: '100%' },
  },
  plugins: [new AnimationResolver(MotionAnimationDriver)],
  components: {
    Actionsheet,
    ActionsheetBackdrop,
    ActionsheetIndicatorWrapper,
    ActionsheetContent: createStyle({
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      maxHeight: '90%',
      paddingTop: 6,
      _web: { pointerEvents: 'auto', outlineWidth: 0 },
    }),
    ActionsheetDragIndicator: createStyle({
      backgroundColor: palettes.light.contour,
      borderRadius: 2,
      height: 4,
      width: 40,
    }),
    Progress: createStyle({ borderRadius: 3, height: 6, overflow: 'hidden' }),
    ProgressFilledTrack: createStyle({ height: 6 }),
  },
};
