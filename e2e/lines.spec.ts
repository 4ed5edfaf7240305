import { DIE_TYPES } from '../src/dice/dieType';
import { expect, test } from './support/fixtures';
import { many, tableWith } from './support/stored';

/** Runs in the page: an element's text, line by line as it is laid out. */
function linesOf(element) {
  const lines = [];
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = new Range();
  for (let top = -Infinity, node; (node = walker.nextNode());) {
    for (let at = 0; at < node.length; at++) {
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      const box = range.getBoundingClientRect();
      if (box.width > 0 && box.top > top + 8) {
        lines.push('');
        top = box.top;
      }
      lines[lines.length - 1] += node.data[at];
    }
  }
  return lines;
}

for (const [width, types] of [
  [390, DIE_TYPES],
  [320, [...DIE_TYPES.flatMap((type) => many(3, type)), ...many(3, 'd6')]],
]) {
  test(`${types.length} dice at ${width} wide break only between dice`, async ({
    player,
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await player.open({ stored: { table: tableWith(...types), settings: { quickRolls: true } } });
    await player.roll();
    const expectBreaks = async (locator, ending) => {
      const broken = (await locator.evaluate(linesOf)).slice(0, -1);
      expect(broken).not.toEqual([]);
      for (const line of broken) expect(line).toMatch(ending);
    };
    await expectBreaks(player.id('breakdown'), /[,·] $/);
    await player.tap('open-history');
    const lines = player.id('history-row').locator('[dir=auto]');
    await expectBreaks(lines.nth(1), /[,·] $/);
    if (width === 320) await expectBreaks(lines.first(), /\+$/);
  });
}

test('values that do not fit have a More button, which leads to the last of them', async ({
  player,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await player.open({ stored: { table: tableWith('d100'), settings: { quickRolls: true } } });
  await player.roll();
  await expect(player.id('more')).toHaveCount(0);
  await player.add(...many(8, 'd100'));
  await player.roll();
  const last = player.id('entry').last();
  await expect(last).not.toBeInViewport();
  await expect(async () => {
    await player.tap('more');
    await expect(last).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
