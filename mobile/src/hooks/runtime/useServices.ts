import { createContext, use } from 'react';

import type { Services } from '@/src/lib/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app must be run through start(services)');

  return services;
}
