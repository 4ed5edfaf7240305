import { fitsOnTable } from '../dice/dieType';
import type { TableDie } from '../dice/tableDie';
import type { TableContents } from './format';

/** An edit that took dice off the table. A set loses all that were there, and brings its own. */
export interface Loss {
  before: TableContents;
  lost: readonly TableDie[];
  brought: readonly TableDie[];
}

const find = (dice: readonly TableDie[], { id }: TableDie) => dice.find((die) => die.id === id);

/**
 * The dice with a loss made good. Holds and dice from after it stay, except that the newest of those
 * dice give way on a full table.
 */
export function withoutLoss(now: readonly TableDie[], { before, lost, brought }: Loss): TableDie[] {
  const restored = before.dice.flatMap((die) => find(lost, die) ?? find(now, die) ?? []);
  const added = now.filter((die) => !find(before.dice, die) && !find(brought, die));
  return [...restored, ...added].filter((_, index, all) =>
    fitsOnTable(all.slice(0, index + 1).map(({ type }) => type)),
  );
}
