import fc from 'fast-check';
import { describeNotationError } from '../ui/words/notationError';
import { DIE_TYPES, fitsOnTable } from './dieType';
import { formatNotation, parseNotation } from './notation';

test.each([
  ['2d6+1d20', '2d6+1d20'],
  ['8D6', '8d6'],
  ['d20 + 2 d6', '2d6+1d20'],
  ['d%', '1d100'],
  ['  2 D 6 ', '2d6'],
  ['d20 2d6', '2d6+1d20'],
  ['2d6, d4', '1d4+2d6'],
  ['d6+d6\n', '2d6'],
  ['２ｄ６\u00a0＋ d8', '2d6+1d8'],
  ['15d100', '15d100'],
  ['30d2', '30d2'],
])('reads %j as %s', (text, notation) => {
  expect(formatNotation(parseNotation(text).types)).toBe(notation);
});

test.each([
  ['3d7', /no d7/],
  ['1d20+5', /\+5 is a modifier/],
  ['1d20 5', /\+5 is a modifier/],
  ['1d20-1', /subtracted/],
  ['40d6', /holds 30$/],
  ['15d100+d4', /d100 counts as 2/],
  ['99999999999999999999d6', /holds 30/],
  ['0d6', /no dice in it/],
  ['', /no dice here/],
  ['2d6+', /missing/],
  ['1 2d6', /not dice notation/],
  ['1.5d6', /not dice notation/],
  ['4d6kh3', /“4d6kh3” is not dice notation/],
  ['6', /^“6” is not dice notation/],
  ['d6+'.repeat(100), /at most 200 characters/],
])('says what is wrong with %j', (text, error) => {
  expect(describeNotationError(parseNotation(text).error)).toMatch(error);
});

test('reads back whatever it writes', () => {
  const handful = fc.array(fc.constantFrom(...DIE_TYPES), { minLength: 1 }).filter(fitsOnTable);
  fc.assert(
    fc.property(handful, (types) => {
      expect(parseNotation(formatNotation(types)).types.sort()).toEqual([...types].sort());
    }),
    { seed: 1 },
  );
});

test('answers any text with a legal handful or a one-line error', () => {
  const pieces = fc.constantFrom(...'dD%+,- \n\t.x012468', 'd6', 'd20', 'd100', '🎲');
  const text = fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary', size: 'medium' }));
  fc.assert(
    fc.property(text, (input) => {
      const parsed = parseNotation(input);
      if (parsed.ok) expect(parsed.types.length > 0 && fitsOnTable(parsed.types)).toBe(true);
      else expect(describeNotationError(parsed.error)).toMatch(/^.+$/);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
