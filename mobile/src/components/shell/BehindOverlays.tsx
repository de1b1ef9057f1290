import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOverlaid } from '@/src/hooks/ui/useOverlay';

/** Does for VoiceOver and TalkBack what `aria-modal` promises, since a `View` ignores that. */
export function BehindOverlays({ children }: { children: ReactNode }): ReactNode {
  const overlaid = useIsOverlaid();

  return (
    <View
      // Or the screens would move to another native parent each time that a sheet opens.
      collapsable={false}
      accessibilityElementsHidden={overlaid}
      importantForAccessibility={overlaid ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
}
