import { Dice, DiceRoll, Results } from '@dice-roller/rpg-dice-roller';
import fc from 'fast-check';
import { uniformIndex, wordsFrom } from '../throw/random';
import { seededRandom } from '../throw/testing/seededRandom';
import { sidesOf } from './dieType';
import { evaluate } from './evaluate';
import { diceTermsOf, typesOf, typesPerDie } from './formula';
import { MAX_THROWS } from './readDie';
import { readFaces } from './sides';
import { anyNotation, formulaFrom, rollOf } from './testing/formulas';
import { sumOf } from './sum';

/** Throws whichever dice the rules ask for, until they ask for none. */
function throwUntilFinished(formula, faceFor) {
  const types = typesOf(formula);
  const faces = types.map(() => []);
  for (let slots; (slots = evaluate(formula, faces).unfinished).length > 0;) {
    for (const slot of slots) faces[slot].push(faceFor(types[slot]));
  }
  return faces;
}

/** For each term, the values that each of its dice took, in order. */
function valuesByTerm(formula, faces) {
  const left = [...faces];
  return diceTermsOf(formula.terms).map((term) =>
    Array.from({ length: term.count }, () => {
      const parts = left.splice(0, typesPerDie(term).length);
      return parts[0].flatMap(
        (_, at) =>
          readFaces(
            term.sides,
            parts.map((each) => each[at]),
          ) ?? [],
      );
    }),
  );
}

/**
 * Deals each die's values in the order that the library asks for them: every first throw, then each
 * die's explosions, then each re-roll. The library's own modifiers decide when, and not our rules.
 */
function* deal({ modifiers }, dice) {
  const [explode, reroll] = [modifiers?.get('explode'), modifiers?.get('re-roll')];
  const shown = dice.map((die) => [die.shift()]);
  yield* shown.flat();
  for (const [at, values] of shown.entries()) {
    while (explode?.isComparePoint(values.at(-1))) yield values[values.push(dice[at].shift()) - 1];
  }
  for (const [at, values] of shown.entries()) {
    for (let value of explode?.compound ? [sumOf(values)] : values) {
      while (reroll?.isComparePoint(value)) {
        yield (value = dice[at].shift());
        if (reroll.once) break;
      }
    }
  }
}

function referenceTotal(notation, terms) {
  const dealers = new Map();
  Dice.StandardDice.prototype.rollOnce = Dice.FudgeDice.prototype.rollOnce = function () {
    if (!dealers.has(this)) dealers.set(this, deal(this, terms[dealers.size]));
    return new Results.RollResult(dealers.get(this).next().value);
  };
  return new DiceRoll(notation).total || 0;
}

test('the same faces give the reading that rpg-dice-roller gives, and both use every face', () => {
  fc.assert(
    fc.property(anyNotation, fc.nat(), (notation, seed) => {
      const formula = formulaFrom(notation);
      const next = wordsFrom(seededRandom(seed));
      const faces = throwUntilFinished(formula, (type) => 1 + uniformIndex(next, sidesOf(type)));
      const terms = valuesByTerm(formula, faces);
      expect(evaluate(formula, faces).values).toEqual([referenceTotal(notation, terms)]);
      expect(terms.flat(2)).toEqual([]);
    }),
    { seed: 1, numRuns: 1500 },
  );
});

test.each([
  ['d100 bonus', [47, 2], 27],
  ['d100 bonus', [47, 10], 7],
  ['d100 bonus', [40, 10], 40],
  ['d100 bonus', [100, 9], 90],
  ['d100 penalty', [40, 10], 100],
  ['d100 penalty 2', [13, 5, 8], 83],
  ['d66', [3, 5], 35],
  ['d1000', [10, 10, 10], 1000],
  ['d1000', [4, 10, 7], 407],
  ['4dF+1', [1, 3, 5, 6], 2],
])('%s showing %j reads %i', (notation, faces, value) => {
  expect(
    evaluate(
      formulaFrom(notation),
      faces.map((face) => [face]),
    ).values,
  ).toEqual([value]);
});

test('the total takes every explosion and dropped die, and no replaced face or bonus', () => {
  const { results, total, workings } = rollOf('2d6!r1kh1+5', [[6, 1, 3], [2]]);
  expect([results.map(({ value }) => value), total]).toEqual([[6, 3, 2], 11]);
  expect(workings.faces).toEqual([[6, 1, 3], [2]]);
});

test('a die that always explodes stops at the limit', () => {
  expect(throwUntilFinished(formulaFrom('1d6!'), () => 6)[0]).toHaveLength(MAX_THROWS);
});
