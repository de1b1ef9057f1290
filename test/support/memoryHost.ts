import { randomUUID } from 'node:crypto';

import { AxiosError, type AxiosInstance, create, type InternalAxiosRequestConfig } from 'axios';

import { createHttp } from '../../mobile/src/lib/api/client';
import type { AccountHost } from '../../mobile/src/lib/auth/account';
import { memoryDatabases, switchableConnection } from './memoryDevice';
import { memoryFiles } from './memoryFiles';

export interface Answer {
  status: number;
  data: unknown;
  headers?: Record<string, string>;
}

/** Stands where the network would. It throws for a request that gets no answer. */
export type Wire = (request: InternalAxiosRequestConfig) => Promise<Answer>;

export interface MemoryHost extends AccountHost {
  connection: ReturnType<typeof switchableConnection>;
  databases: ReturnType<typeof memoryDatabases>;
}

export function httpOver(wire: Wire): AxiosInstance {
  return create({
    async adapter(config) {
      const response = { headers: {}, statusText: '', config, ...(await wire(config)) };
      if (response.status < 400) return response;

      throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
    },
  });
}

function hostOver(http: AxiosInstance, newId: () => string = randomUUID): MemoryHost {
  return {
    connection: switchableConnection(),
    databases: memoryDatabases(),
    files: memoryFiles(),
    http,
    newId,
    onChange: async () => undefined,
    onDelivered: () => undefined,
  };
}

/** A phone with no screens, on which accounts can be opened. */
export function memoryHost(wire: Wire, newId?: () => string): MemoryHost {
  return hostOver(httpOver(wire), newId);
}

/** The same phone, calling a server that is running. */
export function memoryHostAt(apiUrl: string): MemoryHost {
  return hostOver(createHttp(apiUrl));
}
