import type { ReactNode } from 'react';

export function RankingsScreen(): ReactNode {
  return null;
}
