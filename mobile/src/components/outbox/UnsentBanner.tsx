import type { ReactNode } from 'react';

export function UnsentBanner(): ReactNode {
  return null;
}
