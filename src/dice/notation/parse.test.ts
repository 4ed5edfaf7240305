import fc from 'fast-check';
import { describeFormula } from '../../ui/words/formula';
import { describeNotationError } from '../../ui/words/notationError';
import { fitsOnTable } from '../dieType';
import { isPlain, typesOf } from '../formula';
import { anyNotation, formulaFrom } from '../testing/formulas';
import { formatNotation } from './format';
import { parseNotation } from './parse';

test.each([
  [
    '2d6+1d20',
    [
      'd20 + 2 d6',
      'd20 2d6',
      '2D6, D20',
      '2d6 and 1d20',
      '2d6 plus 1d20',
      'd6+d6\nd20\n',
      '２ｄ６\u00a0＋ d20',
      'd6 d6 d20',
      'k20 k6 k6',
    ],
  ],
  [
    '2d6',
    [
      '  2 D 6 ',
      '(2d6)',
      '2d6.',
      '/r 2d6',
      '!roll 2d6',
      'Roll 2d6',
      '[[2d6]]',
      '\u200b2\u200bd6\u00a0',
      '2W6',
      '2T6',
      '2k6',
      '2к6',
      'Greatsword: 2d6',
      '2d6 damage',
      '7 (2d6)',
      '`2d6`',
    ],
  ],
  ['1d100', ['d%', 'd00']],
  ['1d1000', ['d1,000', 'd000']],
  ['1d1000000', ['d1,000,000']],
  ['1d20-1d4', ['1d20 − 1d4', 'd20 minus d4', 'd20+-d4']],
  ['1d20-1d4-2', ['d20-(d4+2)']],
  [
    '2d20kh1',
    ['2d20kh', '2d20k1', 'd20 adv', '2d20 with Advantage', '2d20 keep highest', '2k20k1'],
  ],
  ['2d20kl1+1d4+5', ['d20 dis + d4 + 5', 'd20 + d4 + 5 disadvantage']],
  ['2d20kh1+2d6', ['2d20kh 2d6']],
  ['4d6dl1', ['4d6d1', '4d6dl', '4d6 drop the lowest', '4d6 dl1']],
  ['1d8r=1', ['1d8r1', '1d8r', '1d8 R = 1']],
  ['4d6!ro<=2kh3', ['4d6kh3ro≤2!']],
  ['3d6!=6>=5', ['3d6>=5!']],
  ['6d10>=8f=1', ['6d10 >= 8 f1']],
  ['{1d8!!, 1d6!!}kh1', ['{d8!!,d6!!}kh']],
  ['2d6[fire]+3', ['10 (2d6 + 3) fire damage', '2d6+3 fire', 'Hit: 10 (2d6 + 3) fire damage.']],
  [
    '2d10[piercing]+8+4d6[fire]',
    [
      '19 (2d10 + 8) piercing damage plus 14 (4d6) fire damage',
      '19 (2d10 + 8) piercing damage, plus 14 (4d6) fire damage',
    ],
  ],
  ['1d4[piercing]-1+1[poison]', ['1 (1d4 − 1) piercing damage plus 1 poison damage']],
  ['1d6[Fire]+1d8[Fire]+1d4[radiant]', ['d6 Fire, d8 fire, d4 radiant']],
  ['1d6[<b>a, b+1</b>]', ['d6 [<b>a, b+1</b>]']],
  ['6x 4d6dl1', ['6x4d6dl1', '6 × (4d6dl1)']],
  ['4dF', ['4df']],
  ['1d100 bonus', ['d100 bonus', 'd% Bonus die']],
])('%s is also read from %j', (notation, texts) => {
  for (const text of [notation, ...texts]) expect(formatNotation(formulaFrom(text))).toBe(notation);
});

