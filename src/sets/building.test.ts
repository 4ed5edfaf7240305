import { diceTermsOf } from '../dice/formula';
import { NO_FORMULA } from '../dice/handful';
import { formatNotation } from '../dice/notation/format';
import { formulaFrom } from '../dice/testing/formulas';
import { withCombination, withDie, withGroup } from './building';

test.each([
  ['2d6+3', 6, '3d6+3'],
  ['2d6+3', 'F', '2d6+1dF+3'],
  ['2d6 fire', 6, '2d6[fire]+1d6'],
  ['2d20kh1', 20, '2d20kh1+1d20'],
  ['1d20-1d4', 4, '1d20-1d4+1d4'],
])('%s with a d%s is %s', (before, sides, after) => {
  expect(formatNotation(withDie(formulaFrom(before), sides))).toBe(after);
});

test('a group that shrinks loses a rule that it cannot meet, and the last takes the bonus along', () => {
  const shrunk = (text) => {
    const formula = formulaFrom(text);
    const [group] = diceTermsOf(formula.terms);
    return withGroup(formula, group, { ...group, count: group.count - 1 });
  };
  expect(formatNotation(shrunk('2d6dl1+1'))).toBe('1d6+1');
  expect(shrunk('3x 1d6+1')).toEqual(NO_FORMULA);
});

test('groups keep their own rules when the best is taken, and when they are added again', () => {
  const best = withCombination(formulaFrom('1d8!+2d6kh1-1d4+2'), 'highest');
  expect(formatNotation(best)).toBe('{1d8!, 2d6kh1}kh1-1d4+2');
  expect(formatNotation(withCombination(best, 'sum'))).toBe('1d8!+2d6kh1-1d4+2');
});
