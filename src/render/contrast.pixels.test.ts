import { DIE_COLORS } from '../dice/dieColor';
import { SKINS } from '../skins/skins';
import { contrastOf, numeralOf } from './testing/contrast';

/** One of each shape, about the tray, since glare and shade depend on where a die lies. */
const DICE = [
  { kind: 'd2', label: 2, x: -1.7, y: -1.7 },
  { kind: 'd4', label: 4, x: 1.7, y: -1.7, heading: 1 },
  { kind: 'd6', label: 5, x: -1.8, y: 1.8, heading: 2 },
  { kind: 'd8', label: 8, x: 1.7, y: 1.7, heading: 3 },
  { kind: 'tens', label: 80, x: -1.7, heading: 4 },
  { kind: 'd12', label: 12, x: 1.7, heading: 5 },
  { kind: 'd20', label: 20, x: -1.7, y: 1.7 },
];

/** The most shade, the most glare and the smallest face. Every colour is checked on these. */
const HARDEST = ['d4', 'd6', 'd20'];

const NUMERALS = DICE.map((die) => numeralOf(die, false));

test.each(SKINS)('the upward numerals of $name have a contrast of 4.5 in every colour', (skin) => {
  const numerals = skin.pips ? DICE.map((die) => numeralOf(die, true)) : NUMERALS;
  const found = [undefined, ...DIE_COLORS].flatMap((color) =>
    numerals
      .filter(({ die }) => !color || HARDEST.includes(die.kind))
      .map((numeral) => ({
        color,
        ...numeral.die,
        contrast: contrastOf(numeral, skin, color),
      })),
  );
  expect(found.filter(({ contrast }) => !(contrast >= 4.5))).toEqual([]);
});
