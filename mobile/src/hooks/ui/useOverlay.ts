import { useEffect } from 'react';
import { create } from 'zustand';

import { useAnnouncement } from './useAnnouncement';

const useOpenCount = create(() => 0);

/** For a sheet or a dialog: a screen reader names it, and keeps off the screens behind it. */
export function useOverlay(title: string, open = true): void {
  useAnnouncement(open ? title : null);

  useEffect(() => {
    if (!open) return;

    useOpenCount.setState((count) => count + 1);

    return () => useOpenCount.setState((count) => count - 1);
  }, [open]);
}

export function useIsOverlaid(): boolean {
  return useOpenCount((count) => count > 0);
}
