import type { ReactNode } from 'react';

export function ListsScreen(): ReactNode {
  return null;
}
