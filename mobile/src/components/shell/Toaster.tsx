import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useCurrentToast } from '../../store/toasts';
import { shadows } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ABOVE_TAB_BAR = 84;

const KINDS = {
  done: { icon: CircleCheck, ground: 'bg-ink', shownMs: 3000 },
  error: { icon: CircleAlert, ground: 'bg-alarm', shownMs: 6000 },
};

/** Shows the message of `showToast`. */
export function Toaster(): ReactNode {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;

    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, KINDS[toast.kind].shownMs);

    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const { icon, ground } = KINDS[toast.kind];

  return (
    <View
      className="pointer-events-none absolute inset-x-4"
      style={{ bottom: insets.bottom + ABOVE_TAB_BAR }}
    >
      <Animated.View key={toast.message} entering={FadeInDown.duration(180)}>
        <View
          role="status"
          className={`max-w-full flex-row items-center gap-2.5 self-center rounded-xl px-4 py-3 ${ground}`}
          style={shadows.floating}
        >
          <Icon as={icon} tone="inverse" size={18} />
          <Text variant="smallStrong" tone="inverse" className="shrink">
            {toast.message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
