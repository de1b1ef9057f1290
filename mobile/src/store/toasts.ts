import { getI18n } from 'react-i18next';

import { personalStore } from './personal';

export interface Toast {
  message: string;
  kind: 'done' | 'error';
}

export const useCurrentToast = personalStore<Toast | null>(null);

/** Tells the result of an action. It takes the place of a toast that is still showing. */
export function showToast(message: string, kind: Toast['kind'] = 'done'): void {
  useCurrentToast.setState({ message, kind }, true);
}

export function sayNotSaved(): void {
  showToast(getI18n().t('common.notSaved'), 'error');
}

export function sayNotShared(): void {
  showToast(getI18n().t('common.notShared'), 'error');
}

export function hideToast(): void {
  useCurrentToast.setState(null, true);
}

/** Good news makes way for the controls under it at the next touch. An error stays to be read. */
export function hideGoodNews(): void {
  if (useCurrentToast.getState()?.kind === 'done') hideToast();
}
