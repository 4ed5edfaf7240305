import fc from 'fast-check';
import { sidesOf } from '../dieType';
import { slotsOf } from '../handful';
import { sumOf } from '../sum';
import { enumerate } from '../testing/enumerate';
import { formulaFrom } from '../testing/formulas';
import { notationsOf, oneOf, upTo } from '../testing/notations';
import { oddsOf } from './odds';

/**
 * Each reading must have all the chance that enumeration found for it. As the odds add up to 1, only
 * what it left unexplored can then be misplaced.
 */
function expectAgreement(formula, held, enumerated) {
  const { lowest, chances } = oddsOf(formula, held);
  const short = [...enumerated.chances].filter(
    ([reading, chance]) => !((chances[reading - lowest] ?? 1e-10) > chance * (1 - 1e-9)),
  );
  expect(short).toEqual([]);
  expect(Math.abs(1 - sumOf(chances))).toBeLessThan(1e-9);
  if (enumerated.unexplored === 0)
    expect(chances.filter((chance) => chance !== 0)).toHaveLength(enumerated.chances.size);
}

test.each([
  ['5d4kh3dh1'],
  ['5d4kl4dl1>=3f=1'],
  ['5d4kh4dl2'],
  ['3d2!kh3dl2'],
  ['2d4!dh1'],
  ['2d4!=1kl2'],
  ['2d4!ro1kh2'],
  ['2d4!!ro>5kl1'],
  ['2d4!=4>=3f=1'],
  ['1d6r1-1dF'],
  ['2d66kl1'],
  ['1d7+1d3'],
  ['d100 bonus'],
  ['d100 penalty 2'],
  ['{1d8!!, 1d6!!}kh1'],
  ['{2d4, 2d4, 5}dl1'],
  ['-{1d4!, 3, 1d6-4}kl2>=2f<0'],
  ['{2d8+1d6+1d4}kh2'],
  ['{1d4+1d6-1d4}dh1>=3'],
  ['{1d4-1d6+1d4>=3}kl2'],
  ['{2d2!dl1-2d2kl1+3}kh2'],
  ['{3d2kh2+2d4dh1}dl2'],
  ['{1d2+1d2-1d2+1d4+1d2>=2+1d2+2d2dl1+2d2}dl3'],
  ['{1d2+1d2-1d2+1d4+1d2+1d2+2d2dl1+2d2}dh2'],
  ['3d4!kh2', [[], [4, 1]]],
  ['{2d4, 2d4, 2d4}kh1', [[], [], [3]]],
  ['{2d4kh1-2d4}kl3', [[2], [], [], [2]]],
])('%s agrees with enumeration', (notation, held = []) => {
  const formula = formulaFrom(notation);
  const enumerated = enumerate(formula, held, 12_000, 1e-6);
  expect(enumerated.unexplored).toBeLessThan(1e-6);
  expectAgreement(formula, held, enumerated);
});

test('any small roll agrees with enumeration, whichever dice are held', () => {
  const notations = notationsOf(upTo(3), oneOf('d2', 'd2', 'd4', 'd3', 'dF'), upTo(4), upTo(3));
  const holds = fc.array(fc.oneof(fc.constant([]), fc.array(fc.nat(), { maxLength: 2 })));
  fc.assert(
    fc.property(notations, holds, (notation, numbers) => {
      const formula = formulaFrom(notation);
      const held = slotsOf(formula).map(({ type }, slot) =>
        (numbers[slot] ?? []).map((number) => 1 + (number % sidesOf(type))),
      );
      const thrown = held.filter(({ length }) => length === 0).length;
      fc.pre(thrown > 0 && thrown <= 4);
      const enumerated = enumerate(formula, held, 600, 1e-4);
      fc.pre(enumerated.unexplored < 1e-2);
      expectAgreement(formula, held, enumerated);
    }),
    { seed: 1, numRuns: 150 },
  );
});
