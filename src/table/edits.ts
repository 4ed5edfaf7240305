import { type DieType, fitsOnTable } from '../dice/dieType';
import { type Formula, isPlain } from '../dice/formula';
import { NO_FORMULA, handfulOf, slotsOf, termFor } from '../dice/handful';
import { formatNotation } from '../dice/notation/format';
import { parseNotation } from '../dice/notation/parse';
import type { TableDie } from '../dice/tableDie';
import type { TableContents } from './format';

// Each edit of the table, as a function from its contents to the fields that change.

type Edit = Pick<TableContents, 'dice' | 'notation' | 'setId' | 'name'>;

/** An edit that took dice off the table. A set loses all that were there, and brings its own. */
export interface Loss {
  before: TableContents;
  lost: readonly TableDie[];
  brought: readonly TableDie[];
}

const NO_SET = { setId: undefined, name: undefined };

const find = (dice: readonly TableDie[], { id }: TableDie) => dice.find((die) => die.id === id);

export function laidOutFor({ notation }: Pick<TableContents, 'notation'>): Formula {
  return (notation && parseNotation(notation).formula) || NO_FORMULA;
}

/** Each new die joins the term that suits it, so a pool keeps its rule as it grows. */
export function adding({ dice, notation }: Edit, added: readonly TableDie[]): Edit {
  const laidOut = laidOutFor({ notation });
  const join = (all: TableDie[], die: TableDie) => [
    ...all,
    { ...die, term: termFor(laidOut, all, die.type, die.color) },
  ];
  return { ...NO_SET, notation, dice: added.reduce(join, dice) };
}

/** The rule goes with the last of its dice. */
export function removing(contents: Edit, lost: readonly TableDie[]): Edit {
  const dice = contents.dice.filter((die) => !find(lost, die));
  return {
    ...NO_SET,
    dice,
    notation: dice.some(({ term }) => term !== undefined) ? contents.notation : undefined,
  };
}

/** Gives the dice, which are in its slots' order, to a formula. */
function assigning(bySlot: readonly TableDie[], formula: Formula): Edit {
  const slots = isPlain(formula) ? undefined : slotsOf(formula);
  const dice = bySlot.map((die, slot) => ({ ...die, term: slots?.[slot]!.term, color: undefined }));
  return { ...NO_SET, dice, notation: slots && formatNotation(formula) };
}

/** Replaces every die. Those already in the tray are used again, so they need not leave it. */
export function layingOut(
  { dice }: Edit,
  formula: Formula,
  createDie: (type: DieType) => TableDie,
): Edit {
  const spare = [...dice];
  const bySlot = slotsOf(formula).map(({ type }) => {
    const index = spare.findIndex((die) => die.type === type);
    return index < 0 ? createDie(type) : { ...spare.splice(index, 1)[0]!, held: false };
  });
  return assigning(bySlot, formula);
}

/** Puts the same dice, in the same groups, under another rule. */
export function changingRule(contents: Edit, formula: Formula): Edit {
  const before = handfulOf(laidOutFor(contents), contents.dice);
  const spare = slotsOf(before.formula).map((slot, index) => ({
    ...slot,
    die: before.dice[index]!,
  }));
  const bySlot = slotsOf(formula).map(({ type, label, sides }) => {
    const index = spare.findIndex(
      (slot) => slot.type === type && slot.label === label && slot.sides === sides,
    );
    return spare.splice(index, 1)[0]!.die;
  });
  const edit = assigning(bySlot, formula);
  // The set is still referred to, so that going back to its rule brings back its name.
  return { dice: contents.dice.map((die) => find(edit.dice, die)!), notation: edit.notation };
}

/**
 * Makes a loss good, and brings back the rule of that time. Holds and dice from after it stay,
 * except that the newest of those dice give way on a full table.
 */
export function undoing({ dice: now }: Edit, { before, lost, brought }: Loss): Edit {
  const dice = before.dice.flatMap((die) => {
    const present = find(lost, die) ?? find(now, die);
    return present ? { ...die, held: present.held } : [];
  });
  const added = now
    .filter((die) => !find(before.dice, die) && !find(brought, die))
    .filter((_, index, all) =>
      fitsOnTable([...dice, ...all.slice(0, index + 1)].map(({ type }) => type)),
    );
  const { notation, setId, name } = before;
  return { ...adding({ dice, notation }, added), setId, name };
}
