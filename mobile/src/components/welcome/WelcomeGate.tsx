import type { ReactNode } from 'react';

export function WelcomeGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
