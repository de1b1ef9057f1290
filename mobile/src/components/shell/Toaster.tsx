import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { hideToast, type Toast, useCurrentToast } from '@/src/store/toasts';
import { shadows } from '@/src/theme/tokens';

const ABOVE_TAB_BAR = 84;

const KINDS = {
  done: { icon: CircleCheck, ground: 'bg-ink', shownMs: 3000 },
  error: { icon: CircleAlert, ground: 'bg-alarm', shownMs: 6000 },
};

function Message({ message, kind }: Toast): ReactNode {
  const { icon, ground } = KINDS[kind];

  return (
    <View
      role="status"
      className={`max-w-full flex-row items-center gap-2.5 self-center rounded-xl px-4 py-3 ${ground}`}
      style={shadows.floating}
    >
      <Icon as={icon} tone="inverse" size={18} />
      <Text variant="smallStrong" tone="inverse" className="shrink">
        {message}
      </Text>
    </View>
  );
}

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

  // Always mounted, so that it knows of a keyboard that is open before a save fails.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="pointer-events-none absolute inset-0 justify-end px-4"
    >
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeInDown.duration(180)}
          style={{ marginBottom: insets.bottom + ABOVE_TAB_BAR }}
        >
          <Message {...toast} />
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}
