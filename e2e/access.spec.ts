import { expect, test } from './support/fixtures';
import { expectDiceInSight } from './support/sight';
import { historyOf, setsOf, tableWith } from './support/stored';

const stored = {
  history: historyOf(3),
  sets: {
    ...setsOf({ 'Fireball at a level that nobody can cast': ['d6', 'd6'] }),
    recent: [['d20']],
  },
  luck: { runs: [{ notation: '2d6', since: '2025-07-01T20:00:00Z', counts: { 7: 1200, 12: 3 } }] },
  tallies: { d6: [9, 12, 8, 10, 11, 10] },
  table: {
    dice: [
      ...tableWith('d6', 'd100').dice,
      { id: 'h', type: 'd20', addedAt: 0, value: 7, held: true },
    ],
  },
};

const SCREENS =
  'history roll&id=roll-1 sets set bags odds&notation=2d6 odds&notation=d1000000 settings skins purchase fair-dice privacy notices';

/** Opens each screen and dialog in turn, and calls `check` on it. */
async function onEveryScreen(player, check) {
  const { page } = player;
  await player.open();
  await check();
  for (const target of [
    'open-sets',
    player.button(/^Dice pools/),
    player.button('Games'),
    player.button(/^d20 fantasy/),
    'open-sets',
    player.button('New set'),
    'build-d100',
    player.button(/Colour and rules/),
  ]) {
    await player.tap(target);
    await check();
  }
  await page.goto(`${player.url}/?screen=import`);
  await player.id('pasted').fill(`Attack: d4\nBroken: ${'x'.repeat(99)}\n${'W'.repeat(40)}: d6`);
  await check();
  await page.evaluate(() => localStorage.clear());
  await player.open({ stored });
  await player.roll();
  await player.tap('list-dice');
  await check();
  await player.tap(player.button('Remove d20: 7'));
  await player.tap(player.button('Done'));
  await check();
  for (const notation of ['8x 1d20+2', '12d6ro1>=4f=1 fire + 2d20kh1 + 1000']) {
    await player.tap('open-notation');
    await check();
    await player.id('notation').fill(notation);
    await player.roll(() => page.keyboard.press('Enter'));
    await check();
    for (const opener of ['total', player.id('entry').first()]) {
      await player.tap(opener);
      await expect(page.getByRole('dialog')).toBeVisible();
      await check();
      await page.keyboard.press('Escape');
    }
  }
  for (const screen of SCREENS.split(' ')) {
    await page.goto(`${player.url}/?screen=${screen}`);
    await expect(player.button('Back')).toBeVisible();
    if (screen === 'purchase') await expect(player.id('buy')).toBeEnabled();
    if (screen === 'history') await expect(player.id('history-row').first()).toBeVisible();
    await check();
  }
}

test('axe finds nothing on any screen', async ({ player }) => {
  await onEveryScreen(player, () => player.expectNoAxeViolations());
});

/** Runs in the page: controls under 44 px, and controls or text that leave the window's width. */
function findLayoutFaults() {
  const faults = [];
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  for (const element of document.querySelectorAll('#root *, [role=dialog] *')) {
    if (!element.checkVisibility() || element.closest('[role=status], svg')) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const isControl = element.matches('button, input, [role=switch], [role=radio]');
    const hasText = [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
    const name = element.ariaLabel ?? element.textContent;
    if (isControl && Math.min(width, height) < 43.9) faults.push(`small: ${name}`);
    if (!isControl && !hasText) continue;
    if ((left < 0 || right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`outside: ${name}`);
    const control = element.parentElement.closest('button')?.getBoundingClientRect();
    if (hasText && control && height > control.height + 1) faults.push(`spills: ${name}`);
  }
  return faults;
}

for (const percent of [100, 200]) {
  test(`every screen holds on a small phone at ${percent}% text`, async ({
    player,
    page,
    context,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
    await onEveryScreen(player, async () =>
      expect(await page.evaluate(findLayoutFaults)).toEqual([]),
    );
    const paragraph = player.text('This app is built on the work of others');
    await expect(paragraph).toHaveCSS('font-size', `${(17 * percent) / 100}px`);
  });
}

test('a whole turn is played by keyboard, and each step is announced', async ({ player, page }) => {
  const tabTo = async (target) => {
    for (let presses = 0; presses < 40; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reached ${target}`);
  };
  const spoken = page.getByRole('main').getByRole('status');
  await player.open();
  await player.trayIsDrawn();

  await tabTo(player.id('add-d6'));
  for (const key of ['Enter', 'Enter', 'Enter', 'Backspace']) await page.keyboard.press(key);
  await expect(spoken).toHaveText('2d6 on the table');
  await expect(player.id('add-d6')).toHaveAccessibleName('Add d6, 2 on the table');

  const { total, results } = await player.roll(() => page.keyboard.press('Space'));
  await expect(spoken).toContainText(
    `Total ${total}. d6: ${results[0].value}, ${results[1].value}`,
  );
  await expect(player.id('badge-d6')).toHaveText('2');

  await tabTo(player.id('list-dice'));
  await page.keyboard.press('Enter');
  await tabTo(player.button(/^Hold d6/).first());
  await page.keyboard.press('Space');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await tabTo(player.id('roll'));
  const again = await player.roll(() => page.keyboard.press('Enter'));
  await expect(spoken).toContainText(`With held: ${again.total + results[0].value}`);
  await expect(player.id('roll')).toBeFocused();

  await tabTo(player.id('open-history'));
  await page.keyboard.press('Enter');
  await expect(player.id('history-row')).toHaveCount(2);
  await page.keyboard.press('Tab');
  await expect(player.button('Back')).toBeFocused();
});

test("the browser's Back and Forward walk the screens", async ({ player, page }) => {
  const title = page.getByRole('heading', { level: 1 });
  await player.open();
  await player.tap('open-settings');
  await player.tap('open-skins');
  await expect(page).toHaveURL(/screen=skins/);
  await page.goBack();
  await expect(title).toHaveText('Settings');
  await page.goBack();
  await expect(player.id('roll')).toBeVisible();
  await page.goForward();
  await expect(title).toHaveText('Settings');
  await page.goto(`${player.url}/?screen=nonsense`);
  await expect(player.id('roll')).toBeVisible();
});

test('with Reduce Motion the settled dice appear, with no frames of a throw', async ({
  player,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await player.open({ stored: { table: tableWith('d12') } });
  await expectDiceInSight(player, 1);
  const thaw = await player.freezeFrames();
  await player.roll();
  await thaw();
  await expectDiceInSight(player, 1);
});
