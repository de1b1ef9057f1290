import { expect, type Locator, type Page } from '@playwright/test';

import { welcome } from '../../../mobile/src/lib/i18n/text/welcome';
import { signInWithNoWindow } from './google';
import { diskAtRest, expectToast } from './probes';
import type { Site } from './site';

type Name = string | RegExp;

function inAnyLanguage(key: 'skip' | 'asGuest'): RegExp {
  const labels = Object.values(welcome).map((text) => text[key]);

  return new RegExp(`^(${labels.join('|')})$`);
}

/** One installed app, driven as a person would. */
export class Phone {
  private isNew = true;

  constructor(
    readonly page: Page,
    private readonly site: Site,
  ) {}

  /** Launches the app at a path, as a link does. Its stored data stays. */
  async launch(path = '/'): Promise<void> {
    if (!this.isNew) await diskAtRest(this.page);
    this.isNew = false;

    await this.page.goto(this.site.appUrl + path);
    await this.page.getByRole('button').or(this.page.getByRole('tab')).first().waitFor();
  }

  /** Launches the app, and on its first launch goes past the welcome as a guest. */
  async open(path = '/'): Promise<void> {
    const { isNew } = this;

    await this.launch(path);
    if (!isNew) return;

    const asGuest = this.button(inAnyLanguage('asGuest'));

    await this.button(inAnyLanguage('skip')).click();
    await asGuest.click();
    await expect(asGuest).toBeHidden();
  }

  /** Takes the running app to a path, which is much quicker than a launch. */
  follow(path: string): Promise<void> {
    return this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  /** Launches the app, signs in as a member who is past the welcome, and waits for a first pull. */
  async signIn(name: string, path = '/profile'): Promise<void> {
    const { isNew, page } = this;
    const button = this.button('Sign in with Google');
    this.site.member(name);

    await this.launch(path);
    if (isNew) await this.button(inAnyLanguage('skip')).click();

    const [pull] = await Promise.all([
      page.waitForResponse(/\/sync\?/),
      signInWithNoWindow(page, name, () => button.click()),
    ]);
    await pull.finished();
    await expect(button).toBeHidden();
    await diskAtRest(page);
  }

  /** Taps the sign-in button that is showing, and goes through the stand-in for Google. */
  async chooseAccount(name: string): Promise<void> {
    const opening = this.page.waitForEvent('popup');
    await this.button('Sign in with Google').last().click();

    const chooser = await opening;
    await chooser.getByLabel('Or any other name').fill(name);
    await chooser.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
    await expect.poll(() => chooser.isClosed()).toBe(true);
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  expectToast(message: string): Promise<void> {
    return expectToast(this.page, message);
  }

  button(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  tab(name: Name): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  /** Text on the screen in front. Screens behind it stay in the page. */
  text(text: Name): Locator {
    const inFront = this.page.locator(':visible:not([aria-hidden="true"] *)');

    return this.page.getByText(text, { exact: true }).and(inFront);
  }

  /** A labelled number, such as "Total gain". */
  figure(label: string): Locator {
    return this.page.getByRole('group', { name: label, exact: true });
  }
}
