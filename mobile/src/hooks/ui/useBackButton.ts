import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button, for as long as it is given something to do. */
export function useBackButton(onBack: (() => void) | null): void {
  const wanted = onBack !== null && Platform.OS === 'android';

  // The newest listener gets the press, so a redraw must not listen anew.
  const latest = useRef(onBack);

  useEffect(() => {
    latest.current = onBack;
  });

  useEffect(() => {
    if (!wanted) return;

    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current?.();

      return true;
    });

    return () => watch.remove();
  }, [wanted]);
}
