import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useFinder } from '../store/finder';
import { useServices } from './useServices';

/**
 * Counts the tries at loading the map, to serve as its key. The first waits until the tab is in
 * front, and a map that failed gets another when the signal returns.
 */
export function useMapAttempt(): number {
  const { connection } = useServices();
  const inFront = useIsFocused();
  const failed = useFinder(({ mapTrouble }) => mapTrouble === 'offline');
  const [attempt, setAttempt] = useState(0);

  if (inFront && attempt === 0) setAttempt(1);

  useEffect(() => {
    if (!failed) return;

    return connection.subscribe(() => {
      if (connection.isOnline()) setAttempt((count) => count + 1);
    });
  }, [connection, failed]);

  return attempt;
}
