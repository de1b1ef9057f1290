import { type BadgeCode, badgeProgress } from '@cengia/core/scores';
import type { ReactNode } from 'react';

import { BadgeSheet } from '@/src/components/badges/BadgeSheet';
import { useAchievements } from '@/src/hooks/logbook/useLogbook';
import { useMe } from '@/src/hooks/sync/useRecords';

interface Props {
  code: BadgeCode;
  open: boolean;
  onClose: () => void;
}

/** A badge has no screen of its own, so its notice shows it in place. */
export function NoticeBadge({ code, ...sheet }: Props): ReactNode {
  const { tally } = useAchievements();
  const granted = useMe()?.badges ?? [];
  const badge = badgeProgress(tally, granted).find((each) => each.code === code);

  return badge && <BadgeSheet badge={badge} {...sheet} />;
}
