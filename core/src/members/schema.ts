import { z } from 'zod';

import { instant, nameText } from '../fields';
import { earnedBadgeSchema, statsSchema } from '../scores';

export const ROLES = ['member', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const DISPLAY_NAME_MAX = 40;

/** A member as named beside something that they posted. */
export const authorSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type Author = z.infer<typeof authorSchema>;

/** What anyone may know of a member. */
export const userSchema = authorSchema.extend({
  role: z.enum(ROLES),
  reputation: z.int(),
  stats: statsSchema,
  badges: z.array(earnedBadgeSchema),
  createdAt: instant,
});

/** What members know of themselves. */
export const meSchema = userSchema.extend({
  termsAcceptedAt: instant.nullable(),
  /** Whether they have been offered the step of ticking routes already done, on any phone. */
  onboarded: z.boolean(),
});
export type Me = z.infer<typeof meSchema>;

/** For a member who gives no name, or none that can be seen. */
export const NAMELESS = 'Climber';

/** Spaces, and the marks of no width or no ink that pass for a name. */
const UNSEEN = /^[ \u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]*$/;

export const displayNameSchema = nameText(1, DISPLAY_NAME_MAX).overwrite((name) =>
  UNSEEN.test(name) ? NAMELESS : name,
);

export const meChangesSchema = z
  .object({ displayName: displayNameSchema, onboarded: z.literal(true) })
  .partial();
