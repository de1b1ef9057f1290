import { useStore } from 'zustand';

import type { RouteSet } from '../lib/catalogue/catalogue';
import { useRuntime } from './useRuntime';

export function useCatalogue(): RouteSet {
  return useStore(useRuntime().catalogue.routes);
}
