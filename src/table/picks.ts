import { type Section, isTallied, sectionsOf, tallyOf } from '../dice/breakdown';
import { type JudgedDie, evaluate } from '../dice/evaluate';
import { type Handful, facesOf } from '../dice/handful';

/** What one tap picks: a die, or in a tally every die that shows a face. */
export interface Pickable {
  dice: JudgedDie[];
  value: number;
  ids: string[];
}

export interface PickableSection {
  section: Section;
  isTally: boolean;
  pickables: Pickable[];
}

/** The dice on the table by the values that they show now, so an exploded die is listed once. */
export function pickablesOf(handful: Handful): PickableSection[] {
  const evaluation = evaluate(handful.formula, facesOf(handful));
  const showing = evaluation.dice.filter((die, index, all) => all[index + 1]?.slots !== die.slots);
  return sectionsOf(evaluation).flatMap((section) => {
    const dice = section.dice.filter((die) => showing.includes(die));
    const isTally = isTallied(dice);
    const pickables = (isTally ? tallyOf(dice) : dice.map((die) => [die])).map((alike) => ({
      dice: alike,
      value: alike[0]!.value,
      ids: alike.flatMap(({ slots }) => slots.map((slot) => handful.dice[slot]!.id)),
    }));
    return dice.length > 0 ? { section, isTally, pickables } : [];
  });
}

/** Of the pickables, those that are not above the highest picked one, and how many dice reach it. */
export function aroundHighest(pickables: readonly Pickable[], picked: readonly string[]) {
  const values = pickables
    .filter(({ ids }) => ids.some((id) => picked.includes(id)))
    .map(({ value }) => value);
  if (values.length === 0) return undefined;
  const face = Math.max(...values);
  return {
    face,
    andLower: pickables.filter(({ value }) => value <= face).flatMap(({ ids }) => ids),
    orBetter: pickables.filter(({ value }) => value >= face).flatMap(({ dice }) => dice).length,
  };
}
