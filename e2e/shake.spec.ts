import { expect, test } from './support/fixtures';
import { tableWith } from './support/stored';

const G = 9.80665;

/** Gives the browser an accelerometer, lying still. Returns the way to set its reading in g. */
async function attachSensor(page) {
  const session = await page.context().newCDPSession(page);
  for (const type of ['accelerometer', 'linear-acceleration', 'gyroscope']) {
    await session.send('Emulation.setSensorOverrideEnabled', { enabled: true, type });
    await session.send('Emulation.setSensorOverrideReadings', {
      type,
      reading: { xyz: { x: 0, y: 0, z: 0 } },
    });
  }
  const feel = (x) =>
    session.send('Emulation.setSensorOverrideReadings', {
      type: 'accelerometer',
      reading: { xyz: { x: x * G, y: 0, z: G } },
    });
  await feel(0);
  return feel;
}

/** Plays `[ms, g]` stretches as 100 Hz samples with their own time stamps, whatever the CPU's load. */
const play = (page, ...stretches) =>
  page.evaluate(
    ([all, g]) => {
      window.sampleTime ??= performance.now();
      for (const [ms, total] of all) {
        for (let at = 0; at < ms; at += 10) {
          const accelerationIncludingGravity = { x: total * g, y: 0, z: 0 };
          const event = new DeviceMotionEvent('devicemotion', { accelerationIncludingGravity });
          Object.defineProperty(event, 'timeStamp', { value: (window.sampleTime += 10) });
          window.dispatchEvent(event);
        }
      }
    },
    [stretches, G],
  );

/** Opens the app on a device whose only samples after the first are those that `play` sends. */
async function openWithScriptedSensor(player, settings = {}) {
  await player.page.addInitScript((z) => {
    const listen = window.addEventListener.bind(window);
    listen('devicemotion', (event) => event.isTrusted && event.stopImmediatePropagation());
    window.addEventListener = (type, listener, options) => {
      listen(type, listener, options);
      if (type !== 'devicemotion') return;
      window.sensing = !options?.once;
      const accelerationIncludingGravity = { x: 0, y: 0, z };
      if (options?.once)
        window.dispatchEvent(new DeviceMotionEvent(type, { accelerationIncludingGravity }));
    };
  }, G);
  await player.open({
    stored: { table: tableWith('d6', 'd20'), settings: { quickRolls: true, ...settings } },
  });
  await player.page.waitForFunction(() => window.sensing);
}

const STILL = [1500, 1];
const SHAKE = [200, 3];

test("a shake of the browser's own sensor re-rolls both dice", async ({ player, page }) => {
  const feel = await attachSensor(page);
  await player.open({ stored: { table: tableWith('d6', 'd20') } });
  await player.tap('open-settings');
  await expect(page.getByRole('switch', { name: 'Shake to roll', checked: true })).toBeVisible();
  await player.back();
  const roll = await player.roll(() => feel(3));
  expect([roll.trigger, roll.results.length]).toEqual(['shake', 2]);
  await feel(0);
  await player.tap('open-history');
  await expect(player.id('history-row')).toContainText('Shake');
});

test('a second shake within a second does nothing', async ({ player, page }) => {
  await openWithScriptedSensor(player);
  await play(page, STILL, SHAKE, [500, 1], SHAKE);
  expect((await player.rolls()).map(({ trigger }) => trigger)).toEqual(['shake']);
  await play(page, STILL, SHAKE);
  expect(await player.rolls()).toHaveLength(2);
});

test('a shake does nothing while the dice are listed', async ({ player, page }) => {
  await openWithScriptedSensor(player);
  await player.tap('list-dice');
  await expect(page.getByRole('dialog')).toBeVisible();
  await play(page, STILL, SHAKE);
  expect(await player.rolls()).toEqual([]);
});

test('sensitivity sets how hard a shake must be, and Settings and off feel none', async ({
  player,
  page,
}) => {
  await openWithScriptedSensor(player);
  await play(page, STILL, [200, 2]);
  await player.tap('open-settings');
  await play(page, STILL, SHAKE);
  expect(await player.rolls()).toEqual([]);

  await player.tap(page.getByRole('radio', { name: 'High' }));
  await player.back();
  await expect(player.id('roll')).toBeVisible();
  await player.roll(() => play(page, STILL, [200, 2]));

  await player.tap('open-settings');
  await player.tap(page.getByRole('switch', { name: 'Shake to roll' }));
  await player.back();
  await play(page, STILL, SHAKE);
  expect(await player.rolls()).toHaveLength(1);
});

test('with no sensor, both shake settings are hidden', async ({ player, page }) => {
  await player.open();
  await player.trayIsDrawn();
  await player.tap('open-settings');
  await expect(page.getByRole('switch', { name: 'Sound' })).toBeVisible();
  await expect(page.getByText(/shake/i)).toHaveCount(0);
});

test.describe('in a browser that withholds motion, as Safari does', () => {
  test.use({ hasTouch: true });

  for (const answers of [['granted'], ['denied', 'granted']]) {
    test(`permission is asked for only when shake is turned on: ${answers.join(', then ')}`, async ({
      player,
      page,
    }) => {
      await page.addInitScript((answers) => {
        window.asked = 0;
        window.addEventListener('devicemotion', (event) => event.stopImmediatePropagation());
        DeviceMotionEvent.requestPermission = async () => answers[window.asked++];
      }, answers);
      await player.open();
      await player.tap('open-settings');
      const shake = page.getByRole('switch', { name: 'Shake to roll' });
      await expect(shake).not.toBeChecked();
      expect(await page.evaluate(() => window.asked)).toBe(0);

      for (const [index, answer] of answers.entries()) {
        await player.tap(shake);
        if (answer === 'denied') await player.expectToast('Shake needs access to motion');
        await expect(shake).toBeChecked({ checked: answer === 'granted' });
        expect(await page.evaluate(() => window.asked)).toBe(index + 1);
      }
    });
  }
});
