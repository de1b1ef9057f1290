import { join } from 'node:path';

import { readSettings } from '@cengia/server/settings';
import { z } from 'zod';

import { freePort } from './ports';

const USUAL_PORT = 8080;

const devSettings = z.object({
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).optional(),
  DATA_DIR: z.string().default(join(__dirname, '../../.data')),
  DEMO_DATA: z.stringbool('must be 0 or 1').default(true),
});

export async function readDevSettings(): Promise<{
  port: number;
  dataDir: string;
  demoData: boolean;
}> {
  const { PORT, DATA_DIR, DEMO_DATA } = readSettings(devSettings, process.env);

  return { port: PORT ?? (await freePort(USUAL_PORT)), dataDir: DATA_DIR, demoData: DEMO_DATA };
}
