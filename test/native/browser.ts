import { moveApp, receiveLink } from './app';

/** WebBrowserModule.swift and .kt, with a person in front of Google's page. */
export class FakeBrowser {
  /** What Google sends back, or null if the person closes the browser. */
  answer: Record<string, string> | null = { code: 'a-code' };

  /** iOS has a sheet that hands the redirect to its caller. */
  async openAuthSessionAsync(page: string): Promise<object> {
    const url = this.redirectFrom(page);

    return url ? { type: 'success', url } : { type: 'cancel' };
  }

  /** Android leaves the app for a tab. The redirect comes as a link, just before the app is back. */
  async openBrowserAsync(page: string): Promise<object> {
    const url = this.redirectFrom(page);

    moveApp('background');
    setTimeout(() => url && receiveLink(url));
    setTimeout(() => moveApp('active'), 10);

    return { type: 'opened' };
  }

  private redirectFrom(page: string): string | null {
    const { state = '', redirect_uri } = Object.fromEntries(new URL(page).searchParams);

    return this.answer && `${redirect_uri}?${new URLSearchParams({ state, ...this.answer })}`;
  }
}
