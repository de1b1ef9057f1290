import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Feature } from '../feature';

const check = {
  method: 'GET',
  path: '/health',
  summary: 'Answers while the server can read its database',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
} as const;

export const healthFeature: Feature = {
  serve(api) {
    api.handle(check, () => {
      api.ctx.db.get(sql`select 1 from sqlite_schema`);

      return { status: 'ok' as const };
    });
  },
};
