import type { TableDie } from '../../dice/tableDie';
import type { Flight, ResultsById, Thrower } from '../thrower';

/** Throws every die that is not held, as the Roll button does. */
export function throwLoose(
  tray: Thrower,
  dice: readonly TableDie[],
  unseen: boolean,
  onLanded: (results: ResultsById) => void = () => {},
): Flight {
  const ids = dice.filter(({ held }) => !held).map(({ id }) => id);
  const flight = tray.throwDice(dice, ids);
  flight.start(unseen, onLanded);
  return flight;
}

/** Throws them unseen, and returns the table as it is afterwards. */
export function rolled(tray: Thrower, dice: readonly TableDie[]): readonly TableDie[] {
  let after = dice;
  throwLoose(tray, dice, true, (results) => {
    after = dice.map((die) => ({ ...die, value: results.get(die.id)?.value ?? die.value }));
  });
  return after;
}
