import { useRef, useState } from 'react';

/** While a promise that the action returns is pending, it is busy and ignores further taps. */
export function useBusyPress(action: () => unknown): { press: () => void; busy: boolean } {
  const [busy, setBusy] = useState(false);
  // State would come too late for a second tap in the same frame.
  const running = useRef(false);

  function press(): void {
    if (running.current) return;

    const result = action();
    if (!(result instanceof Promise)) return;

    running.current = true;
    setBusy(true);
    void result.finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return { press, busy };
}
