import { type ReactNode, useEffect } from 'react';
import { BackHandler, View } from 'react-native';

import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useMe } from '@/src/hooks/sync/useRecords';
import { useBackButton } from '@/src/hooks/ui/useBackButton';

import { ImportStep } from './ImportStep';
import { Introduction } from './Introduction';
import { welcomeSeen } from './welcomeSeen';

/** Lays the welcome over the screens. They stay mounted, so a link that opened the app is kept. */
export function WelcomeGate({ children }: { children: ReactNode }): ReactNode {
  const me = useMe();
  const [seen, setSeen] = usePreference(welcomeSeen);

  const introducing = !seen && !me;
  const importing = me?.onboarded === false;
  const covered = introducing || importing;

  // The back button must not close the screens behind.
  useBackButton(covered ? BackHandler.exitApp : null);

  useEffect(() => {
    if (me && !seen) void setSeen(true);
  }, [me, seen, setSeen]);

  return (
    <View className="flex-1">
      <View
        collapsable={false}
        aria-hidden={covered}
        className={covered ? 'invisible flex-1' : 'flex-1'}
      >
        {children}
      </View>

      {covered && (
        <View className="absolute inset-0 bg-paper">
          {importing ? <ImportStep /> : <Introduction onGuest={() => setSeen(true)} />}
        </View>
      )}
    </View>
  );
}
