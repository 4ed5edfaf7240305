import { type JudgedDie, scoreOf } from '../evaluate';
import {
  type BracesTerm,
  type DiceTerm,
  type Selection,
  type Term,
  choicesIn,
  diceTermsOf,
  signOf,
} from '../formula';
import { type Batch, addBatch, batchOf } from './batch';
import {
  type Case,
  type Distribution,
  certain,
  mix,
  negated,
  piecesOf,
  totalOf,
} from './distribution';
import { type RankedBatch, scoreRanked } from './ranking';
import { throwDice } from './throws';
import { type Work, giveUp } from './work';

/** The most that may be misplaced by ignoring `MAX_THROWS`. With the cut tails, it is under one in a billion. */
const MAX_OVERRUN = 7.5e-10;

/** A term's rules for its values, and its sign. */
type Rules = Selection & { negative?: boolean };

/** Whether a term may drop any of its values. */
function ranks(term: DiceTerm | BracesTerm): boolean {
  const mayGrow = diceTermsOf([term]).some(({ explode }) => explode && !explode.compound);
  return Boolean(term.drop ?? (term.keep && (mayGrow || term.keep.count < choicesIn(term))));
}

/** The distribution of the value that `evaluate` gives a sum. */
export function* distributionOf(
  all: readonly Term[],
  held: readonly JudgedDie[],
): Work<Distribution> {
  const heldOf = (term: DiceTerm) => held.filter((die) => die.term === term);
  let overrun = 0;

  function* batchesOfDice(term: DiceTerm): Work<Batch[]> {
    const fixed = heldOf(term).map(({ value }) => batchOf(certain(value)));
    const dice = term.count - new Set(heldOf(term).map(({ slots }) => slots[0])).size;
    if (dice === 0) return fixed;
    const thrown = yield* throwDice(term, dice);
    overrun += thrown.overrun;
    if (overrun > MAX_OVERRUN) giveUp();
    return [...fixed, ...thrown.batches];
  }

  /** Sums that are alike make one batch. */
  function* batchesOfBraces(term: BracesTerm): Work<Batch[]> {
    const among = term.sums.length === 1 && ranks(term) ? term : undefined;
    const keys = term.sums.map((sum) => JSON.stringify([sum, diceTermsOf(sum).map(heldOf)]));
    const batches: Batch[] = [];
    for (const key of new Set(keys)) {
      const value = yield* sumOfTerms(term.sums[keys.indexOf(key)]!, among);
      batches.push(batchOf(value, keys.filter((each) => each === key).length));
    }
    return batches;
  }

  /** `braces` keeps and drops among all the dice of the sum. */
  function* sumOfTerms(terms: readonly Term[], braces?: Selection): Work<Distribution> {
    const added: Batch[] = [];
    const pooled: RankedBatch[] = [];
    for (const term of terms) {
      if (term.kind === 'number') {
        added.push(batchOf(certain(signOf(term) * term.value)));
        continue;
      }
      const batches = yield* term.kind === 'dice' ? batchesOfDice(term) : batchesOfBraces(term);
      const ranksItsOwn = ranks(term) && (term.kind === 'dice' || term.sums.length > 1);
      const rules = [braces ?? [], ranksItsOwn ? term : []].flat();
      const score = (value: number) => signOf(term) * scoreOf({ value, dropped: false }, term);
      const ranked = batches.map((batch) => ({ ...batch, rules, score }));
      if (braces) pooled.push(...ranked);
      else if (ranksItsOwn) added.push(batchOf(yield* scoreRanked(ranked)));
      else
        for (const { value, count } of batches)
          added.push({ value: yield* scored(value, term), count });
    }
    if (braces) added.push(batchOf(yield* scoreRanked(pooled)));

    // Taking the narrowest first keeps the running sum short for longest.
    added.sort((a, b) => a.value.chances.length - b.value.chances.length);
    let sum = certain(0);
    for (const batch of added) sum = yield* addBatch(sum, batch);
    return sum;
  }

  return yield* sumOfTerms(all);
}

/** What a value that is kept adds to the sum. */
function* scored(value: Distribution, rules: Rules): Work<Distribution> {
  const cases: Case[] = [];
  for (const piece of rules.hit ? piecesOf(value, rules.hit, rules.fail) : []) {
    const score = scoreOf({ value: piece.lowest, dropped: false }, rules);
    cases.push({ chance: yield* totalOf(piece), of: certain(score) });
  }
  const scores = rules.hit ? yield* mix(cases) : value;
  return rules.negative ? yield* negated(scores) : scores;
}
