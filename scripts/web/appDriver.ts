import { expect, type Locator, type Page } from '@playwright/test';
import type { SqlValue } from '../../src/services/contracts';
import type { Reminder } from '../../src/types';

/** Browser context options for a 390 × 844 touch phone in Sydney. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'Australia/Sydney',
  geolocation: { latitude: -33.8688, longitude: 151.2093 },
  permissions: ['geolocation'],
};

/** The page clock's initial value: noon in Sydney on 15 January 2027. */
export const START_TIME = Date.parse('2027-01-15T12:00:00+11:00');

/** Dev entry options for an onboarded Pro user with skin type 2 under a constant UV of 8. */
export const PRO_USER = { skin: '2', store: 'pro', uv: '8' };
export const FREE_USER = { ...PRO_USER, store: 'free' };

/** Page object for the exported dev entry, shared by the browser tests, benchmarks and screenshots. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Loads Today with the given dev entry options and waits for the UV value. */
  async launch(options: Record<string, string>): Promise<void> {
    await this.page.goto(`/?${new URLSearchParams(options)}`);
    await expect(this.page.getByTestId('uv-now')).toBeVisible();
    await this.waitUntilIdle();
  }

  /** Unloads the app, advances the clock by `downtimeMs` and loads `url`. */
  async restart({ url = '/', downtimeMs = 0 } = {}): Promise<void> {
    await this.waitUntilIdle();
    await this.page.goto('about:blank');
    await this.page.clock.fastForward(downtimeMs);
    await this.page.goto(url);
  }

  /** Advances the clock by `durationMs` with the app in the foreground. */
  async advanceClock(durationMs: number): Promise<void> {
    await this.waitUntilIdle();
    await this.page.clock.fastForward(durationMs);
    await this.waitUntilIdle();
  }

  /** Waits until all queued storage, notification and widget work has finished. */
  waitUntilIdle(): Promise<void> {
    return this.page.evaluate(() => window.noonglassDev.settled());
  }

  setOption(name: string, value: string): Promise<void> {
    return this.page.evaluate((option) => window.noonglassDev.setOption(option.name, option.value), {
      name,
      value,
    });
  }

  async queryRows(sql: string): Promise<SqlValue[][]> {
    await this.waitUntilIdle();
    return this.page.evaluate((statement) => window.noonglassDev.sql(statement), sql);
  }

  async queryValue(sql: string): Promise<SqlValue | undefined> {
    const rows = await this.queryRows(sql);
    return rows[0]?.[0];
  }

  /** Returns the notifications in `state` whose id starts with `idPrefix`. */
  async getNotifications(state: 'pending' | 'delivered', idPrefix = ''): Promise<Reminder[]> {
    await this.waitUntilIdle();
    const notifications = await this.page.evaluate(() => window.noonglassDev.notifications());
    return notifications[state].filter(({ id }) => id.startsWith(idPrefix));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).tap();
  }

  selectRadio(name: string | RegExp): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).tap();
  }

  selectOption(pickerName: string, label: string): Promise<string[]> {
    return this.page.getByRole('combobox', { name: pickerName }).selectOption({ label });
  }

  toggleSwitch(name: string): Promise<void> {
    return this.page.getByRole('switch', { name, exact: true }).tap();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).tap();
  }

  async startSession({ spf = 'None', mode = 'Burn limit' } = {}): Promise<void> {
    await this.tapButton('Start session');
    await this.selectRadio(mode);
    await this.selectRadio(spf);
    await this.tapButton('Start');
    await expect(this.page.getByRole('timer')).toBeVisible();
  }

  /** Types `query` into the place search and taps the first result that matches `resultName`. */
  async pickSearchResult(query: string, resultName: RegExp): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Add a place' }).fill(query);
    await this.getButton(resultName).first().tap();
  }

  /** Adds the place called `name` from Today, and waits until Today shows it. */
  async addPlace(name: string): Promise<void> {
    await this.tapButton(/open Places$/);
    await this.pickSearchResult(name, new RegExp(`^${name}`));
    await expect(this.getButton(`${name}, open Places`)).toBeVisible();
    await expect(this.page.getByTestId('uv-now')).toBeVisible();
  }
}
