import NetInfo from '@react-native-community/netinfo';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { MapViewProps } from '@/src/lib/services/map';

const PATIENCE_MS = 6000;

interface LoadingEvents {
  onDidFinishLoadingStyle: () => void;
  onDidFinishLoadingMap: () => void;
}

/**
 * Tells a failed map by what has not happened in time. Mapbox's own error event is no guide: it
 * never arrives on Android, and on iOS one missing tile sends it.
 */
export function useLoadingWatch({ onReady, onUnavailable }: MapViewProps): LoadingEvents {
  const loaded = useRef({ style: false, tiles: false });
  const giveUp = useEffectEvent(() => onUnavailable?.('offline'));

  useEffect(() => {
    const timer = setTimeout(async () => {
      const { isInternetReachable } = await NetInfo.fetch();
      const { style, tiles } = loaded.current;

      // With a connection, tiles that are missing are still on their way.
      if (!tiles && (!style || isInternetReachable === false)) giveUp();
    }, PATIENCE_MS);

    return () => clearTimeout(timer);
  }, []);

  return {
    onDidFinishLoadingStyle() {
      loaded.current.style = true;
    },
    onDidFinishLoadingMap() {
      loaded.current.tiles = true;
      onReady?.();
    },
  };
}