test.each([
  ['1d8 + MOD', /“MOD” looks like a placeholder/],
  ['1d20+@{str}', /placeholder/],
  ['2d6*3', /“\*3” is unsupported arithmetic/],
  ['2d6 x 3', /arithmetic/],
  ['8d6/2', /arithmetic/],
  ['10(1d6)', /arithmetic/],
  ['1.5d6', /arithmetic/],
  ['1,000d6', /holds 30$/],
  ['15d100+d4', /d100 counts as 2/],
  ['99999999999999999999d6', /holds 30/],
  ['99999999999x d6', /holds 30/],
  ['1d6!>=1', /never end/],
  ['1d6r<7', /never end/],
  ['1d100r<100', /more than 10 times/],
  ['1d100!>20 penalty 2', /more than 10 times/],
  ['{{d6, d8}kh1, d4}kl1', /braces cannot hold braces/],
  ['((((d6))))', /at most 3 deep/],
  ['d6+'.repeat(100), /at most 200 characters/],
  ['d1000001', /no d1000001/],
  ['d1', /no d1\./],
  ['d6+1000001', /at most 1,000,000/],
  [[...'abcdefghi'].map((label) => `d6[${label}]`).join('+'), /at most 8 labels/],
  ['d6 on a failed saving throw against poison', /at most 24/],
  ['0d6', /no dice in it/],
  ['', /no dice here/],
  ['6', /no dice here/],
  ['2d6+', /missing/],
  ['1d20 5', /missing before “5”/],
  ['(2d6', /closing \) is missing/],
  ['2d6[fire', /closing \] is missing/],
  ['2d6kh3', /no more than it rolls/],
  ['2d6d8', /at least one die/],
  ['4d6r1r2', /“r2” is a second rule/],
  ['1d20+5>=15', /“>=15” does not fit/],
  ['8d6 adv', /does not fit/],
  ['2d20 h', /“h” is not a rule/],
  ['8d6 half', /“half” is not a rule/],
  ['4d6 reroll 1s', /“reroll” is not a rule/],
  ['1d8 or 1d10', /“or” is not a rule/],
  ['1d6!p', /“p” is not dice notation/],
  ['4d6min2', /not dice notation/],
  ['hello', /“hello” is not dice notation/],
])('says what is wrong with %j', (text, error) => {
  expect(describeNotationError(parseNotation(text).error)).toMatch(error);
});

test.each([
  ['d20 2d6', 'Rolls 2d6 + 1d20'],
  ['5d6>5', 'Rolls 5d6, counting hits on 6 or more'],
  ['7k3', 'Rolls 7d3 (1 to 3, read from 1d6)'],
  [
    '6x 4d6ro<3dl1',
    'Rolls 6 times, with a result each: 4d6, re-rolling 2 or less once, dropping the lowest',
  ],
  ['2d6 fire - 1', 'Rolls 2d6 labelled “fire”, minus 1'],
])('%s is understood as: %s', (text, words) => {
  expect(describeFormula(formulaFrom(text))).toBe(words);
});

test('any text gives a one-line error, or a formula that fits the table and reads back the same', () => {
  const pieces = fc.constantFrom(
    ...'dDkrofF!%+,-<>=(){}[]: \n.x012468',
    'd6',
    'd20',
    'd100',
    'kh',
    ' adv',
    ' bonus',
    ' fire',
    '🎲',
  );
  const mistyped = fc
    .tuple(anyNotation, fc.nat(), fc.nat(1), pieces)
    .map(
      ([text, at, cut, piece]) =>
        text.slice(0, at % text.length) + piece + text.slice((at % text.length) + cut),
    );
  const startedWell = fc.string({ unit: pieces, maxLength: 6 }).map((rest) => `3d6${rest}`);
  const text = fc.oneof(
    fc.string({ unit: pieces }),
    fc.string({ unit: 'binary', size: 'medium' }),
    startedWell,
    startedWell,
    mistyped,
  );
  let accepted = 0;
  fc.assert(
    fc.property(text, (input) => {
      const { formula, error } = parseNotation(input);
      if (error) return expect(describeNotationError(error)).toMatch(/^.+$/);
      accepted++;
      expect(typesOf(formula).length > 0 && fitsOnTable(typesOf(formula))).toBe(true);
      const again = formulaFrom(formatNotation(formula));
      if (isPlain(formula)) expect(typesOf(again).sort()).toEqual(typesOf(formula).sort());
      else expect(again).toEqual(formula);
    }),
    { seed: 1, numRuns: 8000 },
  );
  expect(accepted).toBeGreaterThan(1000);
});
