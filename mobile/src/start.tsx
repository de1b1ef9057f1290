import '@expo/metro-runtime';
import './theme/global.css';
// Before any screen, since one that tells of a failed launch needs its words too.
import './lib/i18n';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesContext } from './hooks/runtime/useServices';
import type { Services } from './lib/services';
import { screens } from './screens';

/** Runs the app on the given services. */
export function start(services: Services): void {
  function Cengia(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={screens} />
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(Cengia);
}
