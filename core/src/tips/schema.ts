import { z } from 'zod';

import { civil, importId, recordId, routeId, text } from '../fields';
import { postSchema } from '../posts';

export const TIP_TEXT_MAX = 300;

/** Of one member. */
export const TIPS_PER_ROUTE = 10;
export const TIPS_PER_DAY = 30;

export const tipSchema = postSchema;
export type Tip = z.infer<typeof tipSchema>;

export const tipFormSchema = z.object({ text: civil(text(5, TIP_TEXT_MAX)) });
export type TipForm = z.infer<typeof tipFormSchema>;

export const newTipSchema = tipFormSchema.extend({ id: recordId, routeId, importId });
export type NewTip = z.infer<typeof newTipSchema>;
