import fc from 'fast-check';
import { DIE_TYPES, sidesOf } from '../../dice/dieType';
import { rotate } from '../../physics/quaternion';
import { modelOf, readLabel } from '../../throw/dieModel';
import { floorFor } from '../../throw/floor';
import {
  anyAspect,
  anyTable,
  many,
  overlaps,
  strays,
  tableOf,
  valuesShown,
} from '../testing/tables';
import { arrangeTidily, rearrange } from './arrange';
import { bodiesOf, isOnShelf } from './layout';

const EMPTY = arrangeTidily([], 1);
const edit = (before, table, aspect = 0.9) => rearrange(before, table, aspect);
const addOneByOne = (table, aspect) =>
  table.reduce((before, _, index) => edit(before, table.slice(0, index + 1), aspect), EMPTY);
const positionOf = (die) => die.poses[0].position;

describe('a stored table', () => {
  test('is laid out flat, upright, apart and in view, showing its values', () => {
    fc.assert(
      fc.property(anyTable, anyAspect, (table, aspect) => {
        const layout = edit(EMPTY, table, aspect);
        expect(valuesShown(layout)).toEqual(table.map(({ value }) => value));
        expect(strays(layout)).toEqual([]);
        expect(overlaps(layout)).toEqual([]);
        for (const { kind, pose } of bodiesOf(layout.dice)) {
          const { label, tilt } = readLabel(kind, pose.orientation);
          const { upright } = modelOf(kind).labels.find((each) => each.label === label);
          expect(tilt).toBeLessThan(0.001);
          expect(rotate(pose.orientation, upright).y).toBeCloseTo(1);
        }
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  test('fills a view of any usual shape, shelf included', () => {
    fc.assert(
      fc.property(anyTable, fc.double({ min: 0.6, max: 2, noNaN: true }), (table, aspect) => {
        const { halfWidth, halfDepth, shelfDepth } = arrangeTidily(table, aspect).space;
        expect((2 * halfWidth) / (2 * halfDepth + shelfDepth)).toBeCloseTo(aspect);
      }),
      { seed: 2, numRuns: 60 },
    );
  });

  test('reads in table order, left to right and from the top', () => {
    const spots = edit(EMPTY, tableOf(many(8, 'd6'))).dice.map(positionOf);
    expect(spots).toEqual([...spots].sort((a, b) => b.y - a.y || a.x - b.x));
  });
});

describe('adding', () => {
  test.each(DIE_TYPES)('the first %s lies at the centre on its highest face', (type) => {
    const layout = edit(EMPTY, tableOf([type]));
    const { poses } = layout.dice[0];
    expect(poses.reduce((sum, { position }) => sum + position.x, 0)).toBeCloseTo(0);
    expect(poses[0].position.y).toBeCloseTo(0);
    expect(valuesShown(layout)).toEqual([sidesOf(type)]);
  });

  test.each([0.55, 1, 2.2])('30 bodies find room on the usual floor at aspect %d', (aspect) => {
    for (const types of [many(30, 'd4'), many(30, 'd6'), many(15, 'd100')]) {
      const layout = addOneByOne(tableOf(types), aspect);
      expect(overlaps(layout)).toEqual([]);
      expect(strays(layout)).toEqual([]);
      expect(layout.space.halfWidth).toBeLessThan(1.2 * floorFor(30, aspect).halfWidth);
    }
  });

  test("a d100's tens lie just left of its units", () => {
    for (const { poses } of addOneByOne(tableOf(many(6, 'd100'))).dice) {
      expect(poses[1].position.x - poses[0].position.x).toBeCloseTo(1.32);
      expect(poses[1].position.y).toBe(poses[0].position.y);
    }
  });

  test('pairs are tagged only when there are several d100', () => {
    const pairsOf = (types) => bodiesOf(edit(EMPTY, tableOf(types)).dice).map(({ pair }) => pair);
    expect(pairsOf(['d100', 'd6'])).toEqual([null, null, null]);
    expect(pairsOf(['d100', 'd6', 'd100'])).toEqual([0, 0, null, 1, 1]);
  });
});

describe('any edit', () => {
  test('moves no die that it does not concern, and leaves all apart, in view and true', () => {
    const choices = fc.array(fc.array(fc.nat(5), { minLength: 30, maxLength: 30 }), {
      minLength: 2,
      maxLength: 4,
    });
    fc.assert(
      fc.property(anyTable, anyAspect, choices, (all, aspect, rounds) => {
        let before = EMPTY;
        for (const round of rounds) {
          const table = all
            .map((die, index) => ({ ...die, held: round[index] === 1 }))
            .filter((_, index) => round[index] > 0);
          const after = edit(before, table, aspect);
          for (const die of after.dice) {
            const old = before.dice.find(({ id }) => id === die.id);
            if (old && !isOnShelf(old.poses[0], before.space)) expect(die.poses).toEqual(old.poses);
          }
          expect(valuesShown(after)).toEqual(table.map(({ value }) => value));
          expect(strays(after)).toEqual([]);
          expect(overlaps(after)).toEqual([]);
          before = after;
        }
      }),
      { seed: 3, numRuns: 30 },
    );
  });

  test('turns a die whose value has changed', () => {
    const [d6, d20] = tableOf(['d6', 'd20']);
    const before = edit(EMPTY, [d6, d20]);
    expect(valuesShown(edit(before, [d6, { ...d20, value: 7 }]))).toEqual([6, 7]);
  });
});

describe('the shelf', () => {
  const holding = (types) => tableOf(types).map((die) => ({ ...die, value: 2, held: true }));

  test.each(DIE_TYPES)('takes a full table of %s on the narrowest tray', (type) => {
    const layout = edit(EMPTY, holding(many(type === 'd100' ? 15 : 30, type)), 0.55);
    expect(strays(layout)).toEqual([]);
    expect(overlaps(layout)).toEqual([]);
  });

  test('holds five d6 in one row on a phone', () => {
    const rows = edit(EMPTY, holding(many(5, 'd6')), 0.8).dice.map((die) => positionOf(die).y);
    expect(new Set(rows).size).toBe(1);
  });

  test('stays as it is when one die returns, and so does every other die', () => {
    const table = [...holding(many(3, 'd6')), ...tableOf(['d6', 'd6'], 'loose')];
    const before = edit(EMPTY, table);
    const after = edit(before, [{ ...table[0], held: false }, ...table.slice(1)]);
    expect(isOnShelf(after.dice[0].poses[0], after.space)).toBe(false);
    expect([after.space, after.dice.slice(1)]).toEqual([before.space, before.dice.slice(1)]);
  });
});
