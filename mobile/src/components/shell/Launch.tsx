import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { RuntimeContext } from '../../hooks/useRuntime';
import { useServices } from '../../hooks/useServices';
import { followLanguage } from '../../lib/i18n';
import { openRuntime, type Runtime } from '../../lib/runtime';
import type { Services } from '../../lib/services';
import { loadFonts } from '../../theme/loadFonts';

/** The error screen mounts the app again, which must not start a second sender on one queue. */
const runtimes = new WeakMap<Services, Promise<Runtime>>();

async function open(services: Services): Promise<Runtime> {
  try {
    const runtime = await openRuntime(services);
    followLanguage(runtime.preferences);

    return runtime;
  } catch (error) {
    runtimes.delete(services);
    throw error;
  }
}

async function launch(services: Services): Promise<Runtime> {
  const opening = runtimes.get(services) ?? open(services);
  runtimes.set(services, opening);

  const [runtime] = await Promise.all([opening, loadFonts()]);

  return runtime;
}

/** Keeps the splash screen up until the phone's own data is open. It waits for no server. */
export function Launch({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [runtime, setRuntime] = useState<Runtime>();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    void launch(services).then(setRuntime, setFailure).finally(hideSplash);
  }, [services]);

  useEffect(() => {
    if (!runtime) return;

    const stopWatchingSignal = services.connection.subscribe(runtime.refresh);
    const appWatch = AppState.addEventListener('change', (state) => {
      if (state === 'active') runtime.refresh();
    });
    runtime.refresh();

    return () => {
      stopWatchingSignal();
      appWatch.remove();
    };
  }, [runtime, services]);

  if (failure) throw failure;
  if (!runtime) return null;

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
