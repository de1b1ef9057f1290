import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/src/theme/tokens';

/** The library's own ground is read out as a slider, and in English. */
export function SheetGround({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View className="rounded-t-[20px] bg-card" style={[style, shadows.floating]} />;
}
