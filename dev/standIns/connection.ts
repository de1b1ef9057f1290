import type { Connection } from '@cengia/mobile/src/lib/services/connection';

// In localStorage, which the desk and the frame inside it share.
const CUT_KEY = 'preview.signalCut';

export function isSignalCut(): boolean {
  return localStorage.getItem(CUT_KEY) === 'true';
}

export function setSignalCut(cut: boolean): void {
  localStorage.setItem(CUT_KEY, String(cut));
}

class CuttableRequest extends XMLHttpRequest {
  override send(body?: XMLHttpRequestBodyInit | null): void {
    if (isSignalCut()) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
    else super.send(body);
  }
}

/** Offline when the browser is, or when the desk cuts the signal. Requests then really fail. */
export function watchConnection(): Connection {
  window.XMLHttpRequest = CuttableRequest;

  return {
    isOnline: () => navigator.onLine && !isSignalCut(),
    subscribe(listener) {
      const listening = new AbortController();
      const { signal } = listening;

      addEventListener('online', listener, { signal });
      addEventListener('offline', listener, { signal });
      addEventListener('storage', ({ key }) => key === CUT_KEY && listener(), { signal });

      return () => listening.abort();
    },
  };
}
