import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scene } from '@/src/components/ui/Scene';
import { Wordmark } from '@/src/components/ui/Wordmark';

interface Props {
  /** A button opposite the name. */
  action?: ReactNode;
  children?: ReactNode;
}

/** Mountains and the app's name over the whole screen, with room for a panel at their foot. */
export function Cover({ action, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View className="absolute inset-0 bg-paper">
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="min-h-44 grow overflow-hidden" style={{ paddingTop: insets.top }}>
          <View className="absolute inset-y-0 left-0 aspect-[4/3] min-w-full">
            <Scene seed="Cengia" />
          </View>
          <View className="flex-row justify-between pl-5 pr-4 pt-4">
            <Wordmark />
            {action}
          </View>
        </View>

        {children && (
          <View className="-mt-6 rounded-t-3xl bg-paper" style={{ paddingBottom: insets.bottom }}>
            <View className="gap-3 px-4 pb-6">{children}</View>
          </View>
        )}
      </ScrollView>
    </View>
  );
}
