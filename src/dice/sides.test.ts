import { matches } from './comparison';
import { sidesOf } from './dieType';
import { chanceOf, readFaces, typesFor } from './sides';

/** How many of all the combinations of faces give each value. */
function enumerate(sides) {
  const bases = typesFor(sides).map(sidesOf);
  const counts = new Map();
  (function visit(faces) {
    if (faces.length < bases.length) {
      for (let face = 1; face <= bases[faces.length]; face++) visit([...faces, face]);
      return;
    }
    const value = readFaces(sides, faces);
    counts.set(value, (counts.get(value) ?? 0) + 1);
  })([]);
  const thrownAgain = counts.get(undefined) ?? 0;
  counts.delete(undefined);
  return {
    values: [...counts.keys()].sort((a, b) => a - b),
    ways: [...new Set(counts.values())],
    thrownAgain,
  };
}

test('every value of a dN has exactly the same number of ways to be thrown', () => {
  const small = Array.from({ length: 249 }, (_, index) => index + 2).filter(
    (sides) => sides !== 66,
  );
  for (const sides of [...small, 365, 999, 1000, 1001, 2001, 12_345, 20_001]) {
    const { values, ways, thrownAgain } = enumerate(sides);
    expect([values.length, values[0], values.at(-1), ways.length]).toEqual([sides, 1, sides, 1]);
    expect(thrownAgain).toBeLessThan((ways[0] * sides * 2) / 3);
  }
});

test('Fate dice and the d66 are as even', () => {
  expect(enumerate('F')).toEqual({ values: [-1, 0, 1], ways: [2], thrownAgain: 0 });
  const { values, ways } = enumerate(66);
  expect([values.length, ways, values.every((value) => /^[1-6]{2}$/.test(value))]).toEqual([
    36,
    [1],
    true,
  ]);
});

test.each([6, 37, 66, 'F'])(
  "a d%s's chance of matching is the share of its values that do",
  (sides) => {
    const { values } = enumerate(sides);
    for (const operator of ['<', '<=', '=', '<>', '>=', '>']) {
      for (const value of [-2, 0, 1, 6, 18, 37, 66, 70]) {
        const share =
          values.filter((each) => matches(each, { operator, value })).length / values.length;
        expect(chanceOf(sides, { operator, value })).toBeCloseTo(share, 12);
      }
    }
  },
);
