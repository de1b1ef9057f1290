import type { ReactNode } from 'react';

export function GroupsScreen(): ReactNode {
  return null;
}
