import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/src/hooks/ui/useBackButton';

import { SignInStep } from './SignInStep';
import { Tour } from './Tour';

/** The first launch: three cards, and then the choice of how to go on. */
export function Introduction({ onGuest }: { onGuest: () => unknown }): ReactNode {
  const insets = useSafeAreaInsets();
  const [toured, setToured] = useState(false);

  useBackButton(toured ? () => setToured(false) : null);

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      {toured ? <SignInStep onGuest={onGuest} /> : <Tour onEnd={() => setToured(true)} />}
    </View>
  );
}
