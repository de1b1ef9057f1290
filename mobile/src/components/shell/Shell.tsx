import { OverlayProvider } from '@react-native-aria/overlays';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SignInSheet } from '../auth/SignInSheet';
import { BadgeCelebration } from '../badges/BadgeCelebration';
import { PushListener } from '../inbox/PushListener';
import { LockGate } from '../lock/LockGate';
import { UnsentAlert } from '../outbox/UnsentAlert';
import { WelcomeGate } from '../welcome/WelcomeGate';
import { Confirmation } from './Confirmation';
import { Launch } from './Launch';
import { Themed } from './Themed';
import { Toaster } from './Toaster';

/** Everything that stands around the screens. */
export function Shell(): ReactNode {
  return (
    <GestureHandlerRootView>
      <Launch>
        <Themed>
          <LockGate>
            {/* Sheets and dialogs are drawn here, so that the lock hides them too. */}
            <OverlayProvider>
              <WelcomeGate>
                <Stack screenOptions={{ headerShown: false }} />
                <UnsentAlert />
                <BadgeCelebration />
              </WelcomeGate>
              <SignInSheet />
              <PushListener />
              <Confirmation />
            </OverlayProvider>
            <Toaster />
          </LockGate>
        </Themed>
      </Launch>
    </GestureHandlerRootView>
  );
}
