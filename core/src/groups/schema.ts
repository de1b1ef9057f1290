import { z } from 'zod';

import { publicCheckInSchema } from '../checkins';
import { civil, instant, nameText, recordId, routeId } from '../fields';
import { authorSchema } from '../members';
import { GRADES } from '../routes';

export const GROUP_NAME_MAX = 40;
/** The owner is one of them. */
export const MEMBERS_PER_GROUP = 50;
export const GROUPS_PER_MEMBER = 100;
export const GROUP_ROLES = ['owner', 'member'] as const;

export const groupSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  /** Null on the phone until the server has the group. */
  inviteCode: z.string().nullable(),
  memberCount: z.int(),
  createdAt: instant,
});
export type Group = z.infer<typeof groupSchema>;

export const groupFormSchema = z.object({ name: civil(nameText(3, GROUP_NAME_MAX)) });

export const newGroupSchema = groupFormSchema.extend({ id: recordId });
export type NewGroup = z.infer<typeof newGroupSchema>;

const groupMemberSchema = authorSchema.extend({ role: z.enum(GROUP_ROLES), joinedAt: instant });
export type GroupMember = z.infer<typeof groupMemberSchema>;

export const groupWithMembersSchema = groupSchema.extend({ members: z.array(groupMemberSchema) });

export const inviteCodeSchema = z.object({ inviteCode: z.string().trim().toLowerCase().max(100) });

/** What the holder of a link learns before joining. It names no member but the owner. */
export const inviteSchema = z.object({
  groupId: z.string(),
  name: z.string(),
  ownerName: z.string(),
  memberCount: z.int(),
  /** What joining would meet, for whoever asks. */
  standing: z.enum(['open', 'member', 'full', 'removed']),
});
export type Invite = z.infer<typeof inviteSchema>;

export const feedEntrySchema = publicCheckInSchema.extend({ author: authorSchema });
export type FeedEntry = z.infer<typeof feedEntrySchema>;

export const groupExperienceSchema = z.object({
  /** The hardest grade that every member has reached. Null while one has climbed nothing. */
  grade: z.literal(GRADES).nullable(),
  /** The routes that at least one member has climbed. */
  routeIds: z.array(routeId),
});
export type GroupExperience = z.infer<typeof groupExperienceSchema>;
