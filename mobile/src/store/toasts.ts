import { create } from 'zustand';

export interface Toast {
  message: string;
  kind: 'done' | 'error';
}

export const useCurrentToast = create<Toast | null>(() => null);

/** Tells the result of an action. It takes the place of a toast that is still showing. */
export function showToast(message: string, kind: Toast['kind'] = 'done'): void {
  useCurrentToast.setState({ message, kind }, true);
}

export function hideToast(): void {
  useCurrentToast.setState(null, true);
}
