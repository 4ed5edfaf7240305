import { expect } from '@playwright/test';
import axe from 'axe-core';

import { seedSecureRandom } from './seed';

const LONG_PRESS_MS = 900;

/** Uses the app as a person does, and counts the taps. */
export class Player {
  taps = 0;

  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  /** Opens the app. `stored` maps keys to the data that is in storage at the first launch. */
  async open({ stored = {}, url = this.url } = {}) {
    const context = this.page.context();
    await this.page.addInitScript(seedSecureRandom, context.browser().contexts().indexOf(context));
    await this.page.addInitScript((entries) => {
      if (location.protocol !== 'http:' || Object.keys(entries).length === 0) return;
      if (localStorage.getItem('seeded')) return;
      localStorage.setItem('seeded', 'yes');
      for (const [key, data] of Object.entries(entries)) {
        const text = typeof data === 'string' ? data : JSON.stringify({ version: 1, data });
        localStorage.setItem(key, text);
      }
    }, stored);
    await this.page.goto(url);
    await expect(this.id('roll')).toBeVisible();
  }

  /** Until this resolves, rolls run unseen and the dice cannot be tapped. */
  async trayIsDrawn() {
    await expect(this.id('tray').locator('canvas')).toBeVisible();
  }

  id(testId) {
    return this.page.getByTestId(testId);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: typeof name === 'string' });
  }

  /** Visible text: screens lower in the stack stay in the page, hidden. */
  text(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tap(target) {
    this.taps++;
    await (typeof target === 'string' ? this.id(target) : target).click();
  }

  async longPress(target) {
    this.taps++;
    await (typeof target === 'string' ? this.id(target) : target).click({ delay: LONG_PRESS_MS });
  }

  async add(...types) {
    for (const type of types) await this.tap(`add-${type}`);
  }

  async back() {
    await this.tap(this.button('Back'));
  }

  /** The data stored under a key. */
  stored(key) {
    return this.page.evaluate((name) => JSON.parse(localStorage.getItem(name))?.data, key);
  }

  async rolls() {
    return (await this.stored('history'))?.rolls ?? [];
  }

  /** Does `start`, waits for the roll that it causes, and returns that roll as History has it. */
  async roll(start = () => this.tap('roll')) {
    const [before] = await this.rolls();
    await start();
    await expect
      .poll(async () => (await this.rolls())[0]?.id, { intervals: [50] })
      .not.toBe(before?.id);
    const [roll] = await this.rolls();
    await expect(this.id('total')).toHaveText(String(roll.total));
    return roll;
  }

  /** Presses a point until `until` holds, as a long-press is held until something happens. */
  async pressAt({ x, y }, until) {
    this.taps++;
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await expect.poll(until).toBe(true);
    await this.page.mouse.up();
  }

  /** What the tab does when the user switches away from it, or back. */
  async setHidden(hidden) {
    await this.page.evaluate((value) => {
      for (const [name, whileHidden] of Object.entries({
        hidden: true,
        visibilityState: 'hidden',
      })) {
        // Coming back restores the browser's own answer, which a later reload depends on.
        if (value)
          Object.defineProperty(document, name, { value: whileHidden, configurable: true });
        else delete document[name];
      }
      document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);
  }

  /** The worker that draws the dice. */
  async trayWorker() {
    await this.trayIsDrawn();
    return this.page.workers().at(-1);
  }

  /** Has `script` run in the tray's worker before the app's own code does. */
  async beforeTrayWorker(script) {
    await this.page.route('**/trayWorker-*.js', async (route) => {
      const body = `(${script})();${await (await route.fetch()).text()}`;
      await route.fulfill({ contentType: 'text/javascript', body });
    });
  }

  /** Withholds animation frames, so that a roll stays in the air until the returned function is called. */
  async freezeFrames() {
    const worker = await this.trayWorker();
    await worker.evaluate(() => {
      const request = self.requestAnimationFrame;
      const waiting = [];
      self.requestAnimationFrame = (callback) => waiting.push(callback);
      self.thawFrames = () => {
        self.requestAnimationFrame = request;
        waiting.forEach((callback) => request(callback));
      };
    });
    return () => worker.evaluate(() => self.thawFrames());
  }

  async expectNoAxeViolations() {
    await this.page.evaluate(axe.source);
    const { violations } = await this.page.evaluate(() => window.axe.run());
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`);
    expect(found).toEqual([]);
  }
}
