import { z } from 'zod';

import { civil, instant, nameText, tidyName } from '../fields';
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

export const displayNameSchema = civil(nameText(1, DISPLAY_NAME_MAX));

/** A new member's name, from their sign-in's: that may be too long, blank or a slur. */
export function firstDisplayName(given: string): string {
  const cut = Array.from(tidyName(given)).slice(0, DISPLAY_NAME_MAX).join('');

  return displayNameSchema.safeParse(cut).data ?? 'Climber';
}

export const meChangesSchema = z
  .object({ displayName: displayNameSchema, onboarded: z.literal(true) })
  .partial();
