import { createStyle } from '@gluestack-style/react';
import { config } from '@gluestack-ui/config';

import { palettes } from './tokens';

const { Actionsheet, ActionsheetBackdrop, ActionsheetIndicatorWrapper } = config.components;

/**
 * gluestack's behaviour in Cengia's shapes, for the components that the app uses. Colours that
 * follow the theme are set where they are drawn: `_dark` styles miss a change while the app is open.
 */
export const gluestackConfig = {
  ...config,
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
