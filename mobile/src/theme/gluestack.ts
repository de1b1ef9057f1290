import { createStyle } from '@gluestack-style/react';
import { config } from '@gluestack-ui/config';

import { type Palette, palettes } from './tokens';

/** A style that follows the theme, written once. */
function themed(style: (palette: Palette) => object): object {
  return createStyle({ ...style(palettes.light), _dark: style(palettes.dark) });
}

const { Actionsheet, ActionsheetBackdrop, ActionsheetIndicatorWrapper } = config.components;

/** gluestack's behaviour in Cengia's colours. Only the components that the app uses are styled. */
export const gluestackConfig = {
  ...config,
  components: {
    Actionsheet,
    ActionsheetBackdrop,
    ActionsheetIndicatorWrapper,
    ActionsheetContent: themed((palette) => ({
      backgroundColor: palette.card,
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      maxHeight: '90%',
      paddingTop: 6,
      _web: { pointerEvents: 'auto', outlineWidth: 0 },
    })),
    ActionsheetDragIndicator: themed((palette) => ({
      backgroundColor: palette.contour,
      borderRadius: 2,
      height: 4,
      width: 40,
    })),
    Progress: themed((palette) => ({
      backgroundColor: palette.line,
      borderRadius: 3,
      height: 6,
      overflow: 'hidden',
    })),
    ProgressFilledTrack: themed((palette) => ({ backgroundColor: palette.pine, height: 6 })),
  },
};
