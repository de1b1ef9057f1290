import type { ReactNode } from 'react';

export function FakeMapView(): ReactNode {
  return null;
}
