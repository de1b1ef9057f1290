import { z } from 'zod';

import { instant } from '../fields';
import { type ClimbedRoute, type Stats, statsOf } from './stats';

const EXPERT_GRADE = 5;

export const BADGE_CODES = [
  'first_via_ferrata',
  'explorer',
  'expert',
  'heart_of_steel',
  'photographer',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const earnedBadgeSchema = z.object({
  code: z.enum(BADGE_CODES),
  title: z.string(),
  rule: z.string(),
  earnedAt: instant,
});
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

/** Everything that a badge can ask for. */
export interface Tally extends Stats {
  hardRoutes: number;
  visiblePhotos: number;
}

interface Badge {
  title: string;
  rule: string;
  counts: keyof Tally;
  goal: number;
}

export const BADGES: Record<BadgeCode, Badge> = {
  first_via_ferrata: {
    title: 'First Via Ferrata',
    rule: 'Complete one route',
    counts: 'completedCount',
    goal: 1,
  },
  explorer: {
    title: 'Explorer',
    rule: 'Complete routes in 5 regions',
    counts: 'regionsCount',
    goal: 5,
  },
  expert: {
    title: 'Expert',
    rule: 'Complete 10 routes graded K5 or harder',
    counts: 'hardRoutes',
    goal: 10,
  },
  heart_of_steel: {
    title: 'Heart of Steel',
    rule: 'Climb 10,000 m in all',
    counts: 'totalGainM',
    goal: 10_000,
  },
  photographer: {
    title: 'Photographer',
    rule: 'Share 20 photos',
    counts: 'visiblePhotos',
    goal: 20,
  },
};

export const BADGES_FOR_CLIMBS = BADGE_CODES.filter(
  (code) => BADGES[code].counts !== 'visiblePhotos',
);

export function tallyOf(climbed: readonly ClimbedRoute[], visiblePhotos: number): Tally {
  const hardRoutes = climbed.filter((route) => route.difficulty >= EXPERT_GRADE).length;

  return { hardRoutes, visiblePhotos, ...statsOf(climbed) };
}

/** The badges whose goal the tally meets today. One that was earned before is never taken back. */
export function badgesReached(tally: Tally): BadgeCode[] {
  return BADGE_CODES.filter((code) => tally[BADGES[code].counts] >= BADGES[code].goal);
}

export interface BadgeProgress {
  code: BadgeCode;
  /** It equals `goal` for an earned badge, whatever has been deleted since. */
  done: number;
  goal: number;
  /** Null until the server has granted it. */
  earnedAt: string | null;
}

export function badgeProgress(tally: Tally, granted: readonly EarnedBadge[]): BadgeProgress[] {
  return BADGE_CODES.map((code) => {
    const { counts, goal } = BADGES[code];
    const earnedAt = granted.find((badge) => badge.code === code)?.earnedAt ?? null;

    return { code, goal, earnedAt, done: earnedAt ? goal : Math.min(tally[counts], goal) };
  });
}
