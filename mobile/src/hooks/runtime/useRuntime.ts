import { createContext, use } from 'react';

import type { Runtime } from '@/src/lib/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('This component must be inside <Launch>');

  return runtime;
}
