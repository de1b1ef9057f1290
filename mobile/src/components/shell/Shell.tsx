import { OverlayProvider } from '@react-native-aria/overlays';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SignInSheet } from '@/src/components/auth/SignInSheet';
import { BadgeCelebration } from '@/src/components/badges/BadgeCelebration';
import { RunningDayBar } from '@/src/components/day/RunningDayBar';
import { PushListener } from '@/src/components/inbox/PushListener';
import { LockGate } from '@/src/components/lock/LockGate';
import { UnsentAlert } from '@/src/components/outbox/UnsentAlert';
import { StrandedPhotos } from '@/src/components/photos/StrandedPhotos';
import { WelcomeGate } from '@/src/components/welcome/WelcomeGate';
import { hideGoodNews } from '@/src/store/toasts';

import { BehindOverlays } from './BehindOverlays';
import { Confirmation } from './Confirmation';
import { Launch } from './Launch';
import { Themed } from './Themed';
import { Toaster } from './Toaster';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take it from photos and the height chart.
  fullScreenGestureEnabled: false,
};

/** Everything that stands around the screens. */
export function Shell(): ReactNode {
  return (
    <GestureHandlerRootView onTouchStart={hideGoodNews}>
      <Launch>
        <Themed>
          <LockGate>
            {/* Sheets and dialogs are drawn here, so that the lock hides them too. */}
            <OverlayProvider>
              <BehindOverlays>
                <WelcomeGate>
                  <Stack screenOptions={SCREEN_OPTIONS} />
                  <RunningDayBar />
                  <UnsentAlert />
                  <BadgeCelebration />
                </WelcomeGate>
              </BehindOverlays>
              <SignInSheet />
              <PushListener />
              <StrandedPhotos />
              <Confirmation />
            </OverlayProvider>
            <Toaster />
          </LockGate>
        </Themed>
      </Launch>
    </GestureHandlerRootView>
  );
}
