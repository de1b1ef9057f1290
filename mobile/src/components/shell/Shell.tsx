import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SignInSheet } from '../auth/SignInSheet';
import { BadgeCelebration } from '../badges/BadgeCelebration';
import { PushListener } from '../inbox/PushListener';
import { LockGate } from '../lock/LockGate';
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
            <WelcomeGate>
              <Stack screenOptions={{ headerShown: false }} />
              <BadgeCelebration />
            </WelcomeGate>
            <SignInSheet />
            <PushListener />
          </LockGate>
          <Confirmation />
        </Themed>
        <Toaster />
      </Launch>
    </GestureHandlerRootView>
  );
}
