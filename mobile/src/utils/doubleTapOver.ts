const DOUBLE_TAP_MS = 600;

/** Called at a tap, it settles once a second tap would no longer be a slip of the thumb. */
export function doubleTapOver(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
}
