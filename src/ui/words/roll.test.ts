import { rollOf } from '../../dice/testing/formulas';
import { describeRoll, remarksOn } from './roll';

test.each([
  ['2d6+1d20', [3, 5, 14], 'Total 22. d20: 14 · d6: 3, 5'],
  ['4d100', [100, 7, 60, 47], 'Total 214. d100: 100 (00+0), 7 (00+7), 60 (60+0), 47 (40+7)'],
  ['2d20kh1+7', [1, 15], 'Higher +7: 22. Total 16. d20: 1 (dropped), 15'],
  ['1d20-1d4', [9, 3], 'Sum −d4: 6. Total 12. d20: 9 · −d4: 3'],
  ['3d10>=8f=1', [8, 1, 10], 'Net hits on 8+: 1. Total 19. d10: 8, 1, 10. One 1'],
  ['1d6!', [[6, 2]], 'Total 8. d6: 6!, 2'],
  ['1d8!!+1', [[8, 8, 3]], 'Sum +1: 20. Total 19. d8: 19 (8!+8!+3)'],
  ['1d20ro1', [[1, 12]], 'Total 12. d20: 12 (was 1)'],
  [
    'd37',
    [
      [3, 2],
      [9, 10],
    ],
    '1 to 37: 20. Total 12. d37: 20 (2, 0) (was 3, 9)',
  ],
  ['d100 bonus', [47, 2], 'Bonus die: 27. Total 49. d100: 27 (40+7, spare 20)'],
  ['2x 1d20+2', [4, 17], '2 rolls: 19, 6. Total 21. #2: 19 (17) · #1: 6 (4)'],
  [
    '2d6 slashing + 4 + 2d8 radiant + 1 [cold]',
    [2, 5, 8, 8],
    'Sum +5: 28. Total 23. ★ slashing 7+4 = 11: 5, 2 · ▲ radiant 16: 8, 8 · cold 1',
  ],
])('%s showing %j is: %s', (notation, faces, words) => {
  expect(describeRoll(rollOf(notation, faces))).toBe(words);
});

test('held dice are in the reading and not in the total', () => {
  expect(describeRoll(rollOf('3d6', [6, 2, 3], [0]))).toBe(
    'With held: 11. Total 5. d6: 2, 3. Held d6: 6',
  );
  expect(describeRoll(rollOf('3d6>=3', [6, 2, 3], [0]))).toMatch(
    /^Hits on 3\+, with held: 2\. Total 5/,
  );
});

test.each([
  ['2d20+1d4', [7, 15, 1], 'High 15 · Low 7'],
  ['2d20', [20, 1], 'High 20 · Low 1'],
  ['2d20kl1', [20, 1], 'Natural 1'],
  ['2x 1d20', [20, 1], 'Natural 20 · Natural 1'],
  ['1d20', [20], 'Natural 20'],
  ['1d20ro=20', [[20, 3]], ''],
  ['1d19', [1], ''],
  ['3d20', [2, 3, 4], ''],
  ['4d6', [2, 6, 2, 5], 'Best three 13 · Double 2'],
  ['5d6', [3, 6, 3, 6, 3], 'Double 6 · Three 3s'],
  ['1d6+1d8', [3, 3], ''],
  ['1d100', [33], 'Double 3'],
  ['d12 hope + d12 fear', [4, 9], 'fear is higher'],
  ['d12 hope + d12 fear', [9, 9], 'Tied'],
  ['3d6 attack + 2d6 defence', [2, 6, 4, 4, 5], 'attack wins 1, 1 tied'],
])('%s showing %j has the remarks %j', (notation, faces, line) => {
  expect(remarksOn(rollOf(notation, faces)).join(' · ')).toBe(line);
});

test('four d6 with one held are no ability score', () => {
  expect(remarksOn(rollOf('4d6', [1, 2, 3, 4], [0]))).toEqual([]);
});
