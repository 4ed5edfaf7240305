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

const NUMERALS = DICE.map((die) => numeralOf(die, false));

test.each(SKINS)('the upward numerals of $name have a contrast of 4.5 or more', (skin) => {
  const numerals = skin.pips ? DICE.map((die) => numeralOf(die, true)) : NUMERALS;
  const found = numerals.map((numeral) => ({
    ...numeral.die,
    contrast: contrastOf(numeral, skin),
  }));
  expect(found.filter(({ contrast }) => !(contrast >= 4.5))).toEqual([]);
});
