import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button, for as long as it is given something to do. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;

    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();

      return true;
    });

    return () => watch.remove();
  }, [onBack]);
}
