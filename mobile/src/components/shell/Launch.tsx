import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { RuntimeContext } from '@/src/hooks/runtime/useRuntime';
import { useServices } from '@/src/hooks/runtime/useServices';
import { keepFresh } from '@/src/lib/device/keepFresh';
import { launcherOf } from '@/src/lib/launcher';
import type { Runtime } from '@/src/lib/runtime';
import { loadFonts } from '@/src/theme/loadFonts';

/** Keeps the splash screen up until the phone's own data is open. It waits for no server. */
export function Launch({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [runtime, setRuntime] = useState<Runtime>();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    const launcher = launcherOf(services);

    void Promise.all([launcher.launch(), loadFonts()])
      .then(([opened]) => setRuntime(opened), setFailure)
      .finally(hideSplash);

    return launcher.databases.damaged.subscribe((name) => {
      if (name !== null) setFailure(new Error(`${name} is damaged`));
    });
  }, [services]);

  useEffect(() => runtime && keepFresh(runtime, services.connection), [runtime, services]);

  if (failure) throw failure;
  if (!runtime) return null;

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queries}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
