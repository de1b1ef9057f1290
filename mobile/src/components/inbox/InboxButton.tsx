import type { ReactNode } from 'react';

export function InboxButton(): ReactNode {
  return null;
}
