import { oncePer } from '@cengia/core/memo';
import { z } from 'zod';

/** The same schema, which parses faster. Each is compiled when it is first used. */
export const compiled = oncePer((schema: z.ZodType) => z.compile(schema));
