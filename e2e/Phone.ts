import type {Locator, Page} from '@playwright/test';
import type {User} from '../src/shared/api/types';
import type {RootRoutes} from '../src/shared/navigation/routes';
import type {AccountSeed} from '../test/seedAccount';
import {captureScreen} from './captureScreen';

type Role = Parameters<Page['getByRole']>[0];

const DEFAULT_NOW = '2027-02-01T08:02Z';

/** One simulated phone. Times are ISO 8601 instants. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly textSize: User['textSize'],
  ) {}

  /** Opens a new installation that is connected to the real server. */
  async launch(now = DEFAULT_NOW): Promise<void> {
    await this.page.goto('/phone.html');
    await this.page.evaluate(() =>
      window.phoneControls.store.extra.persistence.loadState(),
    );
    await this.setTime(now);
  }

  /** Opens Home offline, with an account that exists only on this phone. */
  async launchSeeded({
    now,
    user,
    ...otherFields
  }: AccountSeed & {now?: string} = {}): Promise<void> {
    await this.launch(now);
    await this.setOnline(false);
    const seed = {...otherFields, user: {textSize: this.textSize, ...user}};
    await this.page.evaluate(
      accountSeed => window.phoneControls.seedAccount(accountSeed),
      seed,
    );
    await this.getControl('Home', 'tab').waitFor();
  }

  /** Gives the signed-in user the text size of the Playwright project. */
  applyTextSize(): Promise<void> {
    return this.page.evaluate(
      textSize => window.phoneControls.setTextSize(textSize),
      this.textSize,
    );
  }

  setTime(now: string): Promise<void> {
    return this.page.evaluate(
      time => window.phoneControls.setTime(time),
      Date.parse(now),
    );
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.phoneControls.services.networkMonitor.setOnline(value),
      isOnline,
    );
  }

  openRoute<RouteName extends keyof RootRoutes>(
    name: RouteName,
    params?: RootRoutes[RouteName],
  ): Promise<void> {
    const target: {name: string; params?: object} = {name, params};
    return this.page.evaluate(
      route => window.phoneControls.openRoute(route.name, route.params),
      target,
    );
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, {name, exact: true});
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  async pressControl(
    name: string | RegExp,
    role: Role = 'button',
  ): Promise<void> {
    const control = this.getControl(name, role);
    await control.waitFor();
    // Playwright scrolls on each retry of a click that a DoubleTapGuard intercepts.
    await this.page
      .getByTestId('double-tap-overlay')
      .first()
      .waitFor({state: 'detached'});
    await control.click();
  }

  enterText(label: string | RegExp, text: string): Promise<void> {
    return this.getControl(label, 'textbox').fill(text);
  }

  captureScreen(name: string): Promise<void> {
    return captureScreen(this.page, `out/screenshots/${this.textSize}/${name}`);
  }
}
